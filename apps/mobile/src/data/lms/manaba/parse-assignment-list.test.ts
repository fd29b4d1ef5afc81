import { parseAssignmentList } from './parse-assignment-list';

const MALFORMED_LIST = { kind: 'error', reason: 'malformed_list' };
const LOGOUT_LINK = '<a href="logout">Logout</a>';

function buildRow({
  href = 'course_1_report_2',
  title = 'Report',
  deadline = '2027-01-26 23:55',
  extraCells = '',
} = {}): string {
  return `<tr class="row0"><td><a href="course_1_report">Type</a></td>
    <td><div class="myassignments-title"><a href="${href}">${title}</a></div></td>
    <td><div class="mycourse-title"><a href="course_1">情報理論</a></div></td>
    <td class="center td-period">2027-01-01 09:00</td>
    <td class="center td-period">${deadline}</td>${extraCells}</tr>`;
}

function buildPage(...rows: string[]): string {
  const table = `<table class="stdlist"><tr class="title"><th>Type</th></tr>${rows.join('')}</table>`;
  return `<html><body>${LOGOUT_LINK}${table}</body></html>`;
}

it('reads a row, with its deadline in Japan time', () => {
  expect(parseAssignmentList(buildPage(buildRow()))).toEqual({
    kind: 'listed',
    items: [
      {
        externalId: 'course_1_report_2',
        courseTitle: '情報理論',
        title: 'Report',
        dueAt: Date.UTC(2027, 0, 26, 14, 55),
      },
    ],
  });
});

it.each([
  ['an empty deadline as null', { deadline: '&nbsp;' }, { dueAt: null }],
  ['entities in a title', { title: 'Q&amp;A &lt;b&gt; &#x2460;' }, { title: 'Q&A <b> ①' }],
  ['a title on several lines', { title: '\n 第1回　課題\n  A ' }, { title: '第1回　課題 A' }],
  ['an unknown type', { href: 'course_1_portfolio_9' }, { externalId: 'course_1_portfolio_9' }],
  ['an absolute link', { href: '/ct/course_1_drill_3?x=a/b' }, { externalId: 'course_1_drill_3' }],
  [
    'the deadline, not an added column',
    { extraCells: '<td class="td-period-responsive">2027-03-03 03:03</td>' },
    { dueAt: Date.UTC(2027, 0, 26, 14, 55) },
  ],
])('reads %s', (_description, row, expectedItem) => {
  expect(parseAssignmentList(buildPage(buildRow(row)))).toMatchObject({ items: [expectedItem] });
});

it('reads a header-only table as an empty list', () => {
  expect(parseAssignmentList(buildPage())).toEqual({ kind: 'listed', items: [] });
});

it('reports a signed-in page without the table as list_not_found', () => {
  expect(parseAssignmentList(LOGOUT_LINK)).toEqual({ kind: 'list_not_found' });
});

it('reports a table of unknown rows as list_not_found', () => {
  expect(parseAssignmentList(buildPage('<tr><td>Moved</td></tr>'))).toEqual({
    kind: 'list_not_found',
  });
});

it('reports a page with neither table nor logout link as unexpected', () => {
  expect(parseAssignmentList('<h1>Wi-Fi login</h1>')).toEqual({
    kind: 'error',
    reason: 'unexpected_page',
  });
});

it.each([
  ['a deadline in another format', buildRow({ deadline: '1月26日' })],
  ['a date that does not exist', buildRow({ deadline: '2027-02-30 10:00' })],
  ['a time that does not exist', buildRow({ deadline: '2027-02-03 25:00' })],
  ['an empty link', buildRow({ href: '' })],
  ['no deadline cell', buildRow().replace('td-period', 'other')],
  ['unknown markup', '<tr class="row1"><td>Report</td></tr>'],
])('rejects the whole list when one row has %s', (_description, row) => {
  expect(parseAssignmentList(buildPage(buildRow(), row))).toEqual(MALFORMED_LIST);
});

it('returns no list for a page truncated at any index before the end of the table', () => {
  const html = buildPage(buildRow(), buildRow({ href: 'course_1_query_3' }));
  const lengths = Array.from({ length: html.indexOf('</table>') + 8 }, (_, length) => length);
  expect(
    lengths.filter((length) => parseAssignmentList(html.slice(0, length)).kind === 'listed'),
  ).toEqual([]);
});

it('reads a title inside 20,000 nested elements', () => {
  const row = buildRow({ title: `${'<b>'.repeat(20_000)}Report` });
  expect(parseAssignmentList(buildPage(row))).toMatchObject({ items: [{ title: 'Report' }] });
});
