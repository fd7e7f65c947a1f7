import type { AppData } from '../appData';
import { listAwardStatuses } from '../awards';
import type { LocalDate } from '../dates';
import { toTimestamp } from '../dates';
import { listAllEvents } from '../events';
import type { PracticeEvent, Schedule, SkipPeriod, Task } from '../schemas';
import type { Now } from '../timeZones';
import type { ProgressCallback } from './progress';
import { forEachBatch } from './progress';

export const EXPORT_FORMAT_VERSION = 1;

/** The part of `AppData` that moves between devices. */
export type PracticeHistory = Omit<AppData, 'session' | 'settings'>;

export interface ExportedAward {
  code: string;
  earnedAt: string | null;
  progress: number;
}

export interface ExportFile {
  formatVersion: typeof EXPORT_FORMAT_VERSION;
  exportedAt: string;
  schedules: Schedule[];
  tasks: Task[];
  skipPeriods: SkipPeriod[];
  awards: ExportedAward[];
  events: PracticeEvent[];
}

/** Appends `text` to the file that is being written. */
export type TextWriter = (text: string) => Promise<void>;

/** The earned awards in their stored order, which an import keeps, then the locked ones. */
function listExportedAwards(history: PracticeHistory, today: LocalDate): ExportedAward[] {
  const awards = listAwardStatuses(history, today).map(({ code, earnedAt, progress }) => ({
    code,
    earnedAt,
    progress,
  }));
  return [
    ...history.awards.flatMap(earned => awards.filter(({ code }) => code === earned.code)),
    ...awards.filter(({ earnedAt }) => earnedAt === null),
  ];
}

export function createExportFile(history: PracticeHistory, now: Now): ExportFile {
  return {
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: toTimestamp(now.nowMs),
    schedules: history.schedules,
    tasks: history.tasks,
    skipPeriods: history.skipPeriods,
    awards: listExportedAwards(history, now.today),
    events: listAllEvents(history.eventsByMonth),
  };
}

/** The written parts add up to `JSON.stringify(file)`. */
export async function writeExportJson(
  file: ExportFile,
  writeText: TextWriter,
  onProgress: ProgressCallback,
): Promise<void> {
  const { events, ...otherFields } = file;
  const openObjectJson = JSON.stringify(otherFields).slice(0, -1);
  await writeText(`${openObjectJson},"events":[`);
  await forEachBatch(events, onProgress, (batch, startIndex) => {
    const elementsJson = JSON.stringify(batch).slice(1, -1);
    return writeText(startIndex === 0 ? elementsJson : `,${elementsJson}`);
  });
  await writeText(']}');
}
