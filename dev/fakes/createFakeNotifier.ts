import type {
  AppNotification,
  NotificationPermission,
  TimerAction,
  Trigger,
} from '../../src/domain/notifications/notificationTypes';
import { TIMER_ACTIONS } from '../../src/domain/notifications/notificationTypes';
import type { NotifierPlatform } from '../../src/domain/notifications/notifierProfiles';
import { NOTIFIER_PROFILES } from '../../src/domain/notifications/notifierProfiles';
import type { Clock } from '../../src/services/Clock';
import type {
  Notifier,
  NotifierEvent,
  NotifierListener,
  SystemSettingsPage,
} from '../../src/services/Notifier';
import type { FakeLifecycle } from './createFakeLifecycle';
import type { PendingTrigger } from './createFakeTriggerQueue';
import { createFakeTriggerQueue } from './createFakeTriggerQueue';

export interface DisplayedNotification {
  notification: AppNotification;
  atMs: number;
  actions: TimerAction[];
}

/** It holds no timer: its owner calls `deliverDue` as the clock advances. */
export interface FakeNotifier extends Notifier {
  platform: NotifierPlatform;
  /** The app notices a change at its next reconciliation, such as on returning to the foreground. */
  permission: NotificationPermission;
  /** The user's answer to the permission prompt. */
  promptAnswer: 'granted' | 'denied';
  promptCount: number;
  /** Change it with `setExactAlarmAccess`. */
  canScheduleExact: boolean;
  /** Makes every Notifier call except `openSettings` reject. */
  shouldFail: boolean;
  openedSettingsPages: SystemSettingsPage[];
  /** The triggers that the system presented to the user, oldest first. */
  deliveries: { trigger: Trigger; atMs: number }[];
  /** Android calls this to run the app without UI. It must set a listener, then call `emit`. */
  runHeadlessTask: ((emit: () => Promise<void>) => Promise<void>) | null;
  /** Soonest first. */
  listPending(): PendingTrigger[];
  listDisplayed(): DisplayedNotification[];
  /** Infinite when no trigger will fire. */
  getNextDueMs(): number;
  deliverDue(): Promise<void>;
  /** Presses a button of a displayed notification. On iOS this opens the app. */
  pressAction(id: string, action: TimerAction): Promise<void>;
  /** Taps a displayed notification, which opens the app. */
  tap(id: string): Promise<void>;
  /** Sends any event, such as a repeated or outdated one. */
  emit(event: NotifierEvent): Promise<void>;
  /** Android only. Revoking the access removes the exact alarms. */
  setExactAlarmAccess(isGranted: boolean): void;
  /** Android only. Removes the alarms and the displayed notifications; triggers stay listed. */
  forceStop(): void;
  /** Calls `observer` after the pending or displayed notifications change. */
  subscribe(observer: () => void): () => void;
}

const ANDROID_DISPLAYED_LIMIT = 24;

function listActions(notification: AppNotification): TimerAction[] {
  if (notification.kind === 'ongoing') {
    return TIMER_ACTIONS[notification.state];
  }
  return notification.kind === 'timerAlert' && notification.offersActions
    ? TIMER_ACTIONS.running
    : [];
}

function hasTimedOut({ notification, atMs }: DisplayedNotification, nowMs: number): boolean {
  if (notification.kind === 'ongoing') {
    return (notification.endsAtMs ?? Infinity) <= nowMs;
  }
  return notification.kind === 'timerAlert' && atMs + (notification.timeoutMs ?? Infinity) <= nowMs;
}

