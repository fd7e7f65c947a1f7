import type { Page } from '@playwright/test';

import type { FakeNotifier } from '../../dev/fakes/createFakeNotifier';
import { createSampleData } from '../../dev/scenarios/createSampleData';
import { listAllEvents } from '../../src/domain/events';
import { createExportFile } from '../../src/domain/transfer/exportFile';
import type { StoreState } from '../../src/store/storeTypes';
import { buildSampleLoopZip, NOW } from '../../test/transfer/sampleFiles';
import { clickButton } from '../preview';
import type { ScreenState } from '../screenState';
import { waitForAnimations } from '../screenState';

type Step = (page: Page) => Promise<unknown>;
type NotifierState = Partial<Pick<FakeNotifier, 'permission' | 'canScheduleExact' | 'shouldFail'>>;

/** The sample history from another phone: the same plan, and some entries that this one lacks. */
function buildBackup() {
  const data = createSampleData(NOW);
  const events = listAllEvents(data.eventsByMonth).map((event, index) =>
    index < 96 ? { ...event, id: `other-phone-${index}` } : event,
  );
  return { ...createExportFile(data, NOW), events };
}

const BACKUP = buildBackup();
const INVALID_BACKUP = { ...BACKUP, events: [{ ...BACKUP.events[0], durationSec: 'x' }] };

const openSettings: Step = page => clickButton(page, 'Settings');

function press(name: string | RegExp): Step {
  return async page => {
    // Playwright scrolls the page to reach a button in a sheet that is still sliding in.
    await waitForAnimations(page);
    await clickButton(page, name);
  };
}

function scrollTo(text: string): Step {
  return page =>
    page
      .getByText(text, { exact: true })
      .evaluate(node => node.scrollIntoView({ block: 'center' }));
}

function pickFile(name: string, content: Uint8Array | object): Step {
  return async page => {
    const bytes = content instanceof Uint8Array ? content : JSON.stringify(content);
    const fileChooser = page.waitForEvent('filechooser');
    await clickButton(page, /^Import,/);
    await (
      await fileChooser
    ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
  };
}

function setNotifier(state: NotifierState): Step {
  return page =>
    page.evaluate(changes => {
      Object.assign(window.rondoPreview.services.notifier, changes);
      const { updateSettings, reconcileNotifications } = window.rondoPreview.store.getState();
      updateSettings({ notificationsAsked: changes.permission !== 'notAsked' });
      return reconcileNotifications();
    }, state);
}

/** Holds a state that otherwise lasts only a moment. */
function setStoreState(state: Partial<Pick<StoreState, 'exportProgress' | 'importState'>>): Step {
  return page => page.evaluate(changes => window.rondoPreview.store.setState(changes), state);
}

const failFileWrites: Step = page =>
  page.evaluate(() => {
    window.rondoPreview.services.fileTransfer.createFile = () =>
      Promise.reject(new Error('ENOSPC'));
  });

const failStorageWrites: Step = page =>
  page.evaluate(() => {
    window.rondoPreview.services.storage.shouldFailWrites = true;
  });

const startTimer: Step = page =>
  page.evaluate(() => {
    const { data, startTimer: start } = window.rondoPreview.store.getState();
    start(data.tasks[0]?.id ?? '');
  });

/** Today throws on a colour that the palette lacks. React reports that through `console.error`. */
const causeRenderError: Step = page =>
  page.evaluate(() => {
    console.error = () => {};
    const { store } = window.rondoPreview;
    const { data } = store.getState();
    const tasks = data.tasks.map(task => Object.assign({ ...task }, { color: 'unknown' }));
    store.setState({ data: { ...data, tasks } });
  });

function reloadWithValue(key: string, value: string): Step {
  return async page => {
    await page.evaluate(
      entry => window.rondoPreview.services.storage.setItem(entry.key, entry.value),
      { key, value },
    );
    await page.reload();
  };
}

function createState(name: string, ...steps: Step[]): ScreenState {
  return {
    name,
    scenario: 'sample',
    async setUp(page) {
      for (const step of steps) {
        await step(page);
      }
    },
  };
}

function createSettingsState(name: string, ...steps: Step[]): ScreenState {
  return createState(`settings-${name}`, openSettings, ...steps);
}

function createFreshInstallState(name: string, ...steps: Step[]): ScreenState {
  return { ...createSettingsState(name, ...steps), scenario: undefined };
}

const pickBackupWithoutAwards = pickFile('history.json', { ...BACKUP, awards: [] });
const pickBackup = pickFile('rondo-backup-2027-01-11.json', BACKUP);
const confirmReplace: Step = page =>
  page.getByLabel('Replace your history?').getByRole('button', { name: 'Replace' }).click();
const corruptMonth = reloadWithValue('events:2026-11', '[{"id":"');

export const SETTINGS_STATES: ScreenState[] = [
  createSettingsState('granted', setNotifier({ permission: 'granted' })),
  createSettingsState('granted-end', setNotifier({ permission: 'granted' }), scrollTo('Version')),
  createSettingsState('not-asked', setNotifier({ permission: 'notAsked' }), scrollTo('Version')),
  createSettingsState('denied', setNotifier({ permission: 'denied' })),
  createSettingsState(
    'exact-alarms-off',
    setNotifier({ permission: 'granted', canScheduleExact: false }),
  ),
  createSettingsState('notifications-failing', setNotifier({ shouldFail: true })),
  createSettingsState('theme', press(/^Theme/)),
  createSettingsState('licences', press('Font licences')),
  createSettingsState('export-formats', press(/^Export,/)),
  createSettingsState('export-running', setStoreState({ exportProgress: 0.4 }), scrollTo('Export')),
  createSettingsState('export-failed', failFileWrites, press(/^Export,/), press('Backup (JSON)')),
  createSettingsState(
    'import-reading',
    setStoreState({
      importState: { status: 'reading', fileName: 'rondo-backup-2027-01-11.json', progress: 0.6 },
    }),
  ),
  createSettingsState('import-preview', pickBackup),
  createSettingsState('import-preview-loop', pickFile('Loop Habits CSV.zip', buildSampleLoopZip())),
  createSettingsState('import-timer-running', startTimer, pickBackup),
  createSettingsState('import-confirmation', pickBackup, press('Replace')),
  createSettingsState(
    'import-read-failed',
    setStoreState({ importState: { status: 'readFailed' } }),
  ),
  createSettingsState('import-saving', setStoreState({ importState: { status: 'saving' } })),
  createSettingsState('import-refusal', pickFile('backup.json', INVALID_BACKUP)),
  createSettingsState(
    'import-write-failed',
    pickBackup,
    failStorageWrites,
    press('Replace'),
    confirmReplace,
  ),
  createSettingsState('import-done', pickBackup, press('Merge')),
  createFreshInstallState('import-preview-fresh-install', pickBackup),
  createFreshInstallState('import-awards', pickBackupWithoutAwards, press('Merge'), press('Done')),
  createState('recovery-render-error', causeRenderError, scrollTo('Try again')),
  createState('recovery-render-retry-failed', causeRenderError, press('Try again')),
  createState('recovery-unreadable', corruptMonth, scrollTo('Try again')),
  createState('recovery-retry-failed', corruptMonth, press('Try again')),
  createState('recovery-exported', corruptMonth, press(/^Export history/)),
  createState(
    'recovery-newer-format',
    reloadWithValue('index', '{"formatVersion":2}'),
    scrollTo('Try again'),
  ),
];
