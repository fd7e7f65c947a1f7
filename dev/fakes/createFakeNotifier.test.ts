import { MS_PER_DAY, toTimestamp } from '../../src/domain/dates';
import type { NotifierPlatform } from '../../src/domain/notifications/notifierProfiles';
import {
  buildReminderTrigger,
  buildTimerTrigger,
} from '../../test/notifications/buildNotifications';
import type { FakeNotifier } from './createFakeNotifier';
import { createFakeServices } from './createFakeServices';

/** Monday 09:00 in Berlin, six days before its clocks go forward. */
const MONDAY_MS = Date.parse('2027-03-22T08:00:00.000Z');

function createNotifier(platform: NotifierPlatform): FakeNotifier {
  jest.useFakeTimers({ now: MONDAY_MS - 60_000 });
  return createFakeServices({ timeZone: 'Europe/Berlin', platform }).notifier;
}

async function scheduleAlerts(notifier: FakeNotifier, alertCount: number): Promise<void> {
  for (let index = 0; index < alertCount; index += 1) {
    const fireAtMs = MONDAY_MS + index * 1000;
    await notifier.schedule(buildTimerTrigger({ id: `alert-${index}`, fireAtMs, timeoutMs: null }));
  }
}

test.each(['ios', 'android'] as const)('%s rejects a past timestamp', async platform => {
  const notifier = createNotifier(platform);
  const trigger = buildTimerTrigger({ fireAtMs: Date.now() });
  await expect(notifier.schedule(trigger)).rejects.toThrow('must be in the future');
});

test.each([
  ['ios', '2027-03-29T07:00:00.000Z'],
  ['android', '2027-03-29T08:00:00.000Z'],
] as const)('%s repeats a weekly trigger across DST at %s', async (platform, expectedTimestamp) => {
  const notifier = createNotifier(platform);
  await notifier.scheduleWeekly(buildReminderTrigger({ fireAtMs: MONDAY_MS }));
  jest.setSystemTime(MONDAY_MS);
  await notifier.deliverDue();
  expect(toTimestamp(notifier.getNextDueMs())).toBe(expectedTimestamp);
});

test('iOS ignores the date of a weekly trigger', async () => {
  const notifier = createNotifier('ios');
  await notifier.scheduleWeekly(
    buildReminderTrigger({ fireAtMs: MONDAY_MS + 7 * MS_PER_DAY - 3_600_000 }),
  );
  expect(notifier.getNextDueMs()).toBe(MONDAY_MS);
});

test('iOS silently keeps only the soonest 64 triggers', async () => {
  const notifier = createNotifier('ios');
  await scheduleAlerts(notifier, 65);
  expect(await notifier.getPendingIds()).toHaveLength(64);
  expect(await notifier.getPendingIds()).not.toContain('alert-64');
});

test('Android rejects the 501st alarm', async () => {
  await expect(scheduleAlerts(createNotifier('android'), 501)).rejects.toThrow('500');
});

test('Android lists an exact trigger without access, and never fires it', async () => {
  const notifier = createNotifier('android');
  notifier.setExactAlarmAccess(false);
  await notifier.schedule(buildTimerTrigger());
  expect(await notifier.getPendingIds()).toEqual(['alert-1']);
  expect(notifier.getNextDueMs()).toBe(Infinity);
});

test('Android drops new notifications once 24 are showing', async () => {
  const notifier = createNotifier('android');
  await scheduleAlerts(notifier, 30);
  jest.setSystemTime(MONDAY_MS + 60_000);
  await notifier.deliverDue();
  expect(notifier.deliveries).toHaveLength(24);
});

test('Android reports denied before the user has been asked', async () => {
  const notifier = createNotifier('android');
  notifier.permission = 'notAsked';
  expect(await notifier.getPermission()).toMatchObject({ permission: 'denied' });
});
