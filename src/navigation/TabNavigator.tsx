import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { StatisticsScreen } from '../screens/statistics/StatisticsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabRoutes } from './routes';
import { useNotificationNavigation } from './useNotificationNavigation';
import { useOpenFinishedTimer } from './useOpenFinishedTimer';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_OPTIONS = { headerShown: false };

function renderTabBar(props: BottomTabBarProps) {
  return <FloatingTabBar {...props} />;
}

export function TabNavigator() {
  useOpenFinishedTimer();
  useNotificationNavigation();
  return (
    <Tab.Navigator screenOptions={TAB_OPTIONS} tabBar={renderTabBar}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Schedule" component={ScheduleScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Statistics" component={StatisticsScreen} />
    </Tab.Navigator>
  );
}
