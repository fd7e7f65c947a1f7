import { Platform } from 'react-native';

import { createFakeLifecycle } from '../dev/fakes/createFakeLifecycle';
import type { FakeServices } from '../dev/fakes/createFakeServices';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { startDeliveries } from '../dev/fakes/startDeliveries';
import { seedStorage } from '../dev/seedStorage';
import type { NotificationPermission } from '../src/domain/notifications/notificationTypes';
import { toEpochMs } from '../src/domain/timeZones';
import { createAppStore } from '../src/store/createAppStore';
import type { AppDataOverrides } from './builders';
import { buildAppData, TODAY } from './builders';

export interface TestPhoneOptions {
  /** The local time at launch, as `YYYY-MM-DD HH:mm`. */
  localTime?: string;
  timeZone?: string;
  /** Stored before launch. Without it, the phone has a fresh install. */
  data?: AppDataOverrides;
  /** The default is `granted`. With `denied`, the app has stored that it asked. */
  permission?: NotificationPermission;
}

/** Android's process without UI, ended as soon as it has handled one notification event. */
async function runHeadlessTask(services: FakeServices, emit: () => Promise<void>): Promise<void> {
  const lifecycle = createFakeLifecycle();
  lifecycle.setForeground(false);
  const { start, stop } = createAppStore({ ...services, lifecycle }).getState();
  void start();
  await emit();
  stop();
}

/** A simulated phone, on fake timers, that runs the app's store without UI. */
export async function createTestPhone(options: TestPhoneOptions = {}) {
  const { localTime = `${TODAY} 10:00`, timeZone = 'Europe/Berlin', data } = options;
  jest.useFakeTimers({ now: toEpochMs(localTime.slice(0, 10), localTime.slice(11), timeZone) });
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  const services = createFakeServices({ timeZone, platform });
  const { notifier } = services;
  notifier.permission = options.permission ?? 'granted';
  notifier.runHeadlessTask = emit => runHeadlessTask(services, emit);
  if (options.permission === 'denied') {
    const settings = { notificationsAsked: true, ...data?.settings };
    await seedStorage(services.storage, buildAppData({ ...data, settings }));
  } else if (data) {
    await seedStorage(services.storage, buildAppData(data));
  }

  const phone = {
    services,
    store: createAppStore(services),
    getState: () => phone.store.getState(),

    /** Runs JS timers and pending promises for `seconds`, and delivers the triggers that fall due. */
    async advanceClock(seconds: number) {
      const stopDeliveries = startDeliveries(notifier);
      await jest.advanceTimersByTimeAsync(seconds * 1000);
      stopDeliveries();
    },
    /**
     * Moves the clock without running JS timers, as in the background or while not running. The
     * system still delivers the triggers that fall due.
     */
    async jumpClock(seconds: number) {
      const endMs = Date.now() + seconds * 1000;
      await phone.advanceClock(0);
      while (notifier.getNextDueMs() <= endMs) {
        jest.setSystemTime(Math.max(Date.now(), notifier.getNextDueMs()));
        await notifier.deliverDue();
      }
      jest.setSystemTime(endMs);
      await phone.advanceClock(0);
    },
    async setForeground(isForeground: boolean) {
      services.lifecycle.setForeground(isForeground);
      await phone.advanceClock(0);
    },
    /** Ends the process. The storage and the other services keep their state. */
    kill() {
      phone.getState().stop();
    },
    async launch() {
      phone.store = createAppStore(services);
      await phone.getState().start();
      await phone.advanceClock(0);
    },
    async restart() {
      await phone.advanceClock(0);
      phone.kill();
      await phone.launch();
    },
  };

  await phone.launch();
  return phone;
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;
