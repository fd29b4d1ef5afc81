import type { LmsItem } from '@campus/domain/lms/lms-item';
import type { LmsSuccess } from '@campus/domain/lms/lms-result';
import { toInstant, toLocalDate, type Instant } from '@campus/domain/time';
import { parseDocument } from 'htmlparser2';

import { findElements, getText, hasClass, type HtmlElement } from './html-query.ts';

export type AssignmentListResult =
  LmsSuccess | { kind: 'error'; reason: 'malformed_list' | 'unexpected_page' };

const MALFORMED_LIST = { kind: 'error', reason: 'malformed_list' } as const;
const DEADLINE_PATTERN = /^(\d{4}-\d{2}-\d{2}) (\d{2}:\d{2})$/;

/** Returns `listed` only if every row parsed, because an absent item is then marked done. */
export function parseAssignmentList(html: string): AssignmentListResult {
  const document = parseDocument(html, { withStartIndices: true });
  const rows = findElements(document, 'table', 'stdlist').flatMap((table) =>
    findElements(table, 'tr'),
  );
  const lastRow = rows.at(-1);
  if (lastRow && !isFollowedByTableEndTag(lastRow, html)) return MALFORMED_LIST;

  const dataRows = rows.filter((row) => !hasClass(row, 'title'));
  const isHeaderOnly = rows.length > 0 && dataRows.length === 0;
  if (!isHeaderOnly && !dataRows.some((row) => findLink(row, 'myassignments-title'))) {
    const isSignedIn = findElements(document, 'a').some((link) => link.attribs.href === 'logout');
    return isSignedIn ? { kind: 'list_not_found' } : { kind: 'error', reason: 'unexpected_page' };
  }

  const items = dataRows.map(parseRow);
  return items.every((item) => item !== null) ? { kind: 'listed', items } : MALFORMED_LIST;
}

// The parser closes open elements at the end of the input, which would hide a truncated page.
function isFollowedByTableEndTag(row: HtmlElement, html: string): boolean {
  return /<\/table\s*>/i.test(html.slice(row.startIndex ?? 0));
}

function parseRow(row: HtmlElement): LmsItem | null {
  const titleLink = findLink(row, 'myassignments-title');
  const courseLink = findLink(row, 'mycourse-title');
  const deadlineCell = findElements(row, 'td', 'td-period')[1];
  if (!titleLink || !courseLink || !deadlineCell) return null;

  const externalId = titleLink.attribs.href?.split(/[?#]/)[0]?.split('/').at(-1);
  const deadlineText = getText(deadlineCell);
  const dueAt = parseDeadline(deadlineText);
  if (!externalId || (dueAt === null && deadlineText !== '')) return null;

  return { externalId, courseTitle: getText(courseLink), title: getText(titleLink), dueAt };
}

function findLink(row: HtmlElement, containerClassName: string): HtmlElement | undefined {
  return findElements(row, 'div', containerClassName).flatMap((div) => findElements(div, 'a'))[0];
}

function parseDeadline(text: string): Instant | null {
  const [, date, time] = DEADLINE_PATTERN.exec(text) ?? [];
  if (date === undefined) return null;
  const dueAt = toInstant(date, time);
  // `Date.parse` accepts 30 February as a day in March.
  return Number.isNaN(dueAt) || toLocalDate(toInstant(date)) !== date ? null : dueAt;
}
