/** What the user of a test phone hears, feels and sees, whether the app or the system made it. */
import { ONGOING_NOTIFICATION_ID } from '../../src/domain/notifications/notificationIds';
import type { TimerAction } from '../../src/domain/notifications/notificationTypes';
import type { Task } from '../../src/domain/schemas';
import { toLocalDate, toLocalTime } from '../../src/domain/timeZones';
import { ALL_WEEKDAYS } from '../../src/domain/dates';
import { buildIntervalTask, buildTask } from '../builders';
import type { TestPhone, TestPhoneOptions } from '../createTestPhone';
import { createTestPhone } from '../createTestPhone';

export const HOUR_SEC = 3600;
export const DAY_SEC = 24 * HOUR_SEC;

/** The sounds of `buildIntervalTask`, as `listSounds` reports them. */
export const TABATA_SOUNDS = [
  '20 work_end',
  '30 rest_end',
  '50 work_end',
  '60 rest_end',
  '80 finish',
];

/** Guitar on Monday and Wednesday, with a reminder at 18:00. */
export function buildReminderTask(overrides: Parameters<typeof buildTask>[0] = {}): Task {
  return buildTask({ startTime: '18:00', reminderOn: true, reminderOffsetMin: 0, ...overrides });
}

/** Task `index` has its reminder at 11:00 plus `index` minutes. `taskCount` is at most 60. */
export function buildDailyReminderTasks(taskCount: number): Task[] {
  return Array.from({ length: taskCount }, (_, index) =>
    buildReminderTask({
      name: `Task ${index}`,
      weekdays: ALL_WEEKDAYS,
      startTime: `11:${String(index).padStart(2, '0')}`,
    }),
  );
}

function listTimerDeliveries({ services }: TestPhone) {
  return services.notifier.deliveries.flatMap(({ trigger, atMs }) =>
    trigger.kind === 'timerAlert' ? [{ ...trigger, atMs }] : [],
  );
}

/** Starts the timer of `task` on a new phone. Reported times are seconds since that start. */
export async function startTestTimer(
  task = buildIntervalTask(),
  { startDelaySec = 0, ...options }: TestPhoneOptions & { startDelaySec?: number } = {},
) {
  const tasks = [task, ...(options.data?.tasks ?? [])];
  const phone = await createTestPhone({ ...options, data: { ...options.data, tasks } });
  await phone.advanceClock(startDelaySec);
  const startMs = Date.now();
  phone.getState().startTimer(task.id);
  await phone.advanceClock(0);
  const toOffsetSec = (atMs: number) => (atMs - startMs) / 1000;

  return {
    phone,
    notifier: phone.services.notifier,
    getSession: () => phone.getState().data.session,

    listSounds: () =>
      [...phone.services.alertPlayer.playedSounds, ...listTimerDeliveries(phone)]
        .filter(({ sound }) => sound !== null)
        .sort((first, second) => first.atMs - second.atMs)
        .map(({ sound, atMs }) => `${toOffsetSec(atMs)} ${sound}`),

    listVibrationTimes: () =>
      [
        ...phone.services.haptics.triggeredHaptics,
        ...listTimerDeliveries(phone).filter(({ vibrate }) => vibrate),
      ]
        .map(({ atMs }) => toOffsetSec(atMs))
        .sort((first, second) => first - second),

    listAlertBodies: () => listTimerDeliveries(phone).map(({ body }) => body),

    getOngoing: () =>
      phone.services.notifier
        .listDisplayed()
        .find(({ notification }) => notification.id === ONGOING_NOTIFICATION_ID),

    pressOngoingAction: (action: TimerAction) =>
      phone.services.notifier.pressAction(ONGOING_NOTIFICATION_ID, action),
  };
}

/** Each delivered reminder as "2027-01-11 18:00 Guitar", in the phone's current zone. */
export function listReminderDeliveries({ services: { notifier, clock } }: TestPhone): string[] {
  return notifier.deliveries
    .filter(({ trigger }) => trigger.kind === 'reminder')
    .map(({ trigger, atMs }) =>
      [toLocalDate(atMs, clock.timeZone), toLocalTime(atMs, clock.timeZone), trigger.title].join(
        ' ',
      ),
    );
}

/** Ends the app and lets `dayCount` days pass without the user opening it. */
export async function leaveAppClosed(phone: TestPhone, dayCount: number): Promise<void> {
  await phone.setForeground(false);
  phone.kill();
  await phone.jumpClock(dayCount * DAY_SEC);
}

/** Leaves the app and comes back, as after a visit to the system's settings. */
export async function returnToApp(phone: TestPhone): Promise<void> {
  await phone.setForeground(false);
  await phone.setForeground(true);
}

export function listPendingIds({ services }: TestPhone): string[] {
  return services.notifier.listPending().map(({ trigger }) => trigger.id);
}
