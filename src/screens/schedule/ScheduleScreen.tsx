import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useMemo, useState } from 'react';

import { SECONDS_PER_MINUTE } from '../../domain/dates';
import { formatDuration } from '../../domain/format';
import type { Task } from '../../domain/schemas';
import { findById } from '../../domain/tasks';
import { listScheduleTasks, sumWeeklyMinutes } from '../../domain/weekPlan';
import { useAppStore } from '../../hooks/useAppStore';
import type { TabRoutes } from '../../navigation/routes';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { IconButton } from '../../ui/IconButton';
import { TabScreen } from '../../ui/TabScreen';
import { ArchivedTaskList } from './ArchivedTaskList';
import { EmptyWeek } from './EmptyWeek';
import { PausedScheduleBanner } from './PausedScheduleBanner';
import { ScheduleChips } from './ScheduleChips';
import type { ScheduleOverlay } from './ScheduleMenu';
import { ScheduleMenu } from './ScheduleMenu';
import { WeekView } from './WeekView';

function formatWeeklyTotal(tasks: Task[], isPaused: boolean): string {
  if (tasks.length === 0) {
    return 'Nothing planned';
  }
  const duration = formatDuration(sumWeeklyMinutes(tasks) * SECONDS_PER_MINUTE);
  return isPaused ? `${duration} a week, paused` : `${duration} planned a week`;
}

export function ScheduleScreen({ navigation, route }: BottomTabScreenProps<TabRoutes, 'Schedule'>) {
  const stackNavigation = useStackNavigation();
  const schedules = useAppStore(state => state.data.schedules);
  const allTasks = useAppStore(state => state.data.tasks);
  const [overlay, setOverlay] = useState<ScheduleOverlay | null>(null);

  // Undefined selects all schedules.
  const schedule =
    schedules.length === 1 ? schedules[0] : findById(schedules, route.params?.scheduleId);
  const tasks = useMemo(
    () => listScheduleTasks(allTasks, schedules, schedule?.id),
    [allTasks, schedules, schedule?.id],
  );
  const isPaused = schedule?.active === false;

  const selectSchedule = (scheduleId: string | undefined) => navigation.setParams({ scheduleId });
  const addTask = () => stackNavigation.navigate('TaskEditor', { scheduleId: schedule?.id });

  return (
    <TabScreen
      title="Schedule"
      subtitle={formatWeeklyTotal(tasks, isPaused)}
      actions={
        <>
          <IconButton icon="ellipsis" label="Schedule options" onPress={() => setOverlay('menu')} />
          <IconButton icon="plus" label="Add task" onPress={addTask} />
        </>
      }
    >
      {schedules.length > 0 && (
        <ScheduleChips
          schedules={schedules}
          selectedId={schedule?.id}
          onSelect={selectSchedule}
          onCreate={() => setOverlay('create')}
        />
      )}
      {isPaused && <PausedScheduleBanner scheduleId={schedule.id} />}
      {tasks.length > 0 ? (
        <WeekView tasks={tasks} />
      ) : (
        <EmptyWeek schedule={schedule} onAddTask={addTask} />
      )}
      <ArchivedTaskList scheduleId={schedule?.id} />
      <ScheduleMenu
        overlay={overlay}
        onOverlayChange={setOverlay}
        schedule={schedule}
        onSelectSchedule={selectSchedule}
      />
    </TabScreen>
  );
}
