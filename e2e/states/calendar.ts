import type { Page } from '@playwright/test';

import { buildEvent, buildTask } from '../../test/builders';
import { clickButton, clickTab, fillInput, focusInputWithKeyboard } from '../preview';
import type { ScreenState } from '../screenState';

const LONG_NAME = 'Bach, Partita No. 2 in D minor: Chaconne, second half slowly';
const LONG_NOTE =
  'Started with open strings, then the arpeggio section at half speed. The shift in bar 12 still ' +
  'lands flat when I rush, so I looped it with a drone for ten minutes.\nBow arm felt heavy ' +
  'today. Next time: record the whole page, listen back, and mark where the pulse drifts.';

const ONE_ENTRY = { tasks: [buildTask()], events: [buildEvent({ date: '2027-01-14' })] };
const LONG_TEXT = {
  tasks: [buildTask({ name: LONG_NAME, icon: 'music', color: 'violet' })],
  events: [
    buildEvent({
      date: '2027-01-14',
      taskName: LONG_NAME,
      durationSec: 5025,
      repetitions: 1200,
      note: LONG_NOTE,
    }),
    buildEvent({ date: '2027-01-14', taskName: 'Task without a record' }),
  ],
};
const MISSED_TASK = {
  tasks: [buildTask(), buildTask({ name: 'Spanish' })],
  events: [buildEvent({ date: '2027-01-13' })],
};
const DAYS_OFF = {
  tasks: [buildTask({ fromDate: '2027-01-01' })],
  events: ['2027-01-02', '2027-01-08', '2027-01-11'].map(date => buildEvent({ date })),
  skipPeriods: [
    { id: 'break', taskId: null, fromDate: '2027-01-04', toDate: '2027-01-08' },
    { id: 'skip', taskId: 'guitar', fromDate: '2027-01-13', toDate: '2027-01-13' },
  ],
};

type Step = (page: Page) => Promise<void>;

/** Opens Calendar, then runs `steps` in order. */
function createSetUp(...steps: Step[]): Step {
  return async page => {
    await clickTab(page, 'Calendar');
    for (const step of steps) {
      await step(page);
    }
  };
}

const createClickStep = (name: string | RegExp) => (page: Page) => clickButton(page, name);
const createFillStep = (name: string, text: string) => (page: Page) => fillInput(page, name, text);
const createSelectStep = (name: string) => (page: Page) =>
  page.getByRole('radio', { name }).click();
const createScrollStep = (text: string) => (page: Page) =>
  page
    .getByText(text, { exact: true })
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));

const selectWednesday = createSelectStep('Wednesday 13 January');
const openMonthPicker = createClickStep(/^Choose month/);
const openSearch = createClickStep('Search notes');
const openNewEntry = createClickStep('Add entry');
const openGuitarEntry = createClickStep(/^Guitar, \d\d:\d\d/);
const clickSave = createClickStep('Save');

export const CALENDAR_STATES: ScreenState[] = [
  { name: 'calendar-empty-month', setUp: createSetUp() },
  { name: 'calendar-one-entry', data: ONE_ENTRY, setUp: createSetUp() },
  { name: 'calendar-busy-day', scenario: 'sample', setUp: createSetUp(selectWednesday) },
  {
    name: 'calendar-empty-day',
    scenario: 'sample',
    setUp: createSetUp(
      createSelectStep('Sunday 10 January'),
      createScrollStep('Nothing practised'),
    ),
  },
  {
    name: 'calendar-missed-task',
    data: MISSED_TASK,
    setUp: createSetUp(selectWednesday, createScrollStep('Missed: Spanish')),
  },
  {
    name: 'calendar-future-day',
    scenario: 'sample',
    setUp: createSetUp(createSelectStep('Monday 18 January')),
  },
  {
    name: 'calendar-long-note',
    data: LONG_TEXT,
    setUp: createSetUp(createScrollStep('1:23:45')),
  },
  {
    name: 'calendar-days-off',
    data: DAYS_OFF,
    setUp: createSetUp(createSelectStep('Wednesday 6 January')),
  },
  { name: 'calendar-month-picker', scenario: 'decade', setUp: createSetUp(openMonthPicker) },
  {
    name: 'calendar-decade',
    scenario: 'decade',
    setUp: createSetUp(
      openMonthPicker,
      createSelectStep('2020'),
      createSelectStep('September 2020'),
    ),
  },
  { name: 'note-search-prompt', setUp: createSetUp(openSearch) },
  {
    name: 'note-search-results',
    scenario: 'decade',
    setUp: createSetUp(openSearch, createFillStep('Search', 'etude')),
  },
  {
    name: 'note-search-long-note',
    data: LONG_TEXT,
    setUp: createSetUp(openSearch, createFillStep('Search', 'drone bow')),
  },
  {
    name: 'note-search-none',
    scenario: 'sample',
    setUp: createSetUp(openSearch, createFillStep('Search', 'trombone')),
  },
  { name: 'event-editor-no-tasks', setUp: createSetUp(openNewEntry) },
  { name: 'event-editor-add', data: ONE_ENTRY, setUp: createSetUp(openNewEntry) },
  {
    name: 'event-editor-choose-task',
    scenario: 'sample',
    setUp: createSetUp(openNewEntry, createClickStep(/^Task, /)),
  },
  {
    name: 'event-editor-errors',
    scenario: 'sample',
    setUp: createSetUp(
      openNewEntry,
      createFillStep('Hours', '24'),
      createFillStep('Repetitions', '4,5'),
      clickSave,
    ),
  },
  {
    name: 'event-editor-edit',
    data: LONG_TEXT,
    setUp: createSetUp(createClickStep(/^Bach/)),
  },
  {
    name: 'event-editor-keyboard',
    data: ONE_ENTRY,
    setUp: createSetUp(openGuitarEntry, page => focusInputWithKeyboard(page, 'Note')),
  },
  {
    name: 'event-editor-discard',
    data: ONE_ENTRY,
    setUp: createSetUp(
      openGuitarEntry,
      createFillStep('Note', 'Chorus clean'),
      createClickStep('Close'),
    ),
  },
  {
    name: 'event-editor-deleted',
    data: ONE_ENTRY,
    setUp: createSetUp(openGuitarEntry, createClickStep('Delete entry')),
  },
];
