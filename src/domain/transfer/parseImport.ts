/** Recognises a picked file by its content, since names and MIME types are unreliable. */
import type { Now } from '../timeZones';
import { findCsvTable } from './csvTable';
import { EXPORT_CSV_COLUMNS } from './exportCsv';
import type { PracticeHistory } from './exportFile';
import type { ConvertedFile } from './historyBuilder';
import { ImportRefusal } from './ImportRefusal';
import { convertLoopZip, LOOP_HABIT_COLUMNS } from './loopHabitTracker';
import type { ProgressCallback } from './progress';
import { scaleProgress } from './progress';
import { convertTimeTrackerTable, TIME_TRACKER_COLUMNS } from './simpleTimeTracker';
import { decodeUtf8 } from './utf8';
import { validateExportFile } from './validateExportFile';

export type ImportSource = 'rondo' | 'loop' | 'simpleTimeTracker';

/** A file that passed validation, ready for the preview, Merge and Replace. */
export interface ParsedImport extends Omit<ConvertedFile, 'file'> {
  source: ImportSource;
  history: PracticeHistory;
}

const ZIP_SIGNATURE = 'PK\x03\x04';
const SQLITE_SIGNATURE = 'SQLite format 3';

function hasSignature(bytes: Uint8Array, signature: string): boolean {
  return String.fromCharCode(...bytes.subarray(0, signature.length)) === signature;
}

async function validateConversion(
  source: ImportSource,
  convertFile: (onProgress: ProgressCallback) => Promise<ConvertedFile>,
  now: Now,
  onProgress: ProgressCallback,
): Promise<ParsedImport> {
  const { file, ...details } = await convertFile(scaleProgress(onProgress, 0, 0.7));
  const history = await validateExportFile(file, now, scaleProgress(onProgress, 0.7, 1));
  return { ...details, source, history };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportRefusal('It starts like a Rondo backup, but is damaged or incomplete.');
  }
}

function describeUnknownText(text: string): string {
  if (text.trim() === '') {
    return 'It is empty.';
  }
  if (findCsvTable(text, EXPORT_CSV_COLUMNS)) {
    return 'It is Rondo’s spreadsheet export, which cannot be imported. Use the JSON backup instead.';
  }
  if (findCsvTable(text, LOOP_HABIT_COLUMNS)) {
    return 'It is only one part of a Loop export. Choose the whole zip file instead.';
  }
  return 'It is not a Rondo backup, a Loop zip, or a Simple Time Tracker CSV with the columns “activity name”, “time started” and “time ended”.';
}

/** Rejects with an `ImportRefusal` unless `text` is Rondo's JSON or Simple Time Tracker's CSV. */
export async function parseImportText(
  text: string,
  now: Now,
  onProgress: ProgressCallback,
): Promise<ParsedImport> {
  if (/^\s*\{/.test(text)) {
    const history = await validateExportFile(parseJson(text), now, onProgress);
    return { source: 'rondo', history, notices: {}, untimedTaskIds: [] };
  }
  const table = findCsvTable(text, TIME_TRACKER_COLUMNS);
  if (!table) {
    throw new ImportRefusal(describeUnknownText(text));
  }
  const convertFile = (onStep: ProgressCallback) => convertTimeTrackerTable(table, now, onStep);
  return validateConversion('simpleTimeTracker', convertFile, now, onProgress);
}

/** Rejects with an `ImportRefusal` unless `bytes` are one of the three supported formats. */
export async function parseImportBytes(
  bytes: Uint8Array,
  now: Now,
  onProgress: ProgressCallback,
): Promise<ParsedImport> {
  if (hasSignature(bytes, SQLITE_SIGNATURE)) {
    throw new ImportRefusal('It is a database backup. In Loop, use “Export as CSV” instead.');
  }
  if (hasSignature(bytes, ZIP_SIGNATURE)) {
    const convertFile = (onStep: ProgressCallback) => convertLoopZip(bytes, now, onStep);
    return validateConversion('loop', convertFile, now, onProgress);
  }
  const text = await decodeUtf8(bytes, scaleProgress(onProgress, 0, 0.25));
  return parseImportText(text, now, scaleProgress(onProgress, 0.25, 1));
}
