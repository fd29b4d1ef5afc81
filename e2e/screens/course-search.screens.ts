import type { ScreenState, ScreenStates } from '../screenshots/screen-state.ts';

type Steps = NonNullable<ScreenState['steps']>;

const SEARCH = { route: '/course-search', typicalWeek: true };

function searchFor(japanese: string, english = japanese): Steps {
  return ({ fill, selectText }) =>
    fill('科目名・科目番号・教員名', 'Title, code or instructor', selectText(japanese, english));
}

export const states: ScreenStates = {
  results: { ...SEARCH, steps: searchFor('ぷろぐらみんぐ', 'programming') },
  initial: SEARCH,
  browse: { ...SEARCH, steps: ({ tap }) => tap('秋Cの授業一覧', 'Browse Fall C') },
  filters: {
    ...SEARCH,
    route: '/course-search?day=3&period=3',
    steps: ({ tap }) => tap('曜日・時限', 'Day/period'),
  },
  'term-filter': { ...SEARCH, steps: ({ tap }) => tap('学期: 秋C', 'Term: Fall C') },
  'free-slots': { ...SEARCH, steps: ({ tap }) => tap('空きコマのみ', 'Free slots only') },
  'tight-transfer': {
    route: '/course-search?day=3&period=5',
    settings: { travelMode: 'walk' },
    registrations: [{ code: 'GB31701', typedRoom: '7A106' }],
  },
  'no-match': { ...SEARCH, steps: searchFor('錬金術', 'alchemy') },
  conflict: {
    ...SEARCH,
    steps: async (helpers) => {
      await searchFor('FG20204')(helpers);
      await helpers.tap('を追加', 'Add ');
    },
  },
  replaced: {
    ...SEARCH,
    steps: async (helpers) => {
      await searchFor('FG20204')(helpers);
      await helpers.tap('を追加', 'Add ');
      await helpers.tap('置き換える', 'Replace');
      await helpers.waitForText('元に戻す', 'Undo');
    },
  },
  'first-download': { route: '/course-search', cachedAt: null, sourceFaults: { courses: 'hang' } },
  'download-failed': { route: '/course-search', cachedAt: null, sourceFaults: { courses: 'fail' } },
  'no-catalog-offline': { route: '/course-search', cachedAt: null, isOnline: false },
  'year-not-published': {
    route: '/course-search',
    now: '2027-03-20T10:00',
    content: { courses: [] },
  },
  'data-from-date': {
    ...SEARCH,
    cachedAt: '2027-01-10T08:00',
    sourceFaults: { courses: 'fail' },
    steps: searchFor('GB1'),
  },
  loading: {
    ...SEARCH,
    statementFault: { pattern: 'course_index MATCH', fault: 'hang' },
    steps: searchFor('GB1'),
  },
  failure: {
    ...SEARCH,
    statementFault: { pattern: 'course_index MATCH', fault: 'fail' },
    steps: searchFor('GB1'),
  },
};
