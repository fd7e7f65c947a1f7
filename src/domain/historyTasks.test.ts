import { buildAppData, buildEvent, buildTask } from '../../test/builders';
import { findHistoryTask, listHistoryTasks } from './historyTasks';

const DELETION = { archived: true, deletedAt: '2027-01-11T09:00:00.000Z' };

describe('listHistoryTasks', () => {
  test('a deleted task is listed under the name stored on its events', () => {
    const tasks = [buildTask({ id: 'guitar', name: 'Renamed', ...DELETION })];

    expect(listHistoryTasks(buildAppData({ tasks, events: [buildEvent()] }))).toMatchObject([
      { id: 'guitar', name: 'Guitar', isDeleted: true },
    ]);
  });

  test('a renamed task is listed under its current name', () => {
    const tasks = [buildTask({ id: 'guitar', name: 'Renamed' })];

    expect(listHistoryTasks(buildAppData({ tasks, events: [buildEvent()] }))).toMatchObject([
      { name: 'Renamed', isDeleted: false },
    ]);
  });

  test('a deleted task without events is not listed', () => {
    expect(listHistoryTasks(buildAppData({ tasks: [buildTask(DELETION)] }))).toEqual([]);
  });
});

test.each([
  ['has no record', 'run'],
  ['is deleted', 'guitar'],
])('findHistoryTask returns null for a task without events that %s', (_, taskId) => {
  expect(findHistoryTask(buildAppData({ tasks: [buildTask(DELETION)] }), taskId)).toBeNull();
});
