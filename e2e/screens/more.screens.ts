import type { ScreenStates } from '../screenshots/screen-state.ts';

const route = '/more';

export const states: ScreenStates = {
  linked: { route, typicalWeek: true, lmsLinked: true },
  guest: { route },
  'needs-attention': {
    route,
    typicalWeek: true,
    lmsLinked: true,
    notificationPermission: 'denied',
    sqlStatements: ["update lmsLink set syncState = 'auth_failed'"],
  },
};