export function createFakeNotifier(
  platform: NotifierPlatform,
  clock: Clock,
  lifecycle: FakeLifecycle,
): FakeNotifier {
  const isAndroid = platform === 'android';
  const queue = createFakeTriggerQueue(platform, clock);
  const displayed = new Map<string, DisplayedNotification>();
  const observers = new Set<() => void>();
  const launchEvents: NotifierEvent[] = [];
  let listener: NotifierListener | null = null;

  const notifyObservers = () => observers.forEach(observer => observer());

  async function read<Result>(getResult: () => Result): Promise<Result> {
    await Promise.resolve();
    if (notifier.shouldFail) {
      throw new Error('Notifier call failed: shouldFail is true');
    }
    return getResult();
  }

  async function write(applyChange: () => void): Promise<void> {
    await read(applyChange);
    notifyObservers();
  }

  /** Returns false when the system drops the notification. */
  function display(notification: AppNotification): boolean {
    const isFull = isAndroid && notifier.listDisplayed().length >= ANDROID_DISPLAYED_LIMIT;
    if (notifier.permission !== 'granted' || (isFull && !displayed.has(notification.id))) {
      return false;
    }
    const actions = listActions(notification);
    displayed.set(notification.id, { notification, atMs: clock.getNowMs(), actions });
    return true;
  }

  function getDisplayed(id: string): DisplayedNotification {
    const entry = notifier.listDisplayed().find(({ notification }) => notification.id === id);
    if (!entry) {
      throw new Error(`no displayed notification has id "${id}"`);
    }
    return entry;
  }

  /** Android's ongoing notification is the only one that a press does not remove. */
  function openApp({ id, kind }: AppNotification): void {
    if (!isAndroid || kind !== 'ongoing') {
      displayed.delete(id);
      notifyObservers();
    }
    lifecycle.setForeground(true);
  }

  const notifier: FakeNotifier = {
    platform,
    profile: NOTIFIER_PROFILES[platform],
    permission: 'granted',
    promptAnswer: 'granted',
    promptCount: 0,
    canScheduleExact: true,
    shouldFail: false,
    openedSettingsPages: [],
    deliveries: [],
    runHeadlessTask: null,

    getPermission: () =>
      read(() => ({
        permission: isAndroid && notifier.permission !== 'granted' ? 'denied' : notifier.permission,
        canScheduleExact: notifier.canScheduleExact,
      })),
    requestPermission: () =>
      write(() => {
        if (notifier.permission === 'notAsked') {
          notifier.promptCount += 1;
          notifier.permission = notifier.promptAnswer;
        }
      }),
    openSettings(page) {
      notifier.openedSettingsPages.push(page);
      return Promise.resolve();
    },
    schedule: trigger => write(() => queue.add(trigger, false, notifier.canScheduleExact)),
    scheduleWeekly: trigger => write(() => queue.add(trigger, true, notifier.canScheduleExact)),
    cancel: ids => write(() => queue.remove(ids)),
    getPendingIds: () => read(() => queue.listIds()),
    showOngoing: notification => write(() => display(notification)),
    dismiss: ids => write(() => ids.forEach(id => displayed.delete(id))),
    getDisplayedIds: () =>
      read(() => notifier.listDisplayed().map(({ notification }) => notification.id)),
    onAction(newListener) {
      listener = newListener;
      launchEvents.splice(0).forEach(event => void newListener(event));
      return () => {
        listener = listener === newListener ? null : listener;
      };
    },

    listPending: queue.list,
    listDisplayed: () =>
      Array.from(displayed.values()).filter(
        entry => !(isAndroid && hasTimedOut(entry, clock.getNowMs())),
      ),
    getNextDueMs: () => queue.list()[0]?.dueMs ?? Infinity,

    async deliverDue() {
      const isForeground = listener !== null && lifecycle.isForeground();
      const triggers = queue.takeDue();
      for (const trigger of triggers) {
        const isSuppressed = !isAndroid && isForeground && trigger.kind === 'timerAlert';
        if (!isSuppressed && display(trigger)) {
          notifier.deliveries.push({ trigger, atMs: clock.getNowMs() });
        }
      }
      if (triggers.length > 0) {
        notifyObservers();
        if (isAndroid || isForeground) {
          await notifier.emit({ type: 'delivery' });
        }
      }
    },

    async pressAction(id, action) {
      const { notification, actions } = getDisplayed(id);
      if (notification.kind === 'reminder' || !actions.includes(action)) {
        throw new Error(`notification "${id}" does not offer action "${action}"`);
      }
      if (!isAndroid) {
        openApp(notification);
      }
      await notifier.emit({ type: 'timerAction', action, sessionId: notification.sessionId });
    },

    async tap(id) {
      const { notification } = getDisplayed(id);
      openApp(notification);
      await notifier.emit(
        notification.kind === 'reminder'
          ? { type: 'reminderPress', taskId: notification.taskId }
          : { type: 'timerPress', sessionId: notification.sessionId },
      );
    },

    async emit(event) {
      if (listener) {
        await listener(event);
      } else if (isAndroid && (event.type === 'timerAction' || event.type === 'delivery')) {
        await notifier.runHeadlessTask?.(async () => listener?.(event));
      } else {
        launchEvents.push(event);
      }
    },

    setExactAlarmAccess(isGranted) {
      notifier.canScheduleExact = isGranted || !isAndroid;
      queue.disarm(trigger => trigger.isExact && !notifier.canScheduleExact);
      notifyObservers();
    },

    forceStop() {
      if (isAndroid) {
        queue.disarm(() => true);
        displayed.clear();
        notifyObservers();
      }
    },

    subscribe(observer) {
      observers.add(observer);
      return () => observers.delete(observer);
    },
  };
  return notifier;
}
