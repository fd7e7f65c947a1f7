import { useStackNavigation } from '../../navigation/useStackNavigation';
import { StackScreen } from '../../ui/StackScreen';
import { NotificationBanner } from '../shared/NotificationBanner';
import { AboutSettings } from './AboutSettings';
import { DisplaySettings } from './DisplaySettings';
import { HistorySettings } from './HistorySettings';
import { NotificationSettings } from './NotificationSettings';
import { TimerSettings } from './TimerSettings';

export function SettingsScreen() {
  const navigation = useStackNavigation();
  return (
    <StackScreen title="Settings" onBack={() => navigation.goBack()}>
      <NotificationBanner placement="settings" />
      <TimerSettings />
      <DisplaySettings />
      <HistorySettings />
      <NotificationSettings />
      <AboutSettings />
    </StackScreen>
  );
}
