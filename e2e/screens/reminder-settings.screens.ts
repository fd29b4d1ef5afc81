import type { ScreenState, ScreenStates } from '../screenshots/screen-state.ts';

const route = '/course-reminders/2026:GB40601';
const someSelected: ScreenState = {
  route,
  registrations: [{ code: 'GB40601', hue: 'pink', reminderOffsets: [10, 1440] }],
};

export const states: ScreenStates = {
  'some-selected': someSelected,
  'none-selected': { route, registrations: [{ code: 'GB40601', hue: 'pink' }] },
  'five-selected': {
    route,
    registrations: [{ code: 'GB40601', hue: 'pink', reminderOffsets: [5, 15, 30, 60, 1440] }],
  },
  'permission-denied': { ...someSelected, notificationPermission: 'denied' },
  'inexact-alarms': { ...someSelected, canScheduleExactAlarms: false },
};
