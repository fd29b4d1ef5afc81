import type { LmsItem } from '@campus/domain/lms/lms-item';
import { toLocalDate, toLocalTime } from '@campus/domain/time';

import { escapeHtml, renderPage } from './html.ts';

export type ListLayout = { language: 'ja' | 'en'; columnCount: 5 | 6 };

const HEADER_LABELS = {
  ja: ['タイプ', 'タイトル', 'コース', '受付開始日時', '受付終了日時', '受付期間'],
  en: ['Type', 'Title', 'Course', 'Start', 'End', 'Period'],
};
const START_TEXT = '2026-04-01 09:00';

export function renderSignedInPage(title: string, body: string): string {
  return renderPage(
    title,
    `<nav><a href="home_lang_en">English</a> <a href="logout">Logout</a></nav>
<form action="home_search" hidden><input type="password" name="autofill_guard"></form>
<h1>${escapeHtml(title)}</h1>
${body}`,
  );
}

export function renderListPage(items: LmsItem[], { language, columnCount }: ListLayout): string {
  const headerCells = HEADER_LABELS[language]
    .slice(0, columnCount)
    .map((label) => `<th>${label}</th>`);
  const rows = items.map(
    (item, index) =>
      `<tr class="row${index % 2}">${renderCells(item).slice(0, columnCount).join('\n')}</tr>`,
  );
  return renderSignedInPage(
    language === 'ja' ? '未提出の課題一覧' : 'Unsubmitted assignments',
    `<a href="home_library_query?chglistformat=list">List</a>
<table class="stdlist"><tr class="title">${headerCells.join('')}</tr>
${rows.join('\n')}
</table>`,
  );
}

function renderCells({ externalId, courseTitle, title, dueAt }: LmsItem): string[] {
  const [, courseNumber, type] = externalId.split('_');
  const deadlineText = dueAt === null ? '' : `${toLocalDate(dueAt)} ${toLocalTime(dueAt)}`;
  return [
    `<td><a href="course_${courseNumber}_${type}">${type}</a></td>`,
    `<td><div class="myassignments-title"><a href="${externalId}">${escapeHtml(title)}</a></div></td>`,
    `<td><div class="mycourse-title"><a href="course_${courseNumber}">${escapeHtml(courseTitle)}</a></div></td>`,
    `<td class="center td-period">${START_TEXT}</td>`,
    `<td class="center td-period">${deadlineText}</td>`,
    `<td class="center td-period-responsive">${START_TEXT} ～ ${deadlineText}</td>`,
  ];
}

export function renderLocalLoginPage(): string {
  return renderPage(
    'Login',
    `<form method="post" action="login">
<input name="userid"><input type="password" name="password"><input type="submit" name="login">
</form>`,
  );
}
