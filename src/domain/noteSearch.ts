import type { EventsByMonth } from './events';
import { getMonthEvents, listEventMonths } from './events';
import { memoizeByIdentity } from './memoize';
import type { PracticeEvent } from './schemas';

/** Latin, Greek and Cyrillic accents, then Hebrew and Arabic vowel points. */
const ACCENT_PATTERN = /[\u0300-\u036f\u05b0-\u05bd\u064b-\u0655]/g;

/** Characters that NFD does not decompose. iOS types curly quotes in place of straight ones. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes case and accents. Letters of other scripts are kept. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(ACCENT_PATTERN, '')
    .toLowerCase()
    .replace(REPLACEMENT_PATTERN, character => REPLACEMENTS[character] ?? character);
}

export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** The normalised notes of one month, newest first. Cached by the identity of the array. */
export const indexNotes = memoizeByIdentity((events: PracticeEvent[]) =>
  events
    .filter(event => event.note)
    .map(event => ({ event, text: normalizeSearchText(event.note ?? '') }))
    .reverse(),
);

/** The event array of each month, newest month first. */
export const listMonthsNewestFirst = memoizeByIdentity((eventsByMonth: EventsByMonth) =>
  listEventMonths(eventsByMonth)
    .map(month => getMonthEvents(eventsByMonth, month))
    .reverse(),
);

/** The events in `months` whose note contains every term, newest first. None without terms. */
export function searchNotes(months: PracticeEvent[][], terms: string[]): PracticeEvent[] {
  if (terms.length === 0) {
    return [];
  }
  const matches: PracticeEvent[] = [];
  for (const events of months) {
    let notes = indexNotes(events);
    for (const term of terms) {
      notes = notes.filter(note => note.text.includes(term));
    }
    notes.forEach(note => matches.push(note.event));
  }
  return matches;
}

/** Bounds the time for which one batch of indexing blocks the JS thread. */
export const INDEX_BATCH_EVENT_COUNT = 1000;

/** The exclusive end of the batch of `months` that starts at `startIndex`. */
export function findBatchEndIndex(months: PracticeEvent[][], startIndex: number): number {
  let endIndex = startIndex;
  let eventCount = 0;
  while (endIndex < months.length && eventCount < INDEX_BATCH_EVENT_COUNT) {
    eventCount += months[endIndex]?.length ?? 0;
    endIndex += 1;
  }
  return endIndex;
}
