import type { Event } from '@notifee/react-native';
import notifee, { EventType } from '@notifee/react-native';

import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { nativeNotifee } from '../../../test/notifications/nativeNotifee';
import { testOnAndroid } from '../../../test/platformTests';
import { ONGOING_NOTIFICATION_ID } from '../../domain/notifications/notificationIds';
import type { NotifierEvent } from '../../services/Notifier';
import { createNotifier } from './createNotifier';

jest.mock('@notifee/react-native', () => {
  jest.requireActual('../../../test/notifications/nativeNotifee');
  return jest.requireActual<object>('@notifee/react-native');
});

const REMINDER = { id: 'reminder-1', data: { taskId: 'guitar' } };
const ONGOING = { id: ONGOING_NOTIFICATION_ID, data: { sessionId: 'session-1' } };
const PAUSE_EVENT: Event = {
  type: EventType.ACTION_PRESS,
  detail: { notification: ONGOING, pressAction: { id: 'pause' } },
};

async function createListeningNotifier() {
  jest.useFakeTimers();
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  const onForegroundEvent = jest.spyOn(notifee, 'onForegroundEvent');
  const listener = jest.fn<Promise<void>, [NotifierEvent]>(() => Promise.resolve());
  const removeListener = createNotifier(createFakeClock('UTC')).onAction(listener);
  await jest.advanceTimersByTimeAsync(0);
  return {
    listener,
    removeListener,
    emitInBackground: (event: Event) => onBackgroundEvent.mock.lastCall?.[0](event),
    emitInForeground: (event: Event) => onForegroundEvent.mock.lastCall?.[0](event),
  };
}

test.each<[string, Event, NotifierEvent]>([
  ['a button', PAUSE_EVENT, { type: 'timerAction', action: 'pause', sessionId: 'session-1' }],
  [
    'a tap on a reminder',
    { type: EventType.PRESS, detail: { notification: REMINDER } },
    { type: 'reminderPress', taskId: 'guitar' },
  ],
  [
    'a tap on the timer',
    { type: EventType.PRESS, detail: { notification: ONGOING } },
    { type: 'timerPress', sessionId: 'session-1' },
  ],
  [
    'a delivery',
    { type: EventType.DELIVERED, detail: { notification: REMINDER } },
    { type: 'delivery' },
  ],
])('%s reaches the listener from the foreground and the background', async (_, event, expected) => {
  const { listener, emitInBackground, emitInForeground } = await createListeningNotifier();
  emitInForeground(event);
  await emitInBackground(event);
  expect(listener.mock.calls).toEqual([[expected], [expected]]);
});

test.each<[string, Event]>([
  [
    'the ongoing notification’s delivery',
    { type: EventType.DELIVERED, detail: { notification: ONGOING } },
  ],
  ['a dismissal', { type: EventType.DISMISSED, detail: { notification: REMINDER } }],
  ['a tap without data', { type: EventType.PRESS, detail: { notification: { id: 'other' } } }],
  [
    'an unknown button',
    { ...PAUSE_EVENT, detail: { notification: ONGOING, pressAction: { id: 'snooze' } } },
  ],
])('%s is ignored', async (_, event) => {
  const { listener, emitInBackground } = await createListeningNotifier();
  await emitInBackground(event);
  expect(listener).not.toHaveBeenCalled();
});

test('the background handler settles only after the listener has', async () => {
  const { listener, emitInBackground } = await createListeningNotifier();
  listener.mockReturnValue(new Promise(resolve => setTimeout(resolve, 500)));
  const handleSettled = jest.fn();
  void emitInBackground(PAUSE_EVENT)?.then(handleSettled);
  await jest.advanceTimersByTimeAsync(499);
  expect(handleSettled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleSettled).toHaveBeenCalled();
});

test('a removed listener receives nothing', async () => {
  const { listener, removeListener, emitInBackground } = await createListeningNotifier();
  removeListener();
  await emitInBackground(PAUSE_EVENT);
  expect(listener).not.toHaveBeenCalled();
});

testOnAndroid('the tap that launched the app is reported', async () => {
  nativeNotifee.getInitialNotification.mockResolvedValueOnce({ notification: REMINDER });
  const { listener } = await createListeningNotifier();
  expect(listener.mock.calls).toEqual([[{ type: 'reminderPress', taskId: 'guitar' }]]);
});

testOnAndroid('a button press in the initial notification is not replayed', async () => {
  nativeNotifee.getInitialNotification.mockResolvedValueOnce(PAUSE_EVENT.detail);
  const { listener } = await createListeningNotifier();
  expect(listener).not.toHaveBeenCalled();
});
