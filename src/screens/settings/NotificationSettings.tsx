import { useAppStore } from '../../hooks/useAppStore';
import type { NotificationProblem } from '../../store/notificationSlice';
import { ListRow } from '../../ui/ListRow';
import { SettingsGroup } from './SettingsGroup';

const STATUS_BY_PROBLEM: Record<NotificationProblem, string> = {
  notAsked: 'Not asked yet. Tap to allow.',
  denied: 'Off. Allow in system settings.',
  exactAlarmsOff: 'Allowed, but they may be late',
  failing: 'Not working. Check system settings.',
};

export function NotificationSettings() {
  const permission = useAppStore(state => state.notificationPermission);
  const problem = useAppStore(state => state.notificationProblem);
  const requestPermission = useAppStore(state => state.requestNotificationPermission);
  const openSettings = useAppStore(state => state.openNotificationSettings);
  // The system settings have no entry for the app's notifications until it has asked once.
  const isNotAsked = permission === 'notAsked';
  const isGranted = permission === 'granted';
  const statusWithoutProblem = isGranted ? 'Allowed' : undefined;

  return (
    <SettingsGroup title="Reminders">
      <ListRow
        isGrouped
        badge={{ color: 'amber', icon: isGranted ? 'bell' : 'bell-off' }}
        title="Notifications"
        subtitle={problem ? STATUS_BY_PROBLEM[problem] : statusWithoutProblem}
        onPress={() => void (isNotAsked ? requestPermission() : openSettings())}
      />
    </SettingsGroup>
  );
}
