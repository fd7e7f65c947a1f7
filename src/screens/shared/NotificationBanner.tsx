import type { StyleProp, ViewStyle } from 'react-native';

import { listReminderTasks } from '../../domain/notifications/reminders';
import { useAppStore } from '../../hooks/useAppStore';
import type { NotificationProblem } from '../../store/notificationSlice';
import type { StoreState } from '../../store/storeTypes';
import type { IconName } from '../../ui/Icon';
import { NoticeBanner } from '../../ui/NoticeBanner';

/**
 * The screen that shows the banner, which decides when a problem is worth a warning:
 * - `today`: only if some task sends reminders.
 * - `taskEditor`: always. Mount it only while the form's reminder switch is on.
 * - `timer`: only while a session is running or paused.
 * - `settings`: always, except that "not asked yet" needs a reminder or a timer.
 */
type BannerPlacement = 'today' | 'taskEditor' | 'timer' | 'settings';

interface NotificationBannerProps {
  placement: BannerPlacement;
  style?: StyleProp<ViewStyle>;
}

interface BannerContent {
  icon: IconName;
  title: string;
  text: string;
  /** Replaces `title` and `text` on the Timer screen. */
  timerWording: { title: string; text: string };
  actionLabel: string;
}

const PERMISSION_CONTENT: Omit<BannerContent, 'actionLabel'> = {
  icon: 'bell-off',
  title: 'Reminders are off',
  text: 'Allow notifications to get reminders and hear the timer while your phone is locked.',
  timerWording: {
    title: 'Notifications are off',
    text: 'The timer keeps counting, but you only hear it while Rondo is open.',
  },
};

const CONTENT_BY_PROBLEM: Record<NotificationProblem, BannerContent> = {
  notAsked: { ...PERMISSION_CONTENT, actionLabel: 'Allow notifications' },
  denied: { ...PERMISSION_CONTENT, actionLabel: 'Open system settings' },
  exactAlarmsOff: {
    icon: 'alarm-clock',
    title: 'Reminders may be late',
    text: 'Allow alarms so that reminders and timer alerts arrive on time.',
    timerWording: {
      title: 'Alarms are off',
      text: 'Allow alarms to hear the timer on time while your phone is locked.',
    },
    actionLabel: 'Open alarm settings',
  },
  failing: {
    icon: 'alert',
    title: 'Reminders are not working',
    text: 'Your phone did not accept them. Rondo tries again each time you open it.',
    timerWording: {
      title: 'Notifications are not working',
      text: 'The timer keeps counting, but you may only hear it while Rondo is open.',
    },
    actionLabel: 'Open system settings',
  },
};

function selectRelevantProblem(state: StoreState, placement: BannerPlacement) {
  const { notificationProblem: problem, data } = state;
  if (!problem) {
    return null;
  }
  const hasReminders = listReminderTasks(data).length > 0;
  const hasTimer = data.session !== null && data.session.state !== 'finished';
  const relevanceByPlacement = {
    today: hasReminders,
    taskEditor: true,
    timer: hasTimer,
    settings: problem !== 'notAsked' || hasReminders || hasTimer,
  };
  return relevanceByPlacement[placement] ? problem : null;
}

/** Explains why notifications do not work and links to the fix, or renders nothing. */
export function NotificationBanner({ placement, style }: NotificationBannerProps) {
  const problem = useAppStore(state => selectRelevantProblem(state, placement));
  const requestPermission = useAppStore(state => state.requestNotificationPermission);
  const openSettings = useAppStore(state => state.openNotificationSettings);
  if (!problem) {
    return null;
  }
  const content = CONTENT_BY_PROBLEM[problem];
  const { title, text } = placement === 'timer' ? content.timerWording : content;
  const resolveProblem = problem === 'notAsked' ? requestPermission : openSettings;
  return (
    <NoticeBanner
      icon={content.icon}
      title={title}
      text={text}
      action={{ label: content.actionLabel, onPress: () => void resolveProblem() }}
      style={style}
    />
  );
}
