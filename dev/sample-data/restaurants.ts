import type { OpeningInterval, Restaurant } from '@campus/domain/restaurants/restaurant';
import type { LocalTime, Weekday } from '@campus/domain/time';

const WEEKDAYS = [1, 2, 3, 4, 5];
const MONDAY_TO_SATURDAY = [1, 2, 3, 4, 5, 6];
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const EXCEPT_WEDNESDAY = [1, 2, 4, 5, 6, 7];

function createHours(days: Weekday[], ...ranges: [LocalTime, LocalTime][]): OpeningInterval[] {
  return days.flatMap((day) => ranges.map(([open, close]) => ({ day, open, close })));
}

const LUNCH_HOURS = createHours(WEEKDAYS, ['11:00', '14:00']);
const CAMPUS_HOURS = createHours(WEEKDAYS, ['08:00', '20:00']);
const BAKERY_HOURS = createHours(MONDAY_TO_SATURDAY, ['07:30', '17:00']);
const DAYTIME_HOURS = createHours(EVERY_DAY, ['10:00', '21:00']);
const SPLIT_HOURS = createHours(EXCEPT_WEDNESDAY, ['11:00', '14:30'], ['17:30', '22:00']);
const LATE_HOURS = createHours(EVERY_DAY, ['11:00', '02:00']);
const EVENING_HOURS = createHours(MONDAY_TO_SATURDAY, ['17:00', '00:00']);
const ALL_DAY_HOURS = createHours(EVERY_DAY, ['00:00', '00:00']);
const MORNING_HOURS = createHours(WEEKDAYS, ['07:00', '10:15']);
const WEEKEND_HOURS = createHours([6, 7], ['09:00', '16:00']);
const LONG_WEEKEND_HOURS = [
  ...createHours([1, 2, 3, 4], ['11:30', '15:00'], ['18:00', '23:00']),
  ...createHours([5, 6], ['11:30', '03:00']),
];

type SampleRow = [
  id: string,
  name: string,
  nameEn: string | null,
  lat: number,
  lng: number,
  cuisine: Restaurant['cuisine'],
  priceBand: number,
  hours: Restaurant['hours'],
];

