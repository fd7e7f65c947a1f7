import { buildEvent, buildTask, SATURDAY, THURSDAY } from '../../test/builders';
import { clickButton } from '../preview';
import type { ScreenState } from '../screenState';

const GUITAR = buildTask({ weekdays: [THURSDAY, SATURDAY], startTime: '18:00' });
const LONG_NAME = 'Bach Partita No. 2 in D minor: the Chaconne, bars 89 to 120!';
const OPEN_DAYS_OFF = 'Skip a task or take a break';

export const TODAY_STATES: ScreenState[] = [
  { name: 'today-first-run' },
  { name: 'today-rest-day', scenario: 'sample', localTime: '2027-01-17 10:00' },
  { name: 'today-part-done', scenario: 'sample' },
  { name: 'today-all-done', scenario: 'sample', localTime: '2027-01-14 21:00' },
  {
    name: 'today-ticked',
    scenario: 'sample',
    setUp: page => page.getByRole('checkbox', { name: 'Guitar done' }).click(),
  },
  {
    name: 'today-entries',
    scenario: 'sample',
    setUp: page => page.getByRole('checkbox', { name: 'Spanish done' }).click(),
  },
  {
    name: 'today-timer-running',
    scenario: 'sample',
    async setUp(page) {
      await clickButton(page, 'Start Guitar');
      await page.clock.fastForward('01:15:22');
      await clickButton(page, 'Minimise');
    },
  },
  {
    name: 'today-past-day',
    scenario: 'sample',
    setUp: page => page.getByRole('radio', { name: /^Wednesday/ }).click(),
  },
  {
    name: 'today-missed-day',
    data: { tasks: [buildTask()] },
    setUp: page => page.getByRole('radio', { name: /^Wednesday/ }).click(),
  },
  {
    name: 'today-future-day',
    scenario: 'sample',
    setUp: page => page.getByRole('radio', { name: /^Saturday/ }).click(),
  },
  {
    name: 'today-skipped-and-extra',
    data: {
      tasks: [
        GUITAR,
        buildTask({ name: LONG_NAME, weekdays: [THURSDAY], color: 'violet', icon: 'music' }),
      ],
      skipPeriods: [
        { id: 'skip', taskId: GUITAR.id, fromDate: '2027-01-14', toDate: '2027-01-14' },
      ],
      events: [buildEvent({ taskName: 'Walk', date: '2027-01-14', note: 'Along the river.' })],
    },
  },
  {
    name: 'today-break',
    data: {
      tasks: [GUITAR],
      skipPeriods: [{ id: 'break', taskId: null, fromDate: '2027-01-12', toDate: '2027-01-20' }],
    },
  },
  {
    name: 'today-save-failed',
    data: { tasks: [GUITAR] },
    async setUp(page) {
      await page.evaluate(() => {
        window.rondoPreview.services.storage.shouldFailWrites = true;
      });
      await page.getByRole('checkbox', { name: 'Guitar done' }).click();
    },
  },
  {
    name: 'days-off-empty',
    data: { tasks: [GUITAR] },
    setUp: page => clickButton(page, OPEN_DAYS_OFF),
  },
  { name: 'days-off-list', scenario: 'sample', setUp: page => clickButton(page, OPEN_DAYS_OFF) },
];
