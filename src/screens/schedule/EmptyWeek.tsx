import type { Schedule } from '../../domain/schemas';
import { useAppStore } from '../../hooks/useAppStore';
import { Placeholder } from '../../ui/Placeholder';
import { SectionTitle } from '../../ui/SectionTitle';
import { StarterPlanList } from '../shared/StarterPlanList';

interface EmptyWeekProps {
  /** Undefined when all schedules are selected. */
  schedule: Schedule | undefined;
  onAddTask: () => void;
}

export function EmptyWeek({ schedule, onAddTask }: EmptyWeekProps) {
  const hasAnyTask = useAppStore(({ data }) => data.tasks.some(task => task.deletedAt === null));
  const hasActiveTask = useAppStore(({ data }) => data.tasks.some(task => !task.archived));

  if (!schedule && hasActiveTask) {
    return (
      <Placeholder
        icon="pause"
        color="slate"
        title="Everything is paused"
        text="Choose a schedule above to see its tasks or resume it."
      />
    );
  }
  return (
    <>
      <Placeholder
        icon="columns"
        title={schedule ? `No tasks in “${schedule.name}”` : 'Your week is wide open'}
        text="Pick something to practise and the days to do it. It repeats every week."
        action={{ label: 'Plan a task', icon: 'plus', onPress: onAddTask }}
      />
      {!hasAnyTask && (
        <>
          <SectionTitle title="Or start from a plan" />
          <StarterPlanList />
        </>
      )}
    </>
  );
}
