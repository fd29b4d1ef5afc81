import type { ScreenState, ScreenStates } from '../screenshots/screen-state.ts';

const newCourse: ScreenState = { route: '/course-editor', typicalWeek: true };

export const states: ScreenStates = {
  new: newCourse,
  'validation-errors': {
    ...newCourse,
    steps: async ({ page, tap, fill, selectText }) => {
      await fill('単位数', 'Credits', '99');
      await page.getByRole('checkbox', { name: selectText('秋C', 'Fall C') }).click();
      await tap('保存', 'Save');
    },
  },
  override: {
    route: '/course-editor?id=2026:GB40601',
    typicalWeek: true,
    steps: async ({ tap }) => {
      await tap('木曜・1限', 'Thursday · Period 1');
      await tap('水曜・1限', 'Wednesday · Period 1');
    },
  },
  'several-schedules': {
    route: '/course-editor?id=2026:GB11956',
    typicalWeek: true,
    steps: ({ scrollToText }) =>
      scrollToText('別の学期の曜時限を追加', 'Add slots for other terms'),
  },
  conflict: {
    ...newCourse,
    steps: async ({ tap, fill }) => {
      await fill('科目名', 'Course title', '研究室ゼミ');
      await tap('月曜・1限', 'Monday · Period 1');
      await tap('保存', 'Save');
    },
  },
};
