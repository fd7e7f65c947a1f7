import { StyleSheet, View } from 'react-native';

import { getWeekday, SECONDS_PER_MINUTE } from '../../domain/dates';
import { formatDuration } from '../../domain/format';
import { hasScheduleNamed } from '../../domain/schedules';
import type { StarterPlan } from '../../domain/starterPlans';
import { listStarterPlanWeekdays, listStarterTaskFields } from '../../domain/starterPlans';
import { sumWeeklyMinutes } from '../../domain/weekPlan';
import { useAppStore, useStoreApi } from '../../hooks/useAppStore';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FigureRow } from '../../ui/FigureRow';
import { StackScreen } from '../../ui/StackScreen';
import { TaskBadge } from '../../ui/TaskBadge';
import { SPACING } from '../../ui/theme/tokens';
import { StarterTaskCard } from './StarterTaskCard';

export function StarterPlanPreview({ plan }: { plan: StarterPlan }) {
  const navigation = useStackNavigation();
  const store = useStoreApi();
  const isAdded = useAppStore(state => hasScheduleNamed(state.data.schedules, plan.name));
  const weekdays = listStarterPlanWeekdays(plan);
  const weeklySec = sumWeeklyMinutes(plan.tasks.map(task => task.fields)) * SECONDS_PER_MINUTE;

  const addPlan = () => {
    const { data, today, addSchedule, showToast } = store.getState();
    const scheduleId = addSchedule(plan.name, listStarterTaskFields(plan, data.settings));
    showToast({ message: `${plan.name} added to your week` });
    // A first plan leads to today's practice. Otherwise the week view is where the change shows.
    if (data.schedules.length === 0 && weekdays.includes(getWeekday(today))) {
      navigation.popTo('Tabs', { screen: 'Today' });
    } else {
      navigation.popTo('Tabs', { screen: 'Schedule', params: { scheduleId } });
    }
  };

  return (
    <StackScreen
      onBack={() => navigation.goBack()}
      footer={
        <Button
          label={isAdded ? 'Already in your schedules' : 'Add to my week'}
          icon={isAdded ? 'check' : undefined}
          isDisabled={isAdded}
          onPress={addPlan}
        />
      }
    >
      <View style={styles.introduction}>
        <TaskBadge color={plan.color} icon={plan.icon} size={64} />
        <AppText variant="title" align="center" isHeader maxFontSizeMultiplier={1.4}>
          {plan.name}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {plan.description}
        </AppText>
      </View>
      <Card>
        <FigureRow
          figures={[
            { label: 'Tasks', value: String(plan.tasks.length) },
            { label: 'Days', value: String(weekdays.length) },
            { label: 'Each week', value: formatDuration(weeklySec) },
          ]}
        />
      </Card>
      {plan.tasks.map(task => (
        // Focusable, so that a keyboard can scroll content that has no controls.
        <View key={task.fields.name} accessible tabIndex={0}>
          <StarterTaskCard task={task} />
        </View>
      ))}
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        You can change every task afterwards. Reminders start off.
      </AppText>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
});
