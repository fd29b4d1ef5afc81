import { MODULES, TERMS, type Term } from '@campus/domain/calendar/term';
import type { CourseSchedule, Slot } from '@campus/domain/courses/course';

import { CatalogImportError } from './catalog-import-error.ts';

const TERMS_BY_NAME: Record<string, readonly Term[]> = {
  通年: MODULES,
  春学期: ['spring_A', 'spring_B', 'spring_C'],
  秋学期: ['fall_A', 'fall_B', 'fall_C'],
  夏季休業中: ['summer_break'],
  春季休業中: ['spring_break'],
};
const TERM_TOKEN_PATTERN = /通年|[春秋]学期|[夏春]季休業中|[春秋][ABC]+/gi;

const DAY_NAMES = '月火水木金土日';
const WEEKLY_TOKEN_PATTERN =
  /^(?<days>[月火水木金土日](?:・[月火水木金土日])*)(?<periods>[1-8](?:-[1-8])?(?:,[1-8](?:-[1-8])?)*)$/;
// A comma before a digit continues a list of periods: 水4,5,木3 is 水4,5 and 木3.
const SLOT_SEPARATOR_PATTERN = /,(?!\d)|\s+/;
// Periods without a weekday (応談1,2) and weekdays without a period (火) are not slots either.
const KNOWN_LABEL_PATTERN = /^((集中|応談|随時|フルオンデマンド|NT)[1-8,-]*|[月火水木金土日・]+)$/;

/** Parses the 実施学期 and 曜時限 cells of one course. An unknown token becomes a label. */
export function parseSchedules(termCell: string, slotCell: string): CourseSchedule[] {
  const termLines = splitLines(termCell);
  const slotLines = splitLines(slotCell);
  if (termLines.length > 1 && slotLines.length > 1 && termLines.length !== slotLines.length) {
    throw new CatalogImportError(
      `cannot pair ${termLines.length} lines of 実施学期 with ${slotLines.length} lines of 曜時限.`,
    );
  }
  // A single line applies to every line of the other cell.
  return Array.from({ length: Math.max(termLines.length, slotLines.length) }, (_, index) =>
    parseSchedule(termLines[index] ?? termLines[0] ?? '', slotLines[index] ?? slotLines[0] ?? ''),
  );
}

export function isKnownLabel(label: string): boolean {
  return KNOWN_LABEL_PATTERN.test(label);
}

function splitLines(cell: string): string[] {
  return cell
    .normalize('NFKC')
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

function parseSchedule(termLine: string, slotLine: string): CourseSchedule {
  const namedTerms = (termLine.match(TERM_TOKEN_PATTERN) ?? []).flatMap(parseTermToken);
  const nonWeeklyLabels = termLine.replace(TERM_TOKEN_PATTERN, ' ').match(/\S+/g) ?? [];
  const schedule: CourseSchedule = {
    terms: TERMS.filter((term) => namedTerms.includes(term)),
    slots: [],
    nonWeeklyLabels: [...nonWeeklyLabels],
  };
  for (const token of new Set(slotLine.split(SLOT_SEPARATOR_PATTERN))) {
    const slots = parseWeeklyToken(token);
    if (slots) schedule.slots.push(...slots);
    else if (token !== '') schedule.nonWeeklyLabels.push(token);
  }
  return schedule;
}

function parseTermToken(token: string): readonly Term[] {
  const semester = token.startsWith('春') ? 'spring_' : 'fall_';
  return (
    TERMS_BY_NAME[token] ??
    MODULES.filter(
      (term) => term.startsWith(semester) && token.toUpperCase().includes(term.slice(-1)),
    )
  );
}

function parseWeeklyToken(token: string): Slot[] | null {
  const { days, periods } = WEEKLY_TOKEN_PATTERN.exec(token)?.groups ?? {};
  if (!days || !periods) return null;
  const periodRanges = periods.split(',').map(expandPeriodRange);
  if (periodRanges.some((range) => range.length === 0)) return null;

  const uniquePeriods = [...new Set(periodRanges.flat())];
  return [...new Set(days.split('・'))].flatMap((dayName) =>
    uniquePeriods.map((period) => ({ day: DAY_NAMES.indexOf(dayName) + 1, period })),
  );
}

/** Returns no period for a descending range. */
function expandPeriodRange(range: string): number[] {
  const firstPeriod = Number(range.at(0));
  const lastPeriod = Number(range.at(-1));
  return Array.from({ length: lastPeriod - firstPeriod + 1 }, (_, index) => firstPeriod + index);
}
