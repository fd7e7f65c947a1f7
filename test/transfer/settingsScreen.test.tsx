import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { version } from '../../package.json';
import { buildEvent, buildTask } from '../builders';
import type { TestPhoneOptions } from '../createTestPhone';
import { pressButton, pressControl, typeText } from '../interactions';
import { listSavedEvents } from '../listSavedEvents';
import type { TestApp } from '../renderApp';
import { renderApp } from '../renderApp';
import { buildExportFile, buildSampleLoopZip } from './sampleFiles';
import type { FileContent } from './transferPhone';
import { choosePickedFile, getSharedBytes } from './transferPhone';

const OWN_DATA = {
  tasks: [buildTask()],
  events: [buildEvent({ note: 'Chorus clean' })],
  awards: [{ code: 'first_practice', earnedAt: '2027-01-11T08:30:00.000Z' }],
};
const FILE = buildExportFile({
  tasks: [buildTask({ name: 'Piano' })],
  events: ['2026-03-03', '2027-01-04'].map(date => buildEvent({ taskName: 'Piano', date })),
});

async function openSettings(options?: TestPhoneOptions): Promise<TestApp> {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

async function pickFile(app: TestApp, content: FileContent): Promise<void> {
  choosePickedFile(app.phone, content);
  await pressButton(/^Import,/);
}

async function exportBackup(): Promise<void> {
  await pressButton(/^Export,/);
  await pressButton('Backup (JSON)');
}

async function replaceHistory(app: TestApp): Promise<void> {
  await pressButton('Replace');
  const dialog = screen.getByLabelText('Replace your history?');
  fireEvent.press(within(dialog).getByRole('button', { name: 'Replace' }));
  await app.advanceClock(1);
}

afterEach(() => jest.restoreAllMocks());

describe('options', () => {
  test.each([
    ['switch', 'Sound', { sound: false }],
    ['switch', 'Vibration', { vibrate: false }],
    ['switch', 'Countdown sound', { countdownSound: true }],
    ['switch', 'Planned-time alert', { plannedTimeAlert: false }],
    ['switch', 'Keep screen awake', { keepAwake: false }],
    ['radio', 'Sunday', { weekStart: 0 }],
  ] as const)('the %s "%s" is kept after a restart', async (role, name, expectedSettings) => {
    const app = await openSettings();
    await pressControl(role, name);
    await app.restart();
    expect(app.getState().data.settings).toMatchObject(expectedSettings);
  });

  test('shows the chosen theme', async () => {
    await openSettings();
    await pressButton('Theme, System');
    await pressControl('radio', 'Dark');
    expect(screen.getByRole('button', { name: 'Theme, Dark' })).toBeOnTheScreen();
  });

  test('asks for the notification permission from its row', async () => {
    const app = await openSettings();
    app.services.notifier.permission = 'notAsked';
    await app.spendInBackground(1);
    await pressButton(/^Notifications.*Not asked yet/);
    expect(screen.getByRole('button', { name: /^Notifications.*Allowed/ })).toBeOnTheScreen();
  });

  test('links a denied permission to the system settings', async () => {
    const app = await openSettings({ data: { settings: { notificationsAsked: true } } });
    app.services.notifier.permission = 'denied';
    await app.spendInBackground(1);
    await pressButton(/^Notifications.*Off/);
    expect(app.services.notifier.openedSettingsPages).toEqual(['notifications']);
  });

  test('shows the app version', async () => {
    await openSettings();
    expect(screen.getByText(version)).toBeOnTheScreen();
  });

  test.each(['DMSans', 'Manrope'])('shows the whole licence of %s', async font => {
    await openSettings();
    await pressButton('Font licences');
    const licence = readFileSync(join(__dirname, `../../assets/fonts/${font}-OFL.txt`), 'utf8');
    const [copyright = '', , , ...terms] = licence.trim().split(/\r?\n\r?\n/);
    for (const paragraph of [copyright, ...terms]) {
      expect(screen.getByText(paragraph)).toBeOnTheScreen();
    }
  });
});

describe('export', () => {
  test('shows the date of the last backup', async () => {
    await openSettings({ data: { settings: { lastExportedAt: '2027-01-01T23:30:00.000Z' } } });
    expect(screen.getByText('Last exported 2 January')).toBeOnTheScreen();
  });

  test('shares a CSV for spreadsheets', async () => {
    const app = await openSettings({ data: OWN_DATA });
    await pressButton(/^Export,/);
    await pressButton('Spreadsheet (CSV)');
    expect(app.services.fileTransfer.sharedFiles).toMatchObject([
      { name: 'rondo-entries-2027-01-11.csv' },
    ]);
  });

  test('shows an error toast when the file cannot be written', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const app = await openSettings({ data: OWN_DATA });
    app.services.fileTransfer.shouldFailWrites = true;
    await exportBackup();
    expect(screen.getByText(/^Could not export/)).toBeOnTheScreen();
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });
});

