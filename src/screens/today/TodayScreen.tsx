import { useMemo } from 'react';

import { getDayPlan } from '../../domain/dayPlan';
import { formatDate } from '../../domain/format';
import { useAppStore } from '../../hooks/useAppStore';
import { usePracticeData } from '../../hooks/usePracticeData';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { TabScreen } from '../../ui/TabScreen';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { NotificationBanner } from '../shared/NotificationBanner';
import { DaySummaryCard } from './DaySummaryCard';
import { FirstRun } from './FirstRun';
import { PlannedTaskList } from './PlannedTaskList';
import { RestDay } from './RestDay';
import { SkippedTaskList } from './SkippedTaskList';
import { UnplannedEventList } from './UnplannedEventList';
import { useSelectedDate } from './useSelectedDate';

export function TodayScreen() {
  const navigation = useStackNavigation();
  const today = useAppStore(state => state.today);
  const data = usePracticeData();
  const [date, selectDate] = useSelectedDate(today);
  const dayPlan = useMemo(() => getDayPlan(data, date), [data, date]);
  const hasPlannedTasks = dayPlan.plannedTasks.length > 0;
  const isFirstRun = data.tasks.length === 0;
  const isLargeText = useIsLargeText();
  // A large "Wednesday" needs the button's width. The week strip and the tab also return to today.
  const hasBackButton = date !== today && !isLargeText;

  return (
    <TabScreen
      title={formatDate(date, 'weekday')}
      subtitle={formatDate(date, 'dayMonth')}
      actions={
        <>
          {hasBackButton && (
            <IconButton icon="rotate-ccw" label="Back to today" onPress={() => selectDate(today)} />
          )}
          <IconButton
            icon="settings"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <NotificationBanner placement="today" />
      {isFirstRun ? <FirstRun /> : <DaySummaryCard dayPlan={dayPlan} onSelectDate={selectDate} />}
      {hasPlannedTasks && <PlannedTaskList dayPlan={dayPlan} />}
      <SkippedTaskList dayPlan={dayPlan} />
      <UnplannedEventList events={dayPlan.unplannedEvents} />
      {!isFirstRun && !hasPlannedTasks && <RestDay date={date} />}
      {!isFirstRun && (
        <Button
          variant="link"
          icon="palm"
          label={hasPlannedTasks ? 'Skip a task or take a break' : 'Plan days off'}
          onPress={() => navigation.navigate('DaysOff', { date })}
        />
      )}
    </TabScreen>
  );
}
