import type { Random } from '../../dev/scenarios/createRandom';
import { addDays, ALL_WEEKDAYS } from '../../src/domain/dates';
import { getDayEvents, listAllEvents } from '../../src/domain/events';
import { DEFAULT_TASK_FIELDS } from '../../src/domain/tasks';
import type { TestPhone } from '../createTestPhone';

const TIME_ZONES = [
  'Europe/Berlin',
  'America/New_York',
  'Pacific/Auckland',
  'Pacific/Honolulu',
  'Asia/Kolkata',
];
const TASK_IDS = ['guitar', 'tabata', 'spanish', 'run'];
const DETAILS = { durationSec: 600, repetitions: null, note: 'Edited' };

export interface UserStep {
  name: string;
  /** True for a step that edits the plan, which must leave past days unchanged. */
  isPlanEdit?: boolean;
  run: () => unknown;
}

/** Random steps on `phone`, with an independent record of the events that must exist. */
export function createRandomUser(phone: TestPhone, random: Random) {
  const { notifier, clock } = phone.services;
  const { getState } = phone;
  const expectedEventIds = new Set<string>();
  const getToday = () => getState().readNow().today;

  function withItem<Item>(items: Item[], run: (item: Item) => unknown): unknown {
    return items.length > 0 ? run(random.pickItem(items)) : undefined;
  }
  const withTaskId = (run: (taskId: string) => unknown) => () =>
    withItem(getState().data.tasks, task => run(task.id));
  const withScheduleId = (run: (scheduleId: string) => unknown) => () =>
    withItem(getState().data.schedules, schedule => run(schedule.id));

  function saveTask(): void {
    const taskId = random.pickItem(TASK_IDS);
    const weekdays = ALL_WEEKDAYS.filter(() => random.getFraction() < 0.6);
    const intervalFields = {
      mode: 'interval',
      workSec: 20,
      restSec: 10,
      prepareSec: random.pickItem([0, 10]),
      rounds: random.pickItem([3, 99]),
    } as const;
    getState().saveTask(taskId, getState().data.schedules[0]?.id ?? null, {
      ...DEFAULT_TASK_FIELDS,
      ...(random.getFraction() < 0.5 && intervalFields),
      name: taskId,
      color: 'teal',
      icon: 'target',
      weekdays: weekdays.length > 0 ? weekdays : ALL_WEEKDAYS,
      startTime: random.pickItem(['00:05', '02:30', '09:00', '18:00']),
      reminderOn: random.getFraction() < 0.8,
    });
  }

  function toggleTick(taskId: string): void {
    const date = addDays(getToday(), -random.getInteger(0, 2));
    const existingEvent = getDayEvents(getState().data.eventsByMonth, date).find(
      event => event.taskId === taskId,
    );
    const result = getState().toggleTick(taskId, date);
    if (result.outcome === 'ticked') {
      expectedEventIds.add(result.event.id);
    } else if (result.outcome === 'unticked' && existingEvent) {
      expectedEventIds.delete(existingEvent.id);
    }
  }

  function saveSessionTwice(): void {
    getState().stopTimer();
    const { session } = getState().data;
    if (session) {
      expectedEventIds.add(session.id);
    }
    getState().saveSession(DETAILS);
    getState().saveSession(DETAILS);
  }

  const editEvent = () =>
    withItem(listAllEvents(getState().data.eventsByMonth), event =>
      getState().updateEvent(event, DETAILS),
    );

  const deleteEvent = () =>
    withItem(listAllEvents(getState().data.eventsByMonth), event => {
      getState().deleteEvent(event);
      if (random.getFraction() < 0.5) {
        getState().toast?.action?.onPress();
      } else {
        expectedEventIds.delete(event.id);
      }
    });

  function addSkipPeriod(taskId: string): void {
    const fromDate = addDays(getToday(), random.getInteger(-2, 5));
    const toDate = addDays(fromDate, random.getInteger(0, 10));
    getState().addSkipPeriod({ taskId: random.pickItem([taskId, null]), fromDate, toDate });
  }

  async function pressNotificationAction(): Promise<void> {
    await withItem(notifier.listDisplayed(), ({ notification, actions }) =>
      withItem(actions, action => notifier.pressAction(notification.id, action)),
    );
  }

  /** Runs `runBackgroundStep` with the app in the background or not running, then opens the app again. */
  async function leaveApp(isKilled: boolean, runBackgroundStep: () => unknown): Promise<void> {
    await phone.setForeground(false);
    if (isKilled) {
      phone.kill();
    }
    await runBackgroundStep();
    await phone.setForeground(true);
    if (isKilled) {
      await phone.launch();
    }
  }

  const backgroundSteps: UserStep[] = [
    { name: 'wait seconds', run: () => phone.jumpClock(random.getInteger(1, 120)) },
    { name: 'wait days', run: () => phone.jumpClock(random.getInteger(3600, 3 * 86_400)) },
    {
      name: 'set the clock back',
      run: () => jest.setSystemTime(Date.now() - random.getInteger(1, 7200) * 1000),
    },
    {
      name: 'change zone',
      run: () => Object.assign(clock, { timeZone: random.pickItem(TIME_ZONES) }),
    },
    { name: 'press a notification action', run: pressNotificationAction },
  ];

  const steps: UserStep[] = [
    { name: 'save a task', isPlanEdit: true, run: saveTask },
    { name: 'save a task', isPlanEdit: true, run: saveTask },
    { name: 'archive', isPlanEdit: true, run: withTaskId(id => getState().archiveTask(id)) },
    { name: 'restore', isPlanEdit: true, run: withTaskId(id => getState().restoreTask(id)) },
    {
      name: 'delete a task',
      isPlanEdit: true,
      run: withTaskId(id => random.getFraction() < 0.3 && getState().deleteTask(id)),
    },
    {
      name: 'pause or resume a schedule',
      isPlanEdit: true,
      run: withScheduleId(id =>
        getState().updateSchedule(id, { active: random.getFraction() < 0.7 }),
      ),
    },
    { name: 'tick', run: withTaskId(toggleTick) },
    { name: 'edit an event', run: editEvent },
    { name: 'delete an event', run: deleteEvent },
    { name: 'skip', run: withTaskId(addSkipPeriod) },
    { name: 'start a timer', run: withTaskId(id => getState().startTimer(id)) },
    { name: 'start a timer', run: withTaskId(id => getState().startTimer(id)) },
    { name: 'pause', run: () => getState().pauseTimer() },
    { name: 'resume', run: () => getState().resumeTimer() },
    { name: 'skip a phase', run: () => getState().skipTimerPhase() },
    { name: 'mute', run: () => getState().toggleTimerMute() },
    { name: 'finish', run: saveSessionTwice },
    { name: 'stay in the app', run: () => phone.advanceClock(random.getInteger(1, 90)) },
    ...backgroundSteps.flatMap(({ name, run }) => [
      { name: `in the background, ${name}`, run: () => leaveApp(false, run) },
      { name: `after a kill, ${name}`, run: () => leaveApp(true, run) },
    ]),
  ];

  return { expectedEventIds, pickStep: () => random.pickItem(steps) };
}