describe('import', () => {
  test('acceptance check 9: an export, imported with Replace on a fresh install, restores everything', async () => {
    const oldApp = await openSettings({ data: OWN_DATA });
    await exportBackup();
    const { tasks, eventsByMonth, awards } = oldApp.getState().data;
    screen.unmount();

    const app = await openSettings();
    await pickFile(app, getSharedBytes(oldApp.phone));
    await replaceHistory(app);
    expect(screen.getByText('History replaced')).toBeOnTheScreen();
    await app.restart();
    expect(app.getState().data).toMatchObject({ tasks, eventsByMonth, awards });
    expect(screen.getByRole('checkbox', { name: 'Guitar done' })).toBeChecked();
  });

  test('acceptance check 10: a text file shows the invalid-file message and changes nothing', async () => {
    const app = await openSettings({ data: OWN_DATA });
    const { data } = app.getState();
    await pickFile(app, 'Buy new strings');
    expect(screen.getByText('This file is not a valid practice export')).toBeOnTheScreen();
    expect(screen.getByText(/^It is not a Rondo backup/)).toBeOnTheScreen();
    expect(app.getState().data).toBe(data);
  });

  test('previews the counts, the dates and what Merge adds', async () => {
    await pickFile(await openSettings({ data: OWN_DATA }), FILE);
    expect(screen.getByLabelText('Entries: 2')).toBeOnTheScreen();
    expect(screen.getByText('3 Mar 2026 – 4 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByText(/^Merge adds 1 task and 2 entries/)).toBeOnTheScreen();
  });

  test('says that Merge and Replace do the same on a fresh install', async () => {
    await pickFile(await openSettings(), FILE);
    expect(screen.getByText(/Merge and Replace do the same/)).toBeOnTheScreen();
  });

  test('says what Merge added', async () => {
    const app = await openSettings({ data: OWN_DATA });
    await pickFile(app, FILE);
    await pressButton('Merge');
    await app.advanceClock(1);
    expect(screen.getByText('Added 1 task and 2 entries.')).toBeOnTheScreen();
  });

  test('confirms Replace with the counts that it removes', async () => {
    const app = await openSettings({ data: OWN_DATA });
    await pickFile(app, FILE);
    await pressButton('Replace');
    expect(
      screen.getByText(/^This removes 1 schedule, 1 task, 1 entry and 1 award/),
    ).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(app.getState().data.tasks).toEqual(OWN_DATA.tasks);
  });

  test('offers Replace only once the timer is stopped', async () => {
    const app = await openSettings({ data: OWN_DATA });
    await act(async () => {
      app.getState().startTimer('guitar');
      await app.phone.advanceClock(0);
    });
    await pickFile(app, FILE);
    expect(screen.getByRole('button', { name: 'Replace' })).toBeDisabled();

    await pressButton('Open timer');
    await app.advanceClock(1);
    await pressButton('Stop');
    await app.advanceClock(1);
    expect(screen.getByRole('button', { name: 'Replace' })).toBeEnabled();
  });

  test('reports a Replace that could not be saved', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const app = await openSettings({ data: OWN_DATA });
    await pickFile(app, FILE);
    app.services.storage.shouldFailWrites = true;
    await replaceHistory(app);
    expect(screen.getByText('Could not save the import')).toBeOnTheScreen();
  });

  test('reports a file that could not be read', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const app = await openSettings();
    const open = () => Promise.reject(new Error('document provider is offline'));
    app.services.fileTransfer.fileToPick = { name: 'backup.json', reportedByteCount: null, open };
    await pressButton(/^Import,/);
    expect(screen.getByText('Could not read this file')).toBeOnTheScreen();
  });

  test('explains the rows that it leaves out', async () => {
    await pickFile(await openSettings(), buildSampleLoopZip());
    expect(screen.getByText('1 note left out: the day was not marked done')).toBeOnTheScreen();
  });

  test('uses the typed minutes for Loop’s ticks', async () => {
    const app = await openSettings();
    await pickFile(app, buildSampleLoopZip());
    await typeText('Minutes per tick', '15');
    await pressButton('Merge');
    await app.advanceClock(1);
    expect(listSavedEvents(app)[0]?.durationSec).toBe(900);
  });

  test('imports nothing while the minutes are invalid', async () => {
    const app = await openSettings();
    await pickFile(app, buildSampleLoopZip());
    await typeText('Minutes per tick', '4,5');
    await pressButton('Merge');
    expect(screen.getByText('Enter a whole number from 1 to 600')).toBeOnTheScreen();
    expect(app.getState().data.tasks).toEqual([]);
  });
});
