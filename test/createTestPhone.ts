import { createFakeServices } from '../dev/fakes/createFakeServices';
import { seedStorage } from '../dev/seedStorage';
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
}

/** A simulated phone, on fake timers, that runs the app's store without UI. */
export async function createTestPhone(options: TestPhoneOptions = {}) {
  const { localTime = `${TODAY} 10:00`, timeZone = 'Europe/Berlin', data } = options;
  jest.useFakeTimers({ now: toEpochMs(localTime.slice(0, 10), localTime.slice(11), timeZone) });
  const services = createFakeServices({ timeZone });
  if (data) {
    await seedStorage(services.storage, buildAppData(data));
  }

  const phone = {
    services,
    store: createAppStore(services),
    getState: () => phone.store.getState(),

    /** Runs JS timers and pending promises for `seconds`. */
    async advanceClock(seconds: number) {
      await jest.advanceTimersByTimeAsync(seconds * 1000);
    },
    /** Moves the clock without running JS timers, as in the background or while not running. */
    async jumpClock(seconds: number) {
      jest.setSystemTime(Date.now() + seconds * 1000);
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
