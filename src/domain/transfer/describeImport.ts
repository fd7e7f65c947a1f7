/** Sentences about an import, for the preview, the confirmation and the result. */
import { formatCount, formatDate, formatEntryCount } from '../format';
import type { HistoryCounts, ImportPreview } from './importPreview';
import type { ImportSource } from './parseImport';

const SOURCE_NAMES: Record<ImportSource, string | null> = {
  rondo: null,
  loop: 'Loop Habit Tracker',
  simpleTimeTracker: 'Simple Time Tracker',
};

/** "a", "a and b", "a, b and c". */
export function joinWithAnd(phrases: string[]): string {
  return [phrases.slice(0, -1).join(', '), ...phrases.slice(-1)].filter(Boolean).join(' and ');
}

/** "2 tasks and 96 entries". Leaves out each count of 0, and is empty if all are. */
export function describeCounts(counts: HistoryCounts): string {
  const { scheduleCount, taskCount, eventCount, skipCount, awardCount } = counts;
  const phrases = [
    scheduleCount > 0 && formatCount(scheduleCount, 'schedule'),
    taskCount > 0 && formatCount(taskCount, 'task'),
    eventCount > 0 && formatEntryCount(eventCount),
    skipCount > 0 && formatCount(skipCount, 'break'),
    awardCount > 0 && formatCount(awardCount, 'award'),
  ];
  return joinWithAnd(phrases.filter(phrase => phrase !== false));
}

/** "3 Mar 2026 – 14 Jan 2027", under the other app's name if the file is not Rondo's. */
export function describeOrigin({ source, dateRange }: ImportPreview): string {
  const dates = dateRange ? Array.from(new Set([dateRange.fromDate, dateRange.toDate])) : [];
  const datesText = dates.map(date => formatDate(date, 'short')).join(' – ') || 'No entries';
  return [SOURCE_NAMES[source], datesText].filter(Boolean).join('\n');
}

export function describeChoice({ addedCounts }: ImportPreview, ownCounts: HistoryCounts): string {
  if (describeCounts(ownCounts) === '') {
    return 'This phone has no history yet, so Merge and Replace do the same.';
  }
  const additionsText = describeCounts(addedCounts);
  const mergeText = additionsText
    ? `Merge adds ${additionsText}, and keeps everything on this phone.`
    : 'Merge adds nothing, as all of this is already on this phone.';
  return `${mergeText} Replace removes what is here first.`;
}

export function describeReplacement(ownCounts: HistoryCounts): string {
  const removalsText = describeCounts(ownCounts);
  return removalsText
    ? `This removes ${removalsText} from this phone, and cannot be undone. Your settings stay.`
    : 'This phone has no history yet, so nothing is removed. Your settings stay.';
}
