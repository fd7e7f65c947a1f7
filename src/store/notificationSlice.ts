import { isTimerAlertId } from '../domain/notifications/notificationIds';
import type {
  NotificationAccess,
  NotificationPermission,
} from '../domain/notifications/notificationTypes';
import type { NotificationPlan } from '../domain/notifications/planNotifications';
import { planNotifications } from '../domain/notifications/planNotifications';
import { createSerialQueue } from './createSerialQueue';
import { createNotificationReconciler } from './notificationReconciler';
import type { SliceContext } from './storeTypes';

/** `failing`: a Notifier call rejected during the latest reconciliation. */
export type NotificationProblem = 'notAsked' | 'denied' | 'exactAlarmsOff' | 'failing';

export interface NotificationSlice {
  /** Null until the system has been read. */
  notificationPermission: NotificationPermission | null;
  /** Null while the permission prompt is open. */
  notificationProblem: NotificationProblem | null;
  /** Shows the system's prompt unless the user has answered it before. Never rejects. */
  requestNotificationPermission: () => Promise<void>;
  /** Opens the system page that resolves `notificationProblem`. Never rejects. */
  openNotificationSettings: () => Promise<void>;
  /**
   * Queues a run that makes the system's notifications match the state. Resolves when no run is
   * active or waiting, and never rejects.
   */
  reconcileNotifications: () => Promise<void>;
  isTriggerScheduled: (id: string) => boolean;
}

function getProblem(access: NotificationAccess): NotificationProblem | null {
  if (access.permission !== 'granted') {
    return access.permission;
  }
  return access.canScheduleExact ? null : 'exactAlarmsOff';
}

export function createNotificationSlice({ services, get, set }: SliceContext): NotificationSlice {
  const { notifier } = services;
  const reconciler = createNotificationReconciler(services);
  // Separate from the write queue, so that a slow or failing write cannot delay a cancellation.
  const queue = createSerialQueue();
  let isRunWaiting = false;
  let permissionRequest: Promise<void> | null = null;

  function canReconcile(): boolean {
    return get().isStarted && get().loadStatus === 'ready';
  }

  async function readAccess(): Promise<NotificationAccess> {
    const access = await notifier.getPermission();
    const isNotAsked =
      access.permission === 'denied' &&
      notifier.profile.reportsNotAskedAsDenied &&
      !get().data.settings.notificationsAsked;
    return isNotAsked ? { ...access, permission: 'notAsked' } : access;
  }

  function setStatus(
    notificationPermission: NotificationPermission | null,
    problem: NotificationProblem | null,
  ): void {
    const notificationProblem = permissionRequest && problem === 'notAsked' ? null : problem;
    if (
      notificationPermission !== get().notificationPermission ||
      notificationProblem !== get().notificationProblem
    ) {
      set({ notificationPermission, notificationProblem });
    }
  }

  function saveScheduledIds(plan: NotificationPlan): void {
    const { session } = get().data;
    const ids = plan.triggers.map(({ id }) => id).filter(isTimerAlertId);
    if (canReconcile() && session && ids.join() !== session.scheduledNotificationIds.join()) {
      get().commit({ session: { ...session, scheduledNotificationIds: ids } });
    }
  }

  async function reconcile(): Promise<void> {
    const errors: unknown[] = [];
    // A failed listing counts as empty: the reconciler also records what this process scheduled.
    function handleListingError(error: unknown): string[] {
      errors.push(error);
      return [];
    }
    const [access, pendingIds, displayedIds] = await Promise.all([
      readAccess(),
      notifier.getPendingIds().catch(handleListingError),
      notifier.getDisplayedIds().catch(handleListingError),
    ]);
    if (!canReconcile()) {
      return;
    }
    const now = get().readNow();
    const { data, is24Hour, isForeground } = get();
    const { profile } = notifier;
    const plan = planNotifications({ data, now, is24Hour, isForeground, access, profile });
    await reconciler.applyPlan(
      plan,
      { pendingIds, displayedIds },
      { onError: error => errors.push(error), isPlanOutdated: () => isRunWaiting },
    );
    if (errors.length > 0) {
      throw errors[0];
    }
    setStatus(access.permission, getProblem(access));
    if (!isRunWaiting) {
      saveScheduledIds(plan);
    }
  }

  function reportFailure(error: unknown): void {
    console.warn('A Notifier call failed', error);
    setStatus(get().notificationPermission, 'failing');
  }

  async function promptIfNotAsked(): Promise<void> {
    if ((await readAccess()).permission === 'notAsked') {
      await notifier.requestPermission();
    }
    if (canReconcile() && !get().data.settings.notificationsAsked) {
      get().updateSettings({ notificationsAsked: true });
    }
  }

  return {
    notificationPermission: null,
    notificationProblem: null,

    requestNotificationPermission() {
      // The prompt is outside the queue, because it stays open for as long as the user likes.
      permissionRequest ??= promptIfNotAsked()
        .finally(() => {
          permissionRequest = null;
        })
        .then(get().reconcileNotifications, reportFailure);
      setStatus(get().notificationPermission, get().notificationProblem);
      return permissionRequest;
    },

    async openNotificationSettings() {
      const needsExactAlarms = get().notificationProblem === 'exactAlarmsOff';
      try {
        await notifier.openSettings(needsExactAlarms ? 'exactAlarms' : 'notifications');
      } catch (error) {
        console.warn('Opening the system settings failed', error);
        get().showToast({ message: 'Could not open your phone’s settings.', tone: 'error' });
      }
    },

    reconcileNotifications() {
      // A run reads the state when it starts, so one waiting run serves every caller until then.
      if (!isRunWaiting) {
        isRunWaiting = true;
        void queue.enqueue(async () => {
          isRunWaiting = false;
          if (canReconcile()) {
            await reconcile().catch(reportFailure);
          }
        });
      }
      return queue.waitUntilIdle();
    },

    isTriggerScheduled: id => reconciler.isScheduled(id),
  };
}
