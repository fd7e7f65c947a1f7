import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../hooks/useAppStore';
import { SessionClock } from '../screens/shared/SessionClock';
import { TaskPickerSheet } from '../screens/timer/TaskPickerSheet';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { CORNERS } from '../ui/theme/tokens';
import { useTheme } from '../ui/theme/useTheme';
import { useStackNavigation } from './useStackNavigation';

const SIZE = 64;

/** Shows the session's clock and opens its timer. Without a session, it offers the tasks. */
export const TimerTabButton = memo(function TimerTabButtonContent() {
  const navigation = useStackNavigation();
  const { colors, shadows } = useTheme();
  const session = useAppStore(state => state.data.session);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const isPaused = session?.state === 'paused';
  const contentColor = isPaused ? 'inverseOnSurface' : 'onBrand';
  const buttonColors = isPaused
    ? { backgroundColor: colors.inverseSurface, boxShadow: shadows.floating }
    : { backgroundColor: colors.brand, boxShadow: shadows.brand };

  const handlePress = () => (session ? navigation.navigate('Timer', {}) : setIsPickerVisible(true));
  const handleSelectTask = (taskId: string) => {
    setIsPickerVisible(false);
    navigation.navigate('Timer', { taskId });
  };
  const handleAddTask = () => {
    setIsPickerVisible(false);
    navigation.navigate('TaskEditor', {});
  };

  return (
    <>
      <PressableScale
        role="button"
        label={session ? `Open timer, ${session.taskName}, ${session.state}` : 'Start a timer'}
        pressedScale={0.92}
        onPress={handlePress}
        style={[styles.button, buttonColors]}
      >
        {!session && <Icon name="timer" size={28} color={contentColor} />}
        {isPaused && <Icon name="pause" size={14} color={contentColor} isFilled />}
        <SessionClock
          color={contentColor}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1}
        />
      </PressableScale>
      <TaskPickerSheet
        isVisible={isPickerVisible}
        onDismiss={() => setIsPickerVisible(false)}
        onSelectTask={handleSelectTask}
        onAddTask={handleAddTask}
      />
    </>
  );
});

const styles = StyleSheet.create({
  button: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: CORNERS.pill,
  },
});
