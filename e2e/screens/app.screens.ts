import type { ScreenStates } from '../screenshots/screen-state.ts';

export const states: ScreenStates = {
  'unknown-route': { route: '/unknown' },
  'deleted-item': { route: '/event/deleted' },
  'database-failed': {
    route: '/',
    unopenableDatabase: 'personal.db',
    expectedError: /Startup failed/,
  },
  crash: {
    route: '/',
    registrations: [{ code: 'GB40601' }],
    sqlStatements: ["update registrations set course = 'null'"],
    expectedError: /academicYear|Render failed/,
  },
};
