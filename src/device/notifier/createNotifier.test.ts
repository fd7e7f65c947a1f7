import { AlarmType, AuthorizationStatus, RepeatFrequency } from '@notifee/react-native';
import { Linking } from 'react-native';

import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import {
  buildOngoing,
  buildReminderTrigger,
  buildTimerTrigger,
} from '../../../test/notifications/buildNotifications';
import { nativeNotifee } from '../../../test/notifications/nativeNotifee';
import { testOnAndroid, testOnIos } from '../../../test/platformTests';
import { MS_PER_DAY } from '../../domain/dates';
import type { Trigger } from '../../domain/notifications/notificationTypes';
import { createNotifier } from './createNotifier';

jest.mock('@notifee/react-native', () => {
  jest.requireActual('../../../test/notifications/nativeNotifee');
  return jest.requireActual<object>('@notifee/react-native');
});

const NOW_MS = Date.UTC(2027, 0, 11, 9);
/** Notifee's internal `NotificationType` values. */
const NATIVE_TYPES = { displayed: 1, trigger: 2 };
const clock = createFakeClock('UTC');

/** Returns the arguments that reached the native module. */
async function schedule(trigger: Trigger) {
  await createNotifier(clock).schedule(trigger);
  const [notification, options] = nativeNotifee.createTriggerNotification.mock.lastCall ?? [];
  return { notification, options, channel: nativeNotifee.createChannel.mock.lastCall?.[0] };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW_MS });
});