// prettier-ignore
const SAMPLE_ROWS: SampleRow[] = [
  ['cafeteria', 'サンプル食堂', 'Sample Cafeteria', 36.11045, 140.10125, 'cafeteria', 1, LUNCH_HOURS],
  ['cafe', 'サンプルカフェ', 'Sample Cafe', 36.10935, 140.10165, 'cafe', 2, CAMPUS_HOURS],
  ['bakery', 'サンプルベーカリー', 'Sample Bakery', 36.10845, 140.10335, 'bakery', 1, BAKERY_HOURS],
  ['noodles', 'サンプル麺房', 'Sample Noodle House', 36.10665, 140.10465, 'ramen', 1, LATE_HOURS],
  ['curry', 'れいだいカレー', 'Example Curry', 36.11135, 140.09935, 'curry', 1, LUNCH_HOURS],
  ['morning', 'みほんの朝ごはん', 'Specimen Breakfast', 36.10735, 140.10045, 'japanese', 1, MORNING_HOURS],
  ['hall', 'かりの会館レストラン', 'Placeholder Hall Restaurant', 36.10555, 140.10225, 'western', 2, CAMPUS_HOURS],
  ['second-cafeteria', 'ダミー第二食堂', 'Dummy Second Cafeteria', 36.11195, 140.10165, 'cafeteria', 1, CAMPUS_HOURS],
  ['athletes', '架空アスリート食堂', 'Imaginary Athletes’ Canteen', 36.10305, 140.10335, 'cafeteria', 1, LUNCH_HOURS],
  ['food-truck', 'まぼろしキッチンカー', 'Phantom Food Truck', 36.10865, 140.09955, 'other', 1, null],
  ['dumplings', '架空飯店', 'Imaginary Dumplings', 36.10735, 140.10705, 'chinese', 1, SPLIT_HOURS],
  ['tavern', '居酒屋たとえば', 'For-Instance Tavern', 36.10705, 140.10735, 'izakaya', 2, EVENING_HOURS],
  ['pho', 'フォー・エグザンプル', 'Pho Example', 36.10755, 140.10745, 'asian', 2, SPLIT_HOURS],
  ['tonkotsu', 'とんこつ試作軒', 'Prototype Tonkotsu', 36.10715, 140.10675, 'ramen', 1, LONG_WEEKEND_HOURS],
  ['burgers', 'モックバーガー', 'Mock Burger', 36.10945, 140.10575, 'fast_food', 1, ALL_DAY_HOURS],
  ['trattoria', 'トラットリア・フィクション', 'Trattoria Fiction', 36.11165, 140.10655, 'western', 3, SPLIT_HOURS],
  ['sushi', '鮨 そらごと', 'Make-Believe Sushi', 36.11335, 140.10805, 'japanese', 3, EVENING_HOURS],
  ['weekend-bakery', '週末だけの空想パン', 'Daydream Weekend Bread', 36.11425, 140.10485, 'bakery', 2, WEEKEND_HOURS],
  ['north-canteen', 'おためし宿舎食堂', 'Trial Dormitory Canteen', 36.11865, 140.09945, 'cafeteria', 1, CAMPUS_HOURS],
  ['spice', 'スパイス研究室（仮）', 'Provisional Spice Lab', 36.10465, 140.09815, 'curry', 2, DAYTIME_HOURS],
  ['soba', 'そば処 ひながた', null, 36.10245, 140.09885, 'japanese', 2, SPLIT_HOURS],
  ['beef-bowl', '牛丼テンプレート', 'Template Beef Bowl', 36.09985, 140.09975, 'fast_food', 1, ALL_DAY_HOURS],
  ['coffee', '珈琲プレースホルダー 筑波大学西口サンプル通り店', 'Placeholder Coffee Roasters, Sample Street Branch', 36.10165, 140.10795, 'cafe', 2, DAYTIME_HOURS],
  ['sichuan', '四川料理 絵空事', 'Tall Tale Sichuan', 36.09885, 140.10745, 'chinese', 2, SPLIT_HOURS],
  ['miso', 'みそラーメン仮説', 'Hypothesis Miso Ramen', 36.09715, 140.10735, 'ramen', 1, LATE_HOURS],
  ['yakitori', 'やきとり つくりばなし', 'Fable Yakitori', 36.09665, 140.10775, 'izakaya', 2, LONG_WEEKEND_HOURS],
  ['thai', 'タイ食堂デモ', 'Demo Thai Kitchen', 36.09485, 140.10825, 'asian', 1, null],
  ['medical', 'テスト医学食堂', 'Test Medical Cafeteria', 36.09405, 140.10335, 'cafeteria', 1, LUNCH_HOURS],
  ['kasuga', '春日ダミーキッチン', 'Kasuga Dummy Kitchen', 36.08645, 140.10675, 'cafeteria', 1, LUNCH_HOURS],
  ['steak', 'ステーキハウス・イマジン', 'Steakhouse Imagine', 36.08385, 140.11145, 'western', 3, DAYTIME_HOURS],
];

const NOTES_BY_ID: Record<string, Pick<Restaurant, 'note' | 'noteEn'>> = {
  cafeteria: {
    note: '日替わり定食は500円。2限のあとは混みます。',
    noteEn: 'The daily set is ¥500. Busy after second period.',
  },
  cafe: { note: '電源とWi-Fiがあります。', noteEn: 'Power outlets and Wi-Fi.' },
  noodles: { note: '学生証で大盛り無料。', noteEn: 'Free large portion with a student ID.' },
  curry: { note: 'ハラール・ベジタリアン対応。', noteEn: 'Halal and vegetarian options.' },
  'food-truck': { note: '出店日は不定期です。', noteEn: 'Comes on irregular days.' },
  soba: { note: '現金のみ。', noteEn: null },
};

/** Fictional restaurants at real coordinates, covering every form of opening hours. */
export const SAMPLE_RESTAURANTS: Restaurant[] = SAMPLE_ROWS.map(
  ([id, name, nameEn, lat, lng, cuisine, priceBand, hours]) => ({
    id: `sample-${id}`,
    name,
    nameEn,
    lat,
    lng,
    cuisine,
    priceBand,
    hours,
    ...(NOTES_BY_ID[id] ?? { note: '', noteEn: null }),
  }),
);
