import { CsvError, parse } from 'csv-parse/sync';

import { parseGtfsDate, parseGtfsTime } from '@campus/domain/bus/gtfs-values';
import type { LocalDate } from '@campus/domain/time';

import { findExceededCsvLimit } from '../../csv-limits.ts';
import { GtfsError } from './gtfs-error.ts';

export const TABLE_NAMES = [
  'agency',
  'calendar',
  'calendar_dates',
  'feed_info',
  'frequencies',
  'routes',
  'stop_times',
  'stops',
  'translations',
  'trips',
] as const;

export type TableName = (typeof TABLE_NAMES)[number];
/** The CSV text of each table. */
export type GtfsFiles = Partial<Record<TableName, string>>;

type TableHeader = { tableName: TableName; columnIndexes: Map<string, number> };

/** Each `get` method throws `GtfsError` for a blank or malformed value. */
export class GtfsRow {
  readonly #header: TableHeader;
  readonly #cells: string[];
  readonly #rowNumber: number;

  constructor(header: TableHeader, cells: string[], rowNumber: number) {
    this.#header = header;
    this.#cells = cells;
    this.#rowNumber = rowNumber;
  }

  createError(cause: string): GtfsError {
    return new GtfsError(`${this.#header.tableName}.txt, row ${this.#rowNumber}: ${cause}`);
  }

  /** Returns null for a blank value or an absent column. */
  findText(column: string): string | null {
    return this.#cells[this.#header.columnIndexes.get(column) ?? -1]?.trim() || null;
  }

  getText(column: string): string {
    const text = this.findText(column);
    if (text === null) throw this.createError(`${column} is required.`);
    return text;
  }

  getNumber(column: string): number {
    return this.#getValue(column, 'a number', (text) =>
      Number.isFinite(Number(text)) ? Number(text) : null,
    );
  }

  getInteger(column: string): number {
    return this.#getValue(column, 'a non-negative integer', (text) =>
      /^\d{1,9}$/.test(text) ? Number(text) : null,
    );
  }

  getDate(column: string): LocalDate {
    return this.#getValue(column, 'a date as YYYYMMDD', parseGtfsDate);
  }

  getTimeSec(column: string): number {
    return this.#getValue(column, 'a time as H:MM:SS', parseGtfsTime);
  }

  /** Returns the value of `column`, which must be one of `definedIds`. */
  getReference(column: string, definedIds: { has: (id: string) => boolean }): string {
    const id = this.getText(column);
    if (!definedIds.has(id)) throw this.createError(`${column} "${id}" is not defined.`);
    return id;
  }

  #getValue<Value>(column: string, format: string, parseText: (text: string) => Value | null) {
    const text = this.getText(column);
    const value = parseText(text);
    if (value === null) throw this.createError(`${column} must be ${format}, received "${text}".`);
    return value;
  }
}

function parseCsv(tableName: TableName, text: string): string[][] {
  const exceededLimit = findExceededCsvLimit(text, ',');
  if (exceededLimit) throw new GtfsError(`${tableName}.txt has over ${exceededLimit}.`);
  try {
    return parse(text, {
      bom: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new GtfsError(`${tableName}.txt is not valid CSV: ${error.message}`, { cause: error });
  }
}

/** Returns no rows for an absent table. The header is row 1. */
export function readOptionalTable(files: GtfsFiles, tableName: TableName): GtfsRow[] {
  const [columns = [], ...records] = parseCsv(tableName, files[tableName] ?? '');
  const columnIndexes = new Map(columns.map((column, index) => [column.trim(), index]));
  const header = { tableName, columnIndexes };
  return records.flatMap((cells, index) =>
    cells.some((cell) => cell.trim() !== '') ? new GtfsRow(header, cells, index + 2) : [],
  );
}

export function readTable(files: GtfsFiles, tableName: TableName): [GtfsRow, ...GtfsRow[]] {
  const [firstRow, ...otherRows] = readOptionalTable(files, tableName);
  if (firstRow === undefined) throw new GtfsError(`${tableName}.txt is missing or has no rows.`);
  return [firstRow, ...otherRows];
}

export function indexRows(rows: GtfsRow[], idColumn: string): Map<string, GtfsRow> {
  const rowsById = new Map<string, GtfsRow>();
  for (const row of rows) {
    const id = row.getText(idColumn);
    if (rowsById.has(id)) throw row.createError(`${idColumn} "${id}" is defined twice.`);
    rowsById.set(id, row);
  }
  return rowsById;
}
