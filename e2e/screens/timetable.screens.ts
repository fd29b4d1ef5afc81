import type { ScreenStates } from '../screenshots/screen-state.ts';

const SATURDAY_AND_EVENING_CODES = [
  'YBD0113',
  'YBN0211',
  'YBQ0313',
  '0ADF101',
  '0ADK201',
  '0ADK301',
  '9100101',
];

export const states: ScreenStates = {
  typical: { route: '/', typicalWeek: true },
  'bus-advice': {
    route: '/',
    typicalWeek: true,
    now: '2027-01-27T08:05',
    settings: { homeStopName: '平砂学生宿舎前' },
  },
  empty: { route: '/' },
  full: {
    route: '/',
    typicalWeek: true,
    registrations: SATURDAY_AND_EVENING_CODES.map((code) => ({ code })),
  },
  'in-class': { route: '/', typicalWeek: true, now: '2027-01-26T14:20' },
  holiday: { route: '/', typicalWeek: true, now: '2027-02-11T09:00' },
  'substitute-day': { route: '/', typicalWeek: true, now: '2027-01-13T08:10' },
  vacation: { route: '/', typicalWeek: true, now: '2026-12-29T10:00' },
  'other-term': {
    route: '/',
    typicalWeek: true,
    settings: { termSelection: { academicYear: 2026, term: 'fall_A', selectedOn: '2027-01-26' } },
  },
  'other-year': {
    route: '/',
    settings: {
      termSelection: { academicYear: 2025, term: 'summer_break', selectedOn: '2027-01-26' },
    },
  },
  'other-week': {
    route: '/',
    typicalWeek: true,
    now: '2026-05-19T09:00',
    steps: async ({ tap }) => {
      await tap('その他の操作', 'More actions');
      await tap('次の週', 'Next week');
    },
  },
  'canceled-class': {
    route: '/',
    typicalWeek: true,
    registrations: [{ code: 'GB40601', attendance: { '2027-01-29': 'canceled' } }],
  },
  'provisional-year': { route: '/', typicalWeek: true, now: '2027-04-20T09:00' },
  overlap: {
    route: '/',
    typicalWeek: true,
    registrations: [{ code: 'FG20204' }],
    events: [
      {
        title: '中間試験',
        recurrence: { kind: 'once', date: '2027-01-28' },
        startTime: '12:15',
        endTime: '13:30',
      },
    ],
  },
  'removed-course': {
    route: '/',
    registrations: [
      {
        code: 'GB40601',
        catalogStatus: 'removed',
        course: { id: '2026:GB40699', code: 'GB40699' },
      },
      {
        code: '31LA012',
        catalogStatus: 'removed',
        course: { id: '2026:31LA099', code: '31LA099' },
      },
    ],
  },
  'overlap-choice': {
    route: '/',
    typicalWeek: true,
    events: [{ title: 'Quiz', startTime: '12:15', endTime: '13:30' }],
    steps: ({ tap }) => tap('ほかにQuiz', 'also Quiz'),
  },
  'term-picker': { route: '/', typicalWeek: true, steps: ({ tap }) => tap('秋C', 'Fall C') },
  menu: { route: '/', typicalWeek: true, steps: ({ tap }) => tap('その他の操作', 'More actions') },
};
