import { NavigationContainer } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useMemo, useState } from 'react';

import { useStoreApi } from '../hooks/useAppStore';
import { AwardsScreen } from '../screens/awards/AwardsScreen';
import { DaysOffScreen } from '../screens/daysOff/DaysOffScreen';
import { EventEditorScreen } from '../screens/eventEditor/EventEditorScreen';
import { NoteSearchScreen } from '../screens/noteSearch/NoteSearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StarterPlansScreen } from '../screens/starterPlans/StarterPlansScreen';
import { TaskDetailScreen } from '../screens/taskDetail/TaskDetailScreen';
import { TaskEditorScreen } from '../screens/taskEditor/TaskEditorScreen';
import { TimerScreen } from '../screens/timer/TimerScreen';
import { createNavigationTheme } from '../ui/theme/navigationTheme';
import { useTheme } from '../ui/theme/useTheme';
import type { StackRoutes } from './routes';
import { ScreenLayout } from './ScreenLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
  animation: 'slide_from_bottom',
};
const STATE_WITH_TIMER = { index: 1, routes: [{ name: 'Tabs' }, { name: 'Timer', params: {} }] };

function renderScreenLayout(props: { route: { name: keyof StackRoutes }; children: ReactElement }) {
  return <ScreenLayout routeName={props.route.name}>{props.children}</ScreenLayout>;
}

export function AppNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const store = useStoreApi();
  const [initialState] = useState(() =>
    store.getState().data.session ? STATE_WITH_TIMER : undefined,
  );

  return (
    <NavigationContainer theme={navigationTheme} initialState={initialState}>
      <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
        <Stack.Screen name="NoteSearch" component={NoteSearchScreen} />
        <Stack.Screen name="StarterPlans" component={StarterPlansScreen} />
        <Stack.Screen name="DaysOff" component={DaysOffScreen} />
        <Stack.Screen name="Awards" component={AwardsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Group screenOptions={MODAL_OPTIONS}>
          <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
          <Stack.Screen name="EventEditor" component={EventEditorScreen} />
          <Stack.Screen name="Timer" component={TimerScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