describe('permission', () => {
  test.each([
    [AuthorizationStatus.NOT_DETERMINED, 'notAsked'],
    [AuthorizationStatus.DENIED, 'denied'],
    [AuthorizationStatus.AUTHORIZED, 'granted'],
    [AuthorizationStatus.PROVISIONAL, 'granted'],
  ])('status %d is %s', async (authorizationStatus, permission) => {
    const settings = { authorizationStatus, android: { alarm: 1 } };
    nativeNotifee.getNotificationSettings.mockResolvedValueOnce(settings);
    expect(await createNotifier(clock).getPermission()).toEqual({
      permission,
      canScheduleExact: true,
    });
  });

  testOnAndroid('missing exact-alarm access is reported', async () => {
    const settings = { authorizationStatus: 1, android: { alarm: 0 } };
    nativeNotifee.getNotificationSettings.mockResolvedValueOnce(settings);
    expect(await createNotifier(clock).getPermission()).toMatchObject({ canScheduleExact: false });
  });

  test('a refused prompt resolves', async () => {
    const settings = { authorizationStatus: 0, android: { alarm: 1 } };
    nativeNotifee.requestPermission.mockResolvedValueOnce(settings);
    await expect(createNotifier(clock).requestPermission()).resolves.toBeUndefined();
    expect(nativeNotifee.requestPermission).toHaveBeenCalledTimes(1);
  });

  testOnAndroid('the exactAlarms page opens the alarm settings', async () => {
    await createNotifier(clock).openSettings('exactAlarms');
    expect(nativeNotifee.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
  });

  testOnAndroid('the notifications page opens the notification settings', async () => {
    await createNotifier(clock).openSettings('notifications');
    expect(nativeNotifee.openNotificationSettings).toHaveBeenCalledTimes(1);
  });

  testOnIos('the settings open through Linking', async () => {
    await createNotifier(clock).openSettings('notifications');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('scheduling', () => {
  test('a one-shot does not repeat', async () => {
    const { options } = await schedule(buildReminderTrigger());
    expect(options).toMatchObject({ timestamp: NOW_MS + 60_000, repeatFrequency: -1 });
  });

  test('a weekly reminder repeats weekly', async () => {
    await createNotifier(clock).scheduleWeekly(buildReminderTrigger({ repeatsWeekly: true }));
    expect(nativeNotifee.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'reminder-1', data: { taskId: 'guitar' } }),
      expect.objectContaining({ repeatFrequency: RepeatFrequency.WEEKLY }),
    );
  });

  test('a past timestamp rejects', async () => {
    await expect(schedule(buildTimerTrigger({ fireAtMs: NOW_MS }))).rejects.toThrow('future');
  });

  test('a native failure rejects', async () => {
    nativeNotifee.createTriggerNotification.mockRejectedValueOnce(new Error('alarm limit'));
    await expect(schedule(buildTimerTrigger())).rejects.toThrow('alarm limit');
  });

  test('the pending ids are listed', async () => {
    expect(await createNotifier(clock).getPendingIds()).toEqual(['reminder-1']);
  });

  test('the displayed ids are listed', async () => {
    expect(await createNotifier(clock).getDisplayedIds()).toEqual(['alert-1']);
  });
});

describe('on Android', () => {
  testOnAndroid('the alarm type follows the kind of trigger and its exactness', async () => {
    const getType = async (trigger: Trigger) => (await schedule(trigger)).options?.alarmManager;
    expect([
      await getType(buildTimerTrigger()),
      await getType(buildReminderTrigger()),
      await getType(buildTimerTrigger({ isExact: false })),
    ]).toEqual([
      { type: AlarmType.SET_ALARM_CLOCK },
      { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
      { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    ]);
  });

  testOnAndroid('an alert uses a channel with its sound and vibration', async () => {
    const { notification, channel } = await schedule(buildTimerTrigger());
    expect(channel).toMatchObject({ sound: 'work_end', vibration: true });
    expect(notification?.android).toMatchObject({
      channelId: channel?.id,
      smallIcon: 'ic_notification',
      timeoutAfter: 10_000,
    });
  });

  testOnAndroid('a silent alert’s channel has no sound and no pattern', async () => {
    const { channel } = await schedule(buildTimerTrigger({ sound: null, vibrate: false }));
    expect(channel).toMatchObject({ id: 'timer-silent-no-vibration-v1', vibration: false });
    expect([channel?.sound, channel?.vibrationPattern]).toEqual([undefined, undefined]);
  });

  testOnAndroid('a channel is created again only after a failure', async () => {
    const notifier = createNotifier(clock);
    nativeNotifee.createChannel.mockRejectedValueOnce(new Error('channel failed'));
    await expect(notifier.schedule(buildTimerTrigger())).rejects.toThrow('channel failed');
    await notifier.schedule(buildTimerTrigger());
    await notifier.schedule(buildTimerTrigger());
    expect(nativeNotifee.createChannel).toHaveBeenCalledTimes(2);
  });

  testOnAndroid('markup in a task or round name is escaped', async () => {
    const { notification } = await schedule(buildTimerTrigger({ title: '<b>R&B', body: '<i>' }));
    expect(notification).toMatchObject({ title: '&lt;b&gt;R&amp;B', body: '&lt;i&gt;' });
  });

  async function showOngoing(overrides?: Parameters<typeof buildOngoing>[0]) {
    await createNotifier(clock).showOngoing(buildOngoing(overrides));
    return nativeNotifee.displayNotification.mock.lastCall?.[0].android;
  }

  testOnAndroid('the ongoing notification persists after a tap', async () => {
    expect(await showOngoing()).toMatchObject({ ongoing: true, autoCancel: false });
  });

  testOnAndroid('the ongoing notification has a chronometer', async () => {
    expect(await showOngoing()).toMatchObject({
      showChronometer: true,
      timestamp: NOW_MS + 20_000,
    });
  });

  testOnAndroid('the ongoing notification times out at the last round’s end', async () => {
    expect(await showOngoing({ endsAtMs: NOW_MS + 80_000 })).toMatchObject({
      timeoutAfter: 80_000,
    });
  });

  testOnAndroid('a paused timer’s notification replaces that timeout with 14 days', async () => {
    expect(await showOngoing({ endsAtMs: null })).toMatchObject({ timeoutAfter: 14 * MS_PER_DAY });
  });

  testOnAndroid('the ongoing notification’s buttons do not open the app', async () => {
    const android = await showOngoing();
    expect(android?.actions).toEqual([
      { title: 'Pause', pressAction: { id: 'pause' } },
      { title: 'Stop', pressAction: { id: 'stop' } },
    ]);
  });

  testOnAndroid('cancel affects triggers only', async () => {
    await createNotifier(clock).cancel(['alert-1']);
    expect(nativeNotifee.cancelAllNotificationsWithIds.mock.calls).toEqual([
      [['alert-1'], NATIVE_TYPES.trigger, null],
    ]);
  });

  testOnAndroid('dismiss affects displayed notifications only', async () => {
    await createNotifier(clock).dismiss(['alert-1']);
    expect(nativeNotifee.cancelAllNotificationsWithIds.mock.calls).toEqual([
      [['alert-1'], NATIVE_TYPES.displayed, undefined],
    ]);
  });
});

describe('on iOS', () => {
  testOnIos('a timestamp is rounded up to a whole second', async () => {
    const { options } = await schedule(buildTimerTrigger({ fireAtMs: NOW_MS + 20_001 }));
    expect(options?.timestamp).toBe(NOW_MS + 21_000);
  });

  testOnIos('an alert is not presented in the foreground', async () => {
    const { notification } = await schedule(buildTimerTrigger());
    const options = Object.values(notification?.ios?.foregroundPresentationOptions ?? {});
    expect(options).toEqual([false, false, false, false, false]);
  });

  testOnIos('the sound is the alert’s file, the silent file for vibration, or none', async () => {
    const getSound = async (trigger: Trigger) => (await schedule(trigger)).notification?.ios?.sound;
    expect([
      await getSound(buildTimerTrigger()),
      await getSound(buildTimerTrigger({ sound: null })),
      await getSound(buildTimerTrigger({ sound: null, vibrate: false, offersActions: false })),
    ]).toEqual(['work_end.wav', 'silence.wav', undefined]);
  });

  testOnIos('a task name is passed as it is', async () => {
    const { notification } = await schedule(buildReminderTrigger({ title: '<b>R&B' }));
    expect(notification?.title).toBe('<b>R&B');
  });

  testOnIos('the paused notification’s category has Resume and Stop', async () => {
    await createNotifier(clock).showOngoing(buildOngoing({ state: 'paused', chronometer: null }));
    expect(nativeNotifee.setNotificationCategories).toHaveBeenCalledWith(
      expect.arrayContaining([
        {
          id: nativeNotifee.displayNotification.mock.lastCall?.[0].ios?.categoryId,
          actions: [
            { id: 'resume', title: 'Resume', foreground: true },
            { id: 'stop', title: 'Stop', foreground: true },
          ],
        },
      ]),
    );
  });

  testOnIos('cancel affects triggers only', async () => {
    await createNotifier(clock).cancel(['alert-1']);
    expect(nativeNotifee.cancelTriggerNotificationsWithIds.mock.calls).toEqual([[['alert-1']]]);
  });

  testOnIos('dismiss affects displayed notifications only', async () => {
    await createNotifier(clock).dismiss(['alert-2']);
    expect(nativeNotifee.cancelDisplayedNotificationsWithIds.mock.calls).toEqual([[['alert-2']]]);
  });
});
