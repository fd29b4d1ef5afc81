import type { ScreenStates } from '../screenshots/screen-state.ts';

export const states: ScreenStates = {
  typical: { route: '/agenda', typicalWeek: true },
  empty: { route: '/agenda' },
  loading: { route: '/agenda', statementFault: { pattern: 'from "assignments"', fault: 'hang' } },
  failure: {
    route: '/agenda',
    statementFault: { pattern: 'from "assignments"', fault: 'fail' },
    expectedError: /failed/,
  },
  'bus-advice': {
    route: '/agenda',
    typicalWeek: true,
    now: '2027-01-26T09:20',
    settings: { homeStopName: 'つくばセンター' },
  },
  'notice-offer': { route: '/agenda', typicalWeek: true, notificationPermission: 'undetermined' },
  'substitute-day': { route: '/agenda', typicalWeek: true, now: '2027-01-13T08:10' },
  'tight-transfer': {
    route: '/agenda?date=2027-01-28',
    typicalWeek: true,
    registrations: [
      { code: 'GA18312', typedRoom: '7A106' },
      { code: 'GB40601', attendance: { '2027-01-29': 'canceled' } },
    ],
  },
};
