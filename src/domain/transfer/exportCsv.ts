import Papa from 'papaparse';

import type { PracticeEvent } from '../schemas';
import { toLocalTime } from '../timeZones';
import type { TextWriter } from './exportFile';
import type { ProgressCallback } from './progress';
import { forEachBatch } from './progress';

export const EXPORT_CSV_COLUMNS = [
  'Date',
  'Start time',
  'Task',
  'Duration (seconds)',
  'Repetitions',
  'Note',
];

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** A cell that matches gets a leading apostrophe, so that spreadsheets do not evaluate it. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

function formatRows(rows: unknown[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

export async function writeExportCsv(
  events: PracticeEvent[],
  timeZone: string,
  writeText: TextWriter,
  onProgress: ProgressCallback,
): Promise<void> {
  await writeText(BYTE_ORDER_MARK + formatRows([EXPORT_CSV_COLUMNS]));
  await forEachBatch(events, onProgress, batch => {
    const rows = batch.map(event => [
      event.date,
      toLocalTime(Date.parse(event.startedAt), timeZone),
      event.taskName,
      event.durationSec,
      event.repetitions,
      event.note,
    ]);
    return writeText(formatRows(rows));
  });
}
