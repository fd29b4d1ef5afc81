import type { ScreenState, ScreenStates } from '../screenshots/screen-state.ts';

type RegistrationSeed = NonNullable<ScreenState['registrations']>[number];

const COURSE_QUERY = 'join "course_details"';

function showCourse(seed: RegistrationSeed): ScreenState {
  return { route: `/course/2026:${seed.code}`, typicalWeek: true, registrations: [seed] };
}

const informationTheory: RegistrationSeed = {
  code: 'GB40601',
  hue: 'pink',
  reminderOffsets: [10, 1440],
  memo: '教科書は第2版。\n期末試験 60%、レポート 40%。',
  attendance: {
    '2027-01-08': 'present',
    '2027-01-12': 'late',
    '2027-01-19': 'absent',
    '2027-01-22': 'present',
  },
};
const registered = showCourse(informationTheory);
const noRoom = showCourse({ code: '0ADF101', hue: 'teal' });
const longCourse = showCourse({ code: '1221011', hue: 'green' });
const notRegistered: ScreenState = { route: '/course/2026:GB11956' };
const conflicting: ScreenState = { route: '/course/2026:FG20204', typicalWeek: true };

export const states: ScreenStates = {
  registered,
  attendance: { ...registered, steps: ({ scrollToText }) => scrollToText('休講', 'Canceled') },
  'assignments-and-memo': {
    ...registered,
    steps: ({ scrollToText }) => scrollToText('時間割から削除', 'Remove from timetable'),
  },
  'not-registered': notRegistered,
  'not-registered-overlap': conflicting,
  conflict: { ...conflicting, steps: ({ tap }) => tap('時間割に追加', 'Add to timetable') },
  'no-room': noRoom,
  'room-editor': { ...noRoom, steps: ({ tap }) => tap('入力する', 'Add room') },
  'no-weekly-slot': showCourse({ code: 'GB19041', hue: 'sky' }),
  changed: showCourse({
    ...informationTheory,
    previousCourse: {
      id: '2026:GB40601',
      academicYear: 2026,
      code: 'GB40601',
      title: '情報理論',
      titleEn: 'Information Theory',
      instructor: '担当教員Z',
      credits: 2,
      room: '3A202',
      remarks: '',
      schedules: [{ terms: ['fall_C'], slots: [{ day: 4, period: 1 }], nonWeeklyLabels: [] }],
    },
  }),
  'removed-from-catalog': {
    route: '/course/2026:GB40699',
    registrations: [
      {
        ...informationTheory,
        catalogStatus: 'removed',
        course: { id: '2026:GB40699', code: 'GB40699' },
      },
    ],
  },
  'long-title': longCourse,
  instructors: { ...longCourse, steps: ({ tap }) => tap('ほか11名', 'and 11 more') },
  'over-absence-limit': showCourse({
    ...informationTheory,
    absenceLimit: 1,
    attendance: { '2027-01-12': 'absent', '2027-01-19': 'absent', '2027-01-26': 'canceled' },
  }),
  'full-year': showCourse({
    code: '31LA012',
    hue: 'orange',
    scheduleOverride: [
      {
        terms: ['spring_A', 'spring_B', 'spring_C', 'fall_A', 'fall_B', 'fall_C'],
        slots: [{ day: 2, period: 2 }],
        nonWeeklyLabels: [],
      },
    ],
  }),
  manual: showCourse({
    ...informationTheory,
    catalogStatus: 'manual',
    course: { title: '研究室ゼミ', titleEn: null },
  }),
  'hue-picker': { ...registered, steps: ({ tap }) => tap('色を変える', 'Change color') },
  'memo-editor': { ...registered, steps: ({ tap }) => tap('教科書は第2版', '教科書は第2版') },
  'memo-too-long': {
    ...noRoom,
    steps: async ({ page, tap, selectText }) => {
      await tap('メモを書く', 'Add a memo');
      await page
        .getByRole('textbox', { name: selectText('メモ', 'Memo') })
        .fill('期末試験は持ち込み不可。'.repeat(170));
    },
  },
  loading: { ...notRegistered, statementFault: { pattern: COURSE_QUERY, fault: 'hang' } },
  failed: {
    ...notRegistered,
    statementFault: { pattern: COURSE_QUERY, fault: 'fail' },
    expectedError: /failed/,
  },
  'unknown-course': { route: '/course/2026:XX00000' },
};
