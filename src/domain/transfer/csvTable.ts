/** Reads CSV as people save it: any common separator, line ending and header case. */
import Papa from 'papaparse';

import { formatInteger } from '../format';
import { ImportRefusal } from './ImportRefusal';
import type { ProgressCallback } from './progress';

const CHARACTERS_PER_CHUNK = 128 * 1024;
/** A header is looked for this far into the text, which allows for title rows above it. */
const HEADER_SEARCH_LENGTH = 8192;
const DELIMITERS = [',', ';', '\t', '|'];

export interface CsvTable {
  /** Names the table in messages, when the import consists of several. */
  fileName?: string;
  /** The text below the header, with `\n` line endings. */
  body: string;
  delimiter: string;
  /** Normalised by `toColumnName`. */
  columns: string[];
  /** The row number, as a spreadsheet shows it, of the first line of `body`. */
  firstRowNumber: number;
}

export interface CsvRow {
  /** The trimmed cell, or '' if the table or the row lacks `column`. */
  getCell(column: string): string;
  /** Refuses the file. `fault` completes a sentence that starts with the row's number. */
  refuse(fault: string): never;
}

function toColumnName(headerCell: string): string {
  return headerCell
    .toLowerCase()
    .replace(/[\s_-]+/g, ' ')
    .trim();
}

function normalizeLineEndings(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/** The table below the first line that has all of `requiredColumns`, or null if no line does. */
export function findCsvTable(text: string, requiredColumns: string[]): CsvTable | null {
  const normalizedText = normalizeLineEndings(text);
  const lines = normalizedText.slice(0, HEADER_SEARCH_LENGTH).split('\n');
  const expectedColumns = requiredColumns.map(toColumnName);
  let bodyOffset = 0;
  for (const [lineIndex, line] of lines.entries()) {
    bodyOffset += line.length + 1;
    for (const delimiter of DELIMITERS) {
      const [cells = []] = Papa.parse<string[]>(line, { delimiter }).data;
      const columns = cells.map(toColumnName);
      if (expectedColumns.every(column => columns.includes(column))) {
        const body = normalizedText.slice(bodyOffset);
        return { body, delimiter, columns, firstRowNumber: lineIndex + 2 };
      }
    }
  }
  return null;
}

export function createHeaderlessTable(text: string, columns: string[]): CsvTable {
  return { body: normalizeLineEndings(text), delimiter: ',', columns, firstRowNumber: 1 };
}

function createRow(table: CsvTable, cells: string[], rowIndex: number): CsvRow {
  return {
    getCell: column => cells[table.columns.indexOf(column)]?.trim() ?? '',
    refuse(fault) {
      const fileText = table.fileName ? ` of ${table.fileName}` : '';
      const rowNumber = formatInteger(table.firstRowNumber + rowIndex);
      throw new ImportRefusal(`Row ${rowNumber}${fileText} ${fault}`);
    },
  };
}

function hasContent(cell: string): boolean {
  return cell.trim() !== '';
}

/** Calls `visitRow` for each row that is not blank. */
export function forEachCsvRow(
  table: CsvTable,
  onProgress: ProgressCallback,
  visitRow: (row: CsvRow) => void,
): Promise<void> {
  let parsedRowCount = 0;

  async function visitChunk({ data, errors, meta }: Papa.ParseResult<string[]>): Promise<void> {
    const malformedIndexes = new Set(errors.map(error => error.row));
    data.forEach((cells, index) => {
      if (!cells.some(hasContent)) {
        return;
      }
      const row = createRow(table, cells, parsedRowCount + index);
      if (malformedIndexes.has(index)) {
        row.refuse('has a quotation mark that is not closed properly.');
      }
      if (cells.slice(table.columns.length).some(hasContent)) {
        row.refuse('has more cells than there are columns.');
      }
      visitRow(row);
    });
    parsedRowCount += data.length;
    await onProgress(meta.cursor / table.body.length);
  }

  if (table.body === '') {
    return Promise.resolve();
  }
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(table.body, {
      delimiter: table.delimiter,
      newline: '\n',
      chunkSize: CHARACTERS_PER_CHUNK,
      chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        visitChunk(result).then(() => parser.resume(), reject);
      },
      complete: () => resolve(),
    });
  });
}
