import type { Page } from '@playwright/test';

import type { FakeNotifier } from '../../dev/fakes/createFakeNotifier';
import { buildTask, THURSDAY } from '../../test/builders';
import type { ScreenState } from '../screenState';

type NotifierChanges = Partial<
  Pick<FakeNotifier, 'permission' | 'canScheduleExact' | 'shouldFail'>
>;

const TASKS = [buildTask({ weekdays: [THURSDAY], startTime: '18:00', reminderOn: true })];

function createState(name: string, changes: NotifierChanges, notificationsAsked = true) {
  return {
    name: `notification-banner-${name}`,
    data: { tasks: TASKS, settings: { notificationsAsked } },
    setUp: (page: Page) =>
      page.evaluate(async notifierChanges => {
        const { services, store } = window.rondoPreview;
        Object.assign(services.notifier, notifierChanges);
        await store.getState().reconcileNotifications();
      }, changes),
  };
}

export const NOTIFICATION_BANNER_STATES: ScreenState[] = [
  createState('not-asked', { permission: 'notAsked' }, false),
  createState('denied', { permission: 'denied' }),
  createState('exact-alarms-off', { canScheduleExact: false }),
  createState('failing', { shouldFail: true }),
];
