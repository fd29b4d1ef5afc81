import type { ScreenState, ScreenStates } from '../screenshots/screen-state.ts';

const typical: ScreenState = { route: '/credits', typicalWeek: true };

export const states: ScreenStates = {
  typical,
  'term-selected': { ...typical, steps: ({ tap }) => tap('秋Bの単位数', 'Fall B credits') },
  'several-years': {
    ...typical,
    registrations: [
      { code: '8010015' },
      {
        code: '1222021',
        scheduleOverride: [
          { terms: ['summer_break', 'spring_break'], slots: [], nonWeeklyLabels: ['集中'] },
        ],
      },
      { code: '1221011', course: { academicYear: 2025, credits: 21.5 } },
    ],
  },
  empty: { route: '/credits' },
};
