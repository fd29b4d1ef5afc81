import type { ScreenState, ScreenStates } from '../screenshots/screen-state.ts';

const newAssignment: ScreenState = { route: '/assignment/new', typicalWeek: true };

export const states: ScreenStates = {
  manual: {
    route: '/assignment/assignment-1',
    typicalWeek: true,
    assignments: [
      {
        title: '第4回レポート',
        courseId: '2026:GB40601',
        due: '2027-01-27T17:00',
        memo: 'ハフマン符号の問題は途中式も書く。PDF で提出。',
        reminderOffsets: [60, 1440],
      },
    ],
  },
  new: newAssignment,
  synced: {
    route: '/assignment/assignment-1',
    typicalWeek: true,
    assignments: [
      {
        title: '課題7 ハッシュ法とオープンアドレス法の性能比較',
        source: 'lms',
        externalId: 'course_1_report_7',
        courseTitle: 'データ構造とアルゴリズム',
        due: '2027-01-26T23:55',
        reminderOffsets: [5, 15, 60, 180, 1440],
      },
    ],
  },
  'validation-errors': { ...newAssignment, steps: ({ tap }) => tap('保存', 'Save') },
  'course-picker': { ...newAssignment, steps: ({ tap }) => tap('授業', 'Course') },
  'delete-prompt': {
    route: '/assignment/typical-assignment-1',
    typicalWeek: true,
    steps: ({ tap }) => tap('課題を削除', 'Delete assignment'),
  },
  deleted: { route: '/assignment/deleted-assignment' },
};
