/** Builds the files that the import tests and the preview's screenshots pick. */
import { strToU8, zipSync } from 'fflate';

import { createNow } from '../../src/domain/timeZones';
import type { ExportFile } from '../../src/domain/transfer/exportFile';
import { createExportFile } from '../../src/domain/transfer/exportFile';
import type { AppDataOverrides } from '../builders';
import { buildAppData, TODAY } from '../builders';

export const NOW = createNow(Date.parse(`${TODAY}T09:00:00Z`), 'Europe/Berlin');

export const LOOP_HABITS_HEADER =
  'Position,Name,Type,Question,Description,FrequencyNumerator,FrequencyDenominator,Color,Unit,Target Type,Target Value,Archived?';
export const TIME_TRACKER_HEADER =
  'activity name,time started,time ended,comment,categories,record tags,duration,duration minutes';

export function buildExportFile(data: AppDataOverrides): ExportFile {
  return createExportFile(buildAppData(data), NOW);
}

export function buildZip(textsByPath: Record<string, string>): Uint8Array {
  const entries = Object.entries(textsByPath).map(([path, text]) => [path, strToU8(text)] as const);
  return zipSync(Object.fromEntries(entries), { mtime: NOW.nowMs });
}

export interface LoopHabitOptions {
  name: string;
  /** Times and days, as Habits.csv has them. */
  frequency?: string;
  unit?: string;
  isArchived?: boolean;
  /** `date,value,note`. */
  rows: string[];
}

/** A zip in the layout of Loop 2.3.1. */
export function buildLoopZip(habits: LoopHabitOptions[]): Uint8Array {
  const habitRows = [LOOP_HABITS_HEADER];
  const files: Record<string, string> = { 'Scores.csv': 'Date\n', 'Checkmarks.csv': 'Date\n' };
  habits.forEach(({ name, frequency = '1,1', unit = '', isArchived = false, rows }, index) => {
    const position = String(index + 1).padStart(3, '0');
    const type = unit ? 'NUMERICAL' : 'YES_NO';
    habitRows.push(`${position},${name},${type},,,${frequency},#1976D2,${unit},,,${isArchived}`);
    const directory = `${position} ${name.replace(/[^\w ]/g, '')}`.trim();
    files[`${directory}/Checkmarks.csv`] = ['Date,Value,Notes', ...rows, ''].join('\n');
  });
  return buildZip({ 'Habits.csv': [...habitRows, ''].join('\n'), ...files });
}

export function buildSampleLoopZip(): Uint8Array {
  return buildLoopZip([
    {
      name: 'Meditate',
      rows: [
        '2027-01-10,YES_MANUAL,Calm',
        '2027-01-09,SKIP,',
        '2027-01-08,YES_MANUAL,',
        '2027-01-07,NO,Ill',
      ],
    },
    {
      name: 'Push-ups',
      frequency: '3,7',
      unit: 'reps',
      rows: ['2027-01-06,25000,', '2026-12-30,20000,'],
    },
    { name: 'Чтение', unit: 'minutes', rows: ['2027-01-10,45000,Глава 3'] },
  ]);
}
