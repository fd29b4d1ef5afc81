import type { ScreenState, ScreenStates } from '../screenshots/screen-state.ts';

const typical = { route: '/exams', typicalWeek: true } satisfies ScreenState;

/** Seeds an exam as the student added it, which can differ from the published one. */
function seedAddedExam(exam: { id: string; code: string; startsAt: string }): ScreenState {
  const { id, code, startsAt } = exam;
  const courseId = `2026:${code}`;
  const storedExam = {
    id,
    courseId,
    startsAt,
    academicYear: 2026,
    term: 'fall_C',
    durationMin: 75,
    room: '3A202',
  };
  return {
    ...typical,
    events: [
      {
        title: '情報理論 試験',
        kind: 'exam',
        courseId,
        examId: id,
        startTime: '12:15',
        endTime: '13:30',
        location: storedExam.room,
        recurrence: { kind: 'once', date: startsAt.slice(0, 10) },
      },
    ],
    sqlStatements: [
      `insert into addedExams values ('${id}', '${JSON.stringify(storedExam)}', 'published')`,
    ],
  };
}

const withdrawnExam = seedAddedExam({
  id: 'withdrawn-exam',
  code: 'GB40601',
  startsAt: '2027-02-05T12:15:00+09:00',
});

export const states: ScreenStates = {
  list: typical,
  selection: { ...typical, steps: ({ tap }) => tap('すべて選択', 'Select all') },
  'already-added': {
    ...typical,
    async steps({ tap, waitForText }) {
      await tap('10:10');
      await tap('12:15');
      await tap('2件をカレンダーに追加', 'Add 2 exams');
      await waitForText('追加済み', 'Added');
    },
  },
  'without-exam': {
    ...typical,
    events: [
      {
        title: 'プログラミング入門B 試験',
        kind: 'exam',
        courseId: '2026:GA18312',
        recurrence: { kind: 'once', date: '2027-02-12' },
      },
    ],
    steps: ({ scrollToText }) => scrollToText('最終回が試験日', 'may not be the exam date'),
  },
  moved: seedAddedExam({
    id: 'sample:2026:GB40601',
    code: 'GB40601',
    startsAt: '2027-02-05T12:15:00+09:00',
  }),
  withdrawn: withdrawnExam,
  'withdrawn-event': { ...withdrawnExam, steps: ({ tap }) => tap('取り下げ', 'Withdrawn') },
  finished: { ...typical, now: '2027-02-09T12:00' },
  'none-published': { ...typical, content: { exams: [] } },
  'no-courses': { route: '/exams' },
  'data-from': { ...typical, cachedAt: '2027-01-10T08:00', sourceFaults: { exams: 'fail' } },
  'not-downloaded': { ...typical, cachedAt: null, isOnline: false },
  loading: { ...typical, cachedAt: null, sourceFaults: { exams: 'hang', quests: 'hang' } },
};
