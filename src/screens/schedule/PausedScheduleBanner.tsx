import { useAppStore } from '../../hooks/useAppStore';
import { NoticeBanner } from '../../ui/NoticeBanner';

export function PausedScheduleBanner({ scheduleId }: { scheduleId: string }) {
  const updateSchedule = useAppStore(state => state.updateSchedule);
  return (
    <NoticeBanner
      icon="pause"
      title="This schedule is paused"
      text="Its tasks stay out of Today and send no reminders."
      action={{
        label: 'Resume schedule',
        onPress: () => updateSchedule(scheduleId, { active: true }),
      }}
    />
  );
}
