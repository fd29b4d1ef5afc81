import type { Hue } from '@campus/domain/hue';
import type { LocalTime } from '@campus/domain/time';

/** A year's registrations, by course code. In each module, no two courses share a hue. */
export const TYPICAL_COURSE_HUES: Record<string, Hue> = {
  GB11931: 'blue',
  GB11956: 'teal',
  '31LA012': 'orange',
  GB40601: 'pink',
  GB13024: 'green',
  FA01511: 'amber',
  GA18312: 'red',
  '2123153': 'lime',
  GB13332: 'violet',
  GB19041: 'sky',
  GB10601: 'pink',
  GB10804: 'green',
  FA01411: 'amber',
  GA18212: 'red',
  GA15111: 'blue',
  '6124101': 'teal',
  '31HA012': 'orange',
  GA15211: 'pink',
  GA12111: 'green',
  FA01311: 'amber',
  GA14111: 'red',
};

type TypicalEvent = {
  title: string;
  titleEn: string;
  location: string | null;
  locationEn: string | null;
  day: number;
  period: number;
  startTime: LocalTime;
  endTime: LocalTime;
  hue: Hue;
};

export const TYPICAL_EVENTS: TypicalEvent[] = [
  {
    title: 'サークル',
    titleEn: 'Band practice',
    location: '文サ館',
    locationEn: 'Club hall',
    day: 2,
    period: 6,
    startTime: '16:45',
    endTime: '18:00',
    hue: 'violet',
  },
  {
    title: 'バイト',
    titleEn: 'Part-time job',
    location: null,
    locationEn: null,
    day: 5,
    period: 6,
    startTime: '17:00',
    endTime: '18:00',
    hue: 'sky',
  },
];

type TypicalAssignment = {
  title: string;
  titleEn: string;
  /** Selects the current module's course. */
  courseHue: Hue;
  /** `dayOffset` counts from today. */
  due: { dayOffset: number; time: LocalTime } | null;
};

export const TYPICAL_ASSIGNMENTS: TypicalAssignment[] = [
  {
    title: '第2回 小テスト',
    titleEn: 'Quiz 2',
    courseHue: 'amber',
    due: { dayOffset: -1, time: '23:59' },
  },
  {
    title: '第4回レポート',
    titleEn: 'Report 4',
    courseHue: 'pink',
    due: { dayOffset: 0, time: '23:55' },
  },
  {
    title: '課題7 ハッシュ法',
    titleEn: 'Lab 7: Hashing',
    courseHue: 'teal',
    due: { dayOffset: 1, time: '17:00' },
  },
  {
    title: '演習5 継承と多態性',
    titleEn: 'Exercise 5: Inheritance',
    courseHue: 'green',
    due: { dayOffset: 2, time: '12:00' },
  },
  {
    title: '発表スライド',
    titleEn: 'Presentation slides',
    courseHue: 'orange',
    due: { dayOffset: 4, time: '18:00' },
  },
  {
    title: '最終課題',
    titleEn: 'Final project',
    courseHue: 'red',
    due: { dayOffset: 17, time: '17:00' },
  },
  { title: '授業アンケート', titleEn: 'Course survey', courseHue: 'blue', due: null },
];
