import { listAllEvents } from '../src/domain/events';
import type { PracticeEvent } from '../src/domain/schemas';
import type { TestPhone } from './createTestPhone';

/** The events in the store of a test phone or a rendered app, ascending. */
export function listSavedEvents(phone: Pick<TestPhone, 'getState'>): PracticeEvent[] {
  return listAllEvents(phone.getState().data.eventsByMonth);
}
