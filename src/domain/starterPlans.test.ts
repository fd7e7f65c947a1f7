import { taskSchema } from './schemas';
import { listStarterTaskFields, STARTER_PLANS } from './starterPlans';
import { createTask } from './tasks';

describe.each(STARTER_PLANS)('starter plan $id', plan => {
  const taskFields = listStarterTaskFields(plan, { sound: false, vibrate: true });

  test('has only tasks that satisfy the storage schema', () => {
    const tasks = taskFields.map(fields => createTask('task', 'schedule', fields, 0));
    expect(taskSchema.array().min(1).safeParse(tasks).error).toBeUndefined();
  });

  test('has no reminder on', () => {
    expect(taskFields.filter(fields => fields.reminderOn)).toEqual([]);
  });

  test('ends each interval task on a full cycle of its round names', () => {
    const unevenTasks = taskFields.filter(
      ({ rounds, roundNames }) => rounds !== null && rounds % roundNames.length !== 0,
    );
    expect(unevenTasks).toEqual([]);
  });

  test('takes the sound setting from the defaults', () => {
    expect(taskFields.filter(fields => fields.sound)).toEqual([]);
  });
});
