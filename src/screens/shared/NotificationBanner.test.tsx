import { act, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { buildTask } from '../../../test/builders';
import type { TestPhone, TestPhoneOptions } from '../../../test/createTestPhone';
import { createTestPhone } from '../../../test/createTestPhone';
import { pressButton } from '../../../test/interactions';
import { buildReminderTask, returnToApp } from '../../../test/notifications/observations';
import { testOnAndroid } from '../../../test/platformTests';
import { renderUi } from '../../../test/renderUi';
import { AppStoreContext } from '../../hooks/useAppStore';
import { NotificationBanner } from './NotificationBanner';

type Placement = ComponentProps<typeof NotificationBanner>['placement'];

async function renderBanner(placement: Placement, options?: TestPhoneOptions): Promise<TestPhone> {
  const phone = await createTestPhone(options);
  renderUi(
    <AppStoreContext value={phone.store}>
      <NotificationBanner placement={placement} />
    </AppStoreContext>,
  );
  await act(() => phone.advanceClock(1));
  return phone;
}

afterEach(() => jest.restoreAllMocks());

test('with permission denied, it says that reminders are off and links to the settings', async () => {
  const phone = await renderBanner('taskEditor', { permission: 'denied' });
  expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
  await pressButton('Open system settings');
  expect(phone.services.notifier.openedSettingsPages).toEqual(['notifications']);
});

test('it clears on return from the settings', async () => {
  const phone = await renderBanner('settings', { permission: 'denied' });
  phone.services.notifier.permission = 'granted';
  await act(() => returnToApp(phone));
  expect(screen.queryByText('Reminders are off')).toBeNull();
});

test('before the user has been asked, its link shows the prompt', async () => {
  const data = { tasks: [buildReminderTask()] };
  const phone = await renderBanner('today', { permission: 'notAsked', data });
  await pressButton('Allow notifications');
  expect(phone.services.notifier.promptCount).toBe(1);
  expect(screen.queryByText('Reminders are off')).toBeNull();
});

testOnAndroid('with exact alarms off, it links to the alarm setting', async () => {
  const phone = await renderBanner('settings');
  phone.services.notifier.setExactAlarmAccess(false);
  await act(() => returnToApp(phone));
  await pressButton('Open alarm settings');
  expect(phone.services.notifier.openedSettingsPages).toEqual(['exactAlarms']);
});

test('it reports a throwing Notifier', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const phone = await renderBanner('settings');
  phone.services.notifier.shouldFail = true;
  await act(() => returnToApp(phone));
  expect(screen.getByText('Reminders are not working')).toBeOnTheScreen();
});

test('on the Timer it appears once a timer runs', async () => {
  const phone = await renderBanner('timer', {
    permission: 'denied',
    data: { tasks: [buildTask()] },
  });
  expect(screen.queryByText('Notifications are off')).toBeNull();
  await act(async () => {
    phone.getState().startTimer('guitar');
    await phone.advanceClock(1);
  });
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});

test.each<[string, Placement, TestPhoneOptions]>([
  ['permission is granted', 'taskEditor', {}],
  ['Today has no reminder', 'today', { permission: 'denied', data: { tasks: [buildTask()] } }],
  ['Settings opens before anything needs the permission', 'settings', { permission: 'notAsked' }],
])('it is absent when %s', async (_, placement, options) => {
  await renderBanner(placement, options);
  expect(screen.queryByText(/^Reminders/)).toBeNull();
});
