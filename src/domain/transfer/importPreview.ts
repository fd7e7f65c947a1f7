import type { LocalDate } from '../dates';
import { countEvents, getEventDateRange } from '../events';
import type { Task } from '../schemas';
import { listAdditions } from './applyImport';
import type { PracticeHistory } from './exportFile';
import type { NoticeCounts } from './importNotices';
import type { ImportSource, ParsedImport } from './parseImport';

/** Deleted tasks are not counted, because no list shows them. */
export interface HistoryCounts {
  scheduleCount: number;
  taskCount: number;
  eventCount: number;
  skipCount: number;
  awardCount: number;
}

export interface ImportPreview {
  source: ImportSource;
  /** Null when the file has no events. */
  dateRange: { fromDate: LocalDate; toDate: LocalDate } | null;
  fileCounts: HistoryCounts;
  /** What Merge would add. */
  addedCounts: HistoryCounts;
  notices: NoticeCounts;
  needsMinutesPerTick: boolean;
}

function countVisibleTasks(tasks: Task[]): number {
  return tasks.filter(task => task.deletedAt === null).length;
}

export function countHistory(history: PracticeHistory): HistoryCounts {
  return {
    scheduleCount: history.schedules.length,
    taskCount: countVisibleTasks(history.tasks),
    eventCount: countEvents(history.eventsByMonth),
    skipCount: history.skipPeriods.length,
    awardCount: history.awards.length,
  };
}

export function createImportPreview(current: PracticeHistory, parsed: ParsedImport): ImportPreview {
  const { events, ...additions } = listAdditions(current, parsed.history);
  return {
    source: parsed.source,
    dateRange: getEventDateRange(parsed.history.eventsByMonth),
    fileCounts: countHistory(parsed.history),
    addedCounts: {
      ...countHistory({ ...additions, eventsByMonth: {} }),
      eventCount: events.length,
    },
    notices: parsed.notices,
    needsMinutesPerTick: parsed.untimedTaskIds.length > 0,
  };
}
