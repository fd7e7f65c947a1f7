import { isTimerAlertId, ONGOING_NOTIFICATION_ID } from '../domain/notifications/notificationIds';
import type { OngoingNotification, Trigger } from '../domain/notifications/notificationTypes';
import type { NotificationPlan } from '../domain/notifications/planNotifications';
import type { StoreServices } from '../services/Services';

/** The ids that the system lists. */
export interface SystemNotifications {
  pendingIds: string[];
  displayedIds: string[];
}

interface ApplyOptions {
  /** Receives each Notifier rejection. The remaining calls are still made. */
  onError: (error: unknown) => void;
  /** When it returns true, the remaining triggers are left for the next `applyPlan` call. */
  isPlanOutdated: () => boolean;
}

export interface NotificationReconciler {
  /** Makes the system's notifications match `plan`. Calls must not overlap. */
  applyPlan(
    plan: NotificationPlan,
    system: SystemNotifications,
    options: ApplyOptions,
  ): Promise<void>;
  /** True if this process scheduled the trigger and has not cancelled it. */
  isScheduled(id: string): boolean;
}

function isEqualContent(first: object | null | undefined, second: object): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

export function createNotificationReconciler({
  notifier,
  clock,
}: StoreServices): NotificationReconciler {
  // Empty at launch, so each trigger is created again: after a force-stop, Android still lists
  // triggers whose alarms are gone.
  const scheduledTriggers = new Map<string, Trigger>();
  let scheduledTimeZone = clock.getTimeZone();
  let shownOngoing: OngoingNotification | null = null;

  /** A skip makes an alert overdue while its trigger is still set for later; that one is stale. */
  function isAwaitingDelivery(id: string, { pendingIds, displayedIds }: SystemNotifications) {
    const isSetForLater = (scheduledTriggers.get(id)?.fireAtMs ?? 0) > clock.getNowMs();
    return pendingIds.includes(id) && !displayedIds.includes(id) && !isSetForLater;
  }

  async function cancelTriggers(ids: string[]): Promise<void> {
    if (ids.length > 0) {
      await notifier.cancel(ids);
      ids.forEach(id => scheduledTriggers.delete(id));
    }
  }

  async function scheduleTrigger(trigger: Trigger): Promise<void> {
    // A trigger can fall due while earlier ones are being scheduled.
    if (trigger.fireAtMs <= clock.getNowMs()) {
      return;
    }
    if (trigger.kind === 'reminder' && trigger.repeatsWeekly) {
      await notifier.scheduleWeekly(trigger);
    } else {
      await notifier.schedule(trigger);
    }
    scheduledTriggers.set(trigger.id, trigger);
  }

  async function updateDisplayed(plan: NotificationPlan, displayedIds: string[]): Promise<void> {
    const { ongoing, keepsDeliveredAlerts } = plan;
    const obsoleteIds = displayedIds.filter(id =>
      id === ONGOING_NOTIFICATION_ID ? !ongoing : isTimerAlertId(id) && !keepsDeliveredAlerts,
    );
    if (obsoleteIds.length > 0) {
      await notifier.dismiss(obsoleteIds);
    }
    if (ongoing && !(displayedIds.includes(ongoing.id) && isEqualContent(shownOngoing, ongoing))) {
      await notifier.showOngoing(ongoing);
    } else if (!ongoing && shownOngoing && !obsoleteIds.includes(shownOngoing.id)) {
      // The system lists a notification only some time after it was posted.
      await notifier.dismiss([shownOngoing.id]);
    }
    shownOngoing = ongoing;
  }

  return {
    async applyPlan(plan, system, { onError, isPlanOutdated }) {
      // iOS stores a trigger as a wall-clock time, so a zone change moves every instant.
      const timeZone = clock.getTimeZone();
      if (timeZone !== scheduledTimeZone) {
        scheduledTriggers.clear();
        scheduledTimeZone = timeZone;
      }
      const plannedIds = new Set(plan.triggers.map(({ id }) => id));
      const pendingIds = new Set(system.pendingIds);
      const undeliveredIds = plan.overdueIds.filter(id => isAwaitingDelivery(id, system));
      const obsoleteIds = [...new Set([...pendingIds, ...scheduledTriggers.keys()])].filter(
        id => !plannedIds.has(id) && !undeliveredIds.includes(id),
      );
      const isUpToDate = (trigger: Trigger) =>
        pendingIds.has(trigger.id) && isEqualContent(scheduledTriggers.get(trigger.id), trigger);
      const changedTriggers = plan.triggers.filter(
        trigger => !isUpToDate(trigger) && !undeliveredIds.includes(trigger.id),
      );

      // Cancelling first keeps the pending count within the system's limit throughout.
      await cancelTriggers(obsoleteIds).catch(onError);
      await updateDisplayed(plan, system.displayedIds).catch(onError);
      for (const trigger of changedTriggers) {
        await scheduleTrigger(trigger).catch(onError);
        // A plan can hold hundreds of triggers, and a Pause must not wait for all of them.
        if (isPlanOutdated()) {
          return;
        }
      }
    },

    isScheduled: id => scheduledTriggers.has(id),
  };
}
