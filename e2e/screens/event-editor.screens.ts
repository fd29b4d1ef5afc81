import type { ScreenState, ScreenStates } from '../screenshots/screen-state.ts';

const newEvent: ScreenState = { route: '/event/new?date=2027-01-26&day=2&period=6' };

const filledEvent: ScreenState = {
  route: '/event/event-1',
  events: [
    {
      title: 'サークル',
      recurrence: { kind: 'once', date: '2027-01-26' },
      startTime: '16:45',
      endTime: '18:00',
      location: '文化系サークル会館',
      url: 'https://example.org/band',
      memo: '新しい譜面を持っていく',
      photoPath: 'photos/sample.jpg',
      hue: 'violet',
      reminderOffsets: [15, 1440],
    },
  ],
};

export const states: ScreenStates = {
  'filled-with-photo': filledEvent,
  new: newEvent,
  exam: { route: '/event/new?kind=exam&courseId=2026:GA18312&date=2027-02-04', typicalWeek: true },
  'validation-errors': {
    ...newEvent,
    steps: async ({ fill, tap }) => {
      await fill('終了時刻', 'End time', '16:00');
      await fill('URL', 'URL', 'example.org/band');
      await tap('保存', 'Save');
    },
  },
  'photo-permission-denied': { ...newEvent, photoPermission: 'denied' },
  'slot-picker': { ...newEvent, steps: ({ tap }) => tap('曜日・時限', 'Slot') },
  'hue-picker': { ...newEvent, steps: ({ tap }) => tap('色', 'Color') },
  'discard-prompt': {
    ...newEvent,
    steps: async ({ fill, tap }) => {
      await fill('タイトル', 'Title', 'サークル');
      await tap('閉じる', 'Close');
    },
  },
  'save-failed': {
    ...newEvent,
    expectedError: /failed/,
    steps: async ({ fill, tap, setConditions }) => {
      await fill('タイトル', 'Title', 'サークル');
      await setConditions({ statementFault: { pattern: 'into "events"', fault: 'fail' } });
      await tap('保存', 'Save');
    },
  },
  deleted: { route: '/event/deleted-event' },
};
