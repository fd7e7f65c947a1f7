import { createRandom } from '../../dev/scenarios/createRandom';
import type { AppData } from '../../src/domain/appData';
import type { LocalDate } from '../../src/domain/dates';
import { addDays, listDates } from '../../src/domain/dates';
import { listAllEvents } from '../../src/domain/events';
import { planNotifications } from '../../src/domain/notifications/planNotifications';
import { isPlannedOn } from '../../src/domain/plannedDays';
import { createRepository } from '../../src/storage/createRepository';
import type { TestPhone } from '../createTestPhone';
import { createTestPhone } from '../createTestPhone';
import type { UserStep } from './createRandomUser';
import { createRandomUser } from './createRandomUser';

const SEED_COUNT = Number(process.env.SEED_COUNT ?? 10);
const STEP_COUNT = 80;
/** Nine days before Berlin's DST change, which most sequences cross. */
const START_TIME = '2027-03-19 08:00';
const TIMEOUT_PER_SEED_MS = 6000;

jest.setTimeout(SEED_COUNT * TIMEOUT_PER_SEED_MS);

interface StepResult {
  phone: TestPhone;
  step: UserStep;
  dataBefore: AppData;
  expectedEventIds: Set<string>;
}

async function checkAfterEachStep(checkInvariant: (result: StepResult) => void | Promise<void>) {
  for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
    const phone = await createTestPhone({ localTime: START_TIME });
    const { expectedEventIds, pickStep } = createRandomUser(phone, createRandom(seed));
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      const step = pickStep();
      const dataBefore = phone.getState().data;
      await step.run();
      await phone.advanceClock(0);
      try {
        await checkInvariant({ phone, step, dataBefore, expectedEventIds });
      } catch (error) {
        throw new Error(`seed ${seed}, step ${stepIndex} (${step.name}): ${String(error)}`);
      }
    }
    phone.kill();
  }
}

function listPastPlannedTaskIds({ tasks, skipPeriods }: AppData, today: LocalDate): string[][] {
  return listDates(addDays(today, -14), addDays(today, -1)).map(date =>
    tasks.filter(task => isPlannedOn(task, skipPeriods, date)).map(task => task.id),
  );
}

test('no saved event is lost or doubled', () =>
  checkAfterEachStep(({ phone, expectedEventIds }) => {
    const eventIds = listAllEvents(phone.getState().data.eventsByMonth).map(event => event.id);

    expect(eventIds.sort()).toEqual([...expectedEventIds].sort());
  }));

test('the storage always holds the state', () =>
  checkAfterEachStep(async ({ phone }) => {
    expect(await createRepository(phone.services.storage).load()).toEqual(phone.getState().data);
  }));

test('a timer is never replaced by another', () =>
  checkAfterEachStep(({ phone, dataBefore }) => {
    const sessionIds = [dataBefore.session?.id, phone.getState().data.session?.id].filter(Boolean);

    expect(new Set(sessionIds).size).toBeLessThanOrEqual(1);
  }));

test('the pending notifications equal the plan', () =>
  checkAfterEachStep(async ({ phone }) => {
    const { notifier } = phone.services;
    const { data, is24Hour, isForeground, readNow } = phone.getState();
    const access = await notifier.getPermission();
    const plan = planNotifications({
      data,
      now: readNow(),
      is24Hour,
      isForeground,
      access,
      profile: notifier.profile,
    });

    const pendingTimes = notifier
      .listPending()
      .map(({ trigger }) => [trigger.id, trigger.fireAtMs]);
    expect(Object.fromEntries(pendingTimes)).toEqual(
      Object.fromEntries(plan.triggers.map(({ id, fireAtMs }) => [id, fireAtMs])),
    );
  }));

test('a plan edit leaves past days unchanged', () =>
  checkAfterEachStep(({ phone, step, dataBefore }) => {
    if (step.isPlanEdit) {
      const { data, today } = phone.getState();

      expect(listPastPlannedTaskIds(data, today)).toEqual(
        listPastPlannedTaskIds(dataBefore, today),
      );
    }
  }));
