import type { ScreenState, ScreenStates } from '../screenshots/screen-state.ts';

const linked: ScreenState = {
  route: '/deadlines',
  typicalWeek: true,
  lmsLinked: true,
  cachedAt: '2027-01-26T09:47',
};
const guest: ScreenState = { route: '/deadlines', typicalWeek: true };

export const states: ScreenStates = {
  'all-groups': linked,
  empty: { route: '/deadlines' },
  guest,
  syncing: { ...linked, sourceFaults: { lms: 'hang' } },
  'sync-error': { ...linked, sourceFaults: { lms: 'fail' } },
  relink: { ...linked, sqlStatements: ["update lmsLink set syncState = 'auth_failed'"] },
  paused: { ...linked, sqlStatements: ["update lmsLink set syncState = 'consent_required'"] },
  offline: { ...linked, isOnline: false, cachedAt: '2027-01-25T21:10' },
  undo: {
    route: '/deadlines',
    assignments: [{ title: '第4回レポート', due: '2027-01-26T23:55' }],
    steps: async ({ page, waitForText }) => {
      await page.getByRole('checkbox').click();
      await waitForText('元に戻す', 'Undo');
    },
  },
  'notifications-denied': { ...guest, notificationPermission: 'denied' },
  'completed-list': {
    ...guest,
    route: '/completed-assignments',
    sqlStatements: [
      "update assignments set completedAt = updatedAt, completionReason = 'student'",
      "update assignments set source = 'lms', externalId = id, completionReason = 'unlisted' where id = 'typical-assignment-2'",
    ],
  },
  'completed-empty': { route: '/completed-assignments' },
  loading: { ...guest, statementFault: { pattern: 'from "assignments"', fault: 'hang' } },
  failure: {
    ...guest,
    statementFault: { pattern: 'from "assignments"', fault: 'fail' },
    expectedError: /failed/,
  },
};
