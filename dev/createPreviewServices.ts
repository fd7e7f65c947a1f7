import type { AppData } from '../src/domain/appData';
import type { Now } from '../src/domain/timeZones';
import { createNow } from '../src/domain/timeZones';
import { browserDateTimePicker } from './fakes/BrowserDateTimePicker';
import { createBrowserFileTransfer } from './fakes/createBrowserFileTransfer';
import { createBrowserAlertPlayer } from './fakes/createBrowserAlertPlayer';
import { createFakeServices } from './fakes/createFakeServices';
import { openBrowserStorage } from './fakes/openBrowserStorage';
import { startDeliveries } from './fakes/startDeliveries';
import { createLongHistory } from './scenarios/createLongHistory';
import { createSampleData } from './scenarios/createSampleData';
import { seedStorage } from './seedStorage';

/** Keyed by the `scenario` URL parameter. */
const SCENARIOS: Record<string, (now: Now) => AppData> = {
  sample: createSampleData,
  decade: now => createLongHistory(50_000, now),
};

/** Each scenario has its own database, so it never mixes with the data that a person typed. */
export async function createPreviewServices(scenarioName: string | null) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const storage = await openBrowserStorage(scenarioName ? `rondo-${scenarioName}` : 'rondo');
  if (storage.values.size === 0) {
    const data =
      window.rondoSeedData ?? SCENARIOS[scenarioName ?? '']?.(createNow(Date.now(), timeZone));
    if (data) {
      await seedStorage(storage, data);
    }
  }

  const fakeServices = createFakeServices({ timeZone, platform: 'android' });
  startDeliveries(fakeServices.notifier);

  return {
    ...fakeServices,
    storage,
    alertPlayer: createBrowserAlertPlayer(fakeServices.notifier),
    fileTransfer: createBrowserFileTransfer(),
    dateTimePicker: browserDateTimePicker,
    splashScreen: { hide: () => Promise.resolve() },
  };
}

export type PreviewServices = Awaited<ReturnType<typeof createPreviewServices>>;
