import type { LocalDate } from '../domain/dates';
import type { EventDetails } from '../domain/events';
import { findEvent, getDayEvents, insertEvents, removeEvent } from '../domain/events';
import type { ManualEventFields } from '../domain/manualEvents';
import { createManualEvent, getTickFields } from '../domain/manualEvents';
import type { PracticeEvent } from '../domain/schemas';
import { findById } from '../domain/tasks';
import { createUuid } from './createUuid';
import type { SliceContext } from './storeTypes';

/** `hasEntries`: the task has a timed event or several events that day, and nothing changed. */
export type TickResult =
  | { outcome: 'ticked'; event: PracticeEvent }
  | { outcome: 'unticked' | 'hasEntries'; date: LocalDate };

export interface EventSlice {
  /** Without `date`, the tick is for the current date, read from the clock. */
  toggleTick: (taskId: string, date?: LocalDate) => TickResult;
  /** A repeated call with one `eventId` adds one event. */
  addManualEvent: (eventId: string, taskId: string, fields: ManualEventFields) => PracticeEvent;
  updateEvent: (event: PracticeEvent, details: EventDetails) => void;
  deleteEvent: (event: PracticeEvent) => void;
}

export function createEventSlice({ get }: SliceContext): EventSlice {
  function getTask(taskId: string) {
    const task = findById(get().data.tasks, taskId);
    if (!task) {
      throw new Error(`no task has taskId "${taskId}"`);
    }
    return task;
  }

  function addEvent(event: PracticeEvent): PracticeEvent {
    const { eventsByMonth } = get().data;
    if (!findEvent(eventsByMonth, event.date, event.id)) {
      get().commit({ eventsByMonth: insertEvents(eventsByMonth, [event]) });
    }
    return event;
  }

  function deleteEventWithUndo(event: PracticeEvent, message: string): void {
    get().commit({ eventsByMonth: removeEvent(get().data.eventsByMonth, event) });
    get().showUndoToast(message, () => addEvent(event));
  }

  return {
    toggleTick(taskId, selectedDate) {
      const now = get().readNow();
      const date = selectedDate ?? now.today;
      const task = getTask(taskId);
      const [firstEvent, ...otherEvents] = getDayEvents(get().data.eventsByMonth, date).filter(
        event => event.taskId === taskId,
      );
      if (!firstEvent) {
        const event = get().addManualEvent(createUuid(), taskId, getTickFields(task, date, now));
        return { outcome: 'ticked', event };
      }
      if (firstEvent.source === 'manual' && otherEvents.length === 0) {
        deleteEventWithUndo(firstEvent, `${task.name} marked as not done`);
        return { outcome: 'unticked', date };
      }
      return { outcome: 'hasEntries', date };
    },

    addManualEvent(eventId, taskId, fields) {
      return addEvent(createManualEvent(eventId, getTask(taskId), fields));
    },

    updateEvent(event, details) {
      const otherEvents = removeEvent(get().data.eventsByMonth, event);
      get().commit({ eventsByMonth: insertEvents(otherEvents, [{ ...event, ...details }]) });
    },

    deleteEvent(event) {
      deleteEventWithUndo(event, 'Entry deleted');
    },
  };
}
