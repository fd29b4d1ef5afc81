import type { ScreenState, ScreenStates } from '../screenshots/screen-state.ts';

const FOOD = { route: '/food', now: '2027-01-26T13:35' } satisfies ScreenState;
const LOCATED: ScreenState = { ...FOOD, locationPermission: 'granted' };
const BEFORE_LUNCH: ScreenState = {
  ...FOOD,
  now: '2027-01-26T11:10',
  typicalWeek: true,
  registrations: [{ code: '31LA012', typedRoom: '1C306' }],
  steps: ({ tap }) => tap('昼休みに行ける', 'Lunch that fits'),
};

export const states: ScreenStates = {
  'map-with-list': { ...LOCATED, steps: ({ tap }) => tap('営業中', 'Open now') },
  'without-location': { ...FOOD, now: '2027-01-26T09:52' },
  'expanded-list': {
    ...LOCATED,
    now: '2027-01-26T09:52',
    steps: ({ tap }) => tap('リストを広げる', 'Expand the list'),
  },
  'restaurant-card': {
    ...LOCATED,
    steps: ({ tap }) => tap('地図のピン：サンプルカフェ', 'Map pin: Sample Cafe'),
  },
  'weekly-hours': {
    ...FOOD,
    map: { isFailing: true },
    steps: ({ tap }) => tap('架空飯店', 'Imaginary Dumplings'),
  },
  'unknown-hours': {
    ...FOOD,
    steps: ({ tap }) => tap('地図のピン：まぼろしキッチンカー', 'Map pin: Phantom Food Truck'),
  },
  filters: {
    ...FOOD,
    steps: async ({ tap }) => {
      await tap('ジャンル', 'Cuisine');
      await tap('ラーメン', 'Ramen');
      await tap('カレー', 'Curry');
    },
  },
  'no-match': {
    ...FOOD,
    steps: async ({ tap }) => {
      await tap('ジャンル', 'Cuisine');
      await tap('ラーメン', 'Ramen');
      await tap('¥¥¥ ごほうび', '¥¥¥ A treat');
      await tap('0件を見る', 'Show 0 places');
    },
  },
  'lunch-that-fits': BEFORE_LUNCH,
  'lunch-no-classes': { ...BEFORE_LUNCH, typicalWeek: false, registrations: [] },
  'lunch-unknown-room': {
    ...BEFORE_LUNCH,
    registrations: [{ code: '31LA012', typedRoom: '研究室' }],
  },
  'location-denied': {
    ...FOOD,
    locationPermission: 'denied',
    steps: ({ tap }) => tap('現在地を表示', 'Show my location'),
  },
  'location-granted': { ...FOOD, steps: ({ tap }) => tap('現在地を表示', 'Show my location') },
  'tiles-failed': { ...FOOD, map: { isFailing: true } },
  offline: { ...FOOD, isOnline: false, cachedAt: '2027-01-24T18:00' },
  'none-published': { ...FOOD, content: { restaurants: [] } },
  loading: { ...FOOD, cachedAt: null, sourceFaults: { restaurants: 'hang' } },
  failure: { ...FOOD, cachedAt: null, sourceFaults: { restaurants: 'fail' } },
};
