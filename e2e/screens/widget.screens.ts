import type { ScreenState, ScreenStates } from '../screenshots/screen-state.ts';

const WIDGET_GALLERY: ScreenState = {
  route: '/',
  steps: async ({ tap }) => {
    await tap('Sample data');
    await tap('Show the widgets');
  },
};
const TYPICAL_WEEK: ScreenState = { ...WIDGET_GALLERY, typicalWeek: true };

export const states: ScreenStates = {
  'next-class': TYPICAL_WEEK,
  'in-class': { ...TYPICAL_WEEK, now: '2027-01-26T12:20' },
  'next-event': { ...TYPICAL_WEEK, now: '2027-01-26T16:00' },
  tomorrow: { ...TYPICAL_WEEK, now: '2027-01-26T21:00' },
  'substitute-day': { ...TYPICAL_WEEK, now: '2027-01-13T08:00' },
  'no-room': {
    ...WIDGET_GALLERY,
    registrations: [{ code: 'GB40601', catalogStatus: 'manual', course: { room: null } }],
  },
  'no-more-classes': {
    ...WIDGET_GALLERY,
    assignments: [{ title: 'Report', due: '2027-01-26T23:55' }],
  },
};
