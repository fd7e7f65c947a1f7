import { formatDateRange } from '../../domain/format';
import type { SkipPeriod } from '../../domain/schemas';
import { useAppStore, useStoreApi } from '../../hooks/useAppStore';
import { useTask } from '../../hooks/useTask';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';

/** A skip or break, with the way to undo it. One that began before today is ended, not removed. */
export function SkipPeriodRow({ skipPeriod }: { skipPeriod: SkipPeriod }) {
  const { taskId, fromDate, toDate } = skipPeriod;
  const today = useAppStore(state => state.today);
  const task = useTask(taskId ?? undefined);
  const { endSkipPeriod, removeSkipPeriod } = useStoreApi().getState();
  const title = taskId === null ? 'Break from everything' : `${task?.name ?? 'Task'} skipped`;
  const dates = formatDateRange(fromDate, toDate, today);
  const isUnderWay = fromDate < today && today <= toDate;
  const actionLabel = isUnderWay ? 'End now' : 'Remove';

  return (
    <ListRow
      badge={task ? { color: 'slate', icon: task.icon } : { color: 'sky', icon: 'palm' }}
      title={title}
      subtitle={dates}
      trailing={
        <Button
          variant="link"
          label={actionLabel}
          accessibleName={`${actionLabel}: ${title}, ${dates}`}
          onPress={() => (isUnderWay ? endSkipPeriod(skipPeriod) : removeSkipPeriod(skipPeriod))}
        />
      }
    />
  );
}
