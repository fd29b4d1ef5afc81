import { isDeepStrictEqual } from 'node:util';

import { getCourseId, type Course } from '@campus/domain/courses/course';

import {
  CODE_HEADER,
  DEFAULT_HEADER,
  findColumns,
  type CatalogColumns,
} from './catalog-columns.ts';
import { CatalogImportError } from './catalog-import-error.ts';
import { isKnownLabel, parseSchedules } from './parse-schedules.ts';
import { readRows } from './read-rows.ts';

export type Catalog = {
  courses: Course[];
  /** Tokens of 実施学期 and 曜時限 that are neither a term, a weekly slot nor a known label. */
  unknownLabels: string[];
  /** Rows below the header that have text but no course code, such as category lines. */
  skippedRowNumbers: number[];
};

const CODE_PATTERN = /^[0-9A-Z]{7}$/;
// A spreadsheet that writes semicolon delimiters also writes decimal commas.
const CREDITS_PATTERN = /^\d{1,2}(\.\d+|,\d{1,2})?$/;
const UNKNOWN_CREDITS_PATTERN = /^[?—―-]?$/;
const MAX_TITLE_CELL_COUNT = 3;
const UNDECODED_CHARACTER_PATTERN = /[\0\uFFFD\p{Surrogate}]/u;

/** Parses a KdB export. Every fault of the file is thrown as a `CatalogImportError`. */
export async function parseCatalog(file: Buffer, academicYear: number): Promise<Catalog> {
  const rows = await readRows(file);
  const headerIndex = rows.findIndex((row) => row.includes(CODE_HEADER));
  const header = rows[headerIndex] ?? DEFAULT_HEADER;
  const columns = findColumns(header);
  const tableStartIndex = rows.findIndex((row) => countFilledCells(row) > MAX_TITLE_CELL_COUNT);
  const courseByCode = new Map<string, Course>();
  const skippedRowNumbers: number[] = [];

  for (const [index, row] of rows.entries()) {
    if (countColumns(row) === 0 || row[columns.code] === CODE_HEADER) continue;
    if (index < tableStartIndex || !isCourseRow(row, columns, index < headerIndex)) {
      if (index > headerIndex) skippedRowNumbers.push(index + 1);
      continue;
    }
    try {
      checkColumnCount(row, countColumns(header));
      addCourse(courseByCode, parseCourse(row, columns, academicYear));
    } catch (error) {
      if (!(error instanceof CatalogImportError)) throw error;
      throw new CatalogImportError(`Row ${index + 1}: ${error.message}`, { cause: error });
    }
  }

  const courses = [...courseByCode.values()];
  if (courses.length === 0) {
    throw new CatalogImportError(
      'The file has no course row. Expected a KdB export as CSV, or in the first sheet of an XLSX file.',
    );
  }
  return { courses, unknownLabels: listUnknownLabels(courses), skippedRowNumbers };
}

/** Preamble and category rows are not courses, unless they start with a valid code. */
function isCourseRow(row: string[], columns: CatalogColumns, isAboveHeader: boolean): boolean {
  const code = normalizeCode(row[columns.code] ?? '');
  if (CODE_PATTERN.test(code)) return true;
  return !isAboveHeader && code !== '' && countFilledCells(row) > 1;
}

function countFilledCells(row: string[]): number {
  return row.filter((cell) => cell !== '').length;
}

/** Ignores trailing empty cells, which spreadsheets add. */
function countColumns(row: string[]): number {
  return row.findLastIndex((cell) => cell !== '') + 1;
}

function checkColumnCount(row: string[], expectedCount: number): void {
  const columnCount =
    row.length < expectedCount ? row.length : Math.max(expectedCount, countColumns(row));
  if (columnCount !== expectedCount) {
    throw new CatalogImportError(`expected ${expectedCount} columns, received ${columnCount}.`);
  }
}

function addCourse(courseByCode: Map<string, Course>, course: Course): void {
  const earlierCourse = courseByCode.get(course.code);
  if (earlierCourse && !isDeepStrictEqual(earlierCourse, course)) {
    throw new CatalogImportError(
      `科目番号 ${course.code} is in an earlier row with different content.`,
    );
  }
  courseByCode.set(course.code, course);
}

function parseCourse(row: string[], columns: CatalogColumns, academicYear: number): Course {
  function getCell(column: keyof CatalogColumns): string {
    const cell = row[columns[column]] ?? '';
    if (UNDECODED_CHARACTER_PATTERN.test(cell)) {
      throw new CatalogImportError(
        `column ${columns[column] + 1} has a character that is not text.`,
      );
    }
    return cell;
  }

  const code = normalizeCode(getCell('code'));
  if (!CODE_PATTERN.test(code)) {
    throw new CatalogImportError(
      `expected 7 letters or digits in 科目番号, received "${code.slice(0, 40)}".`,
    );
  }
  if (getCell('title') === '') throw new CatalogImportError(`科目名 of ${code} is empty.`);

  return {
    id: getCourseId(academicYear, code),
    academicYear,
    code,
    title: getCell('title'),
    titleEn: getCell('titleEn') || null,
    instructor: getCell('instructor'),
    credits: parseCredits(getCell('credits')),
    room: null,
    remarks: getCell('remarks'),
    schedules: parseSchedules(getCell('terms'), getCell('slots')),
  };
}

function normalizeCode(cell: string): string {
  return cell.normalize('NFKC').toUpperCase();
}

function parseCredits(cell: string): number | null {
  const text = cell.normalize('NFKC');
  if (UNKNOWN_CREDITS_PATTERN.test(text)) return null;
  if (CREDITS_PATTERN.test(text)) return Number(text.replace(',', '.'));
  throw new CatalogImportError(
    `expected a number such as 1.5 in 単位数, received "${cell.slice(0, 40)}".`,
  );
}

function listUnknownLabels(courses: Course[]): string[] {
  const labels = courses.flatMap(({ schedules }) =>
    schedules.flatMap((schedule) => schedule.nonWeeklyLabels),
  );
  return [...new Set(labels)].filter((label) => !isKnownLabel(label));
}
