import type { ScreenStates } from '../screenshots/screen-state.ts';

const route = '/quests';

function recordActions(metric: string, count: number): string[] {
  return Array.from(
    { length: count },
    (_, index) => `insert into questActions values ('${metric}', 'earlier-${index}')`,
  );
}

export const states: ScreenStates = {
  'in-progress': { route, typicalWeek: true, sqlStatements: recordActions('check_bus', 2) },
  fresh: { route },
  'just-completed': {
    route,
    registrations: [{ code: 'GB40601' }],
    cachedAt: null,
    steps: ({ waitForText }) => waitForText('クエストクリア', 'Quest completed'),
  },
  'all-completed': {
    route,
    typicalWeek: true,
    sqlStatements: [
      ...recordActions('complete_assignment', 20),
      ...recordActions('add_event', 5),
      ...recordActions('check_bus', 3),
    ],
  },
  'none-published': { route, content: { quests: [] } },
  failed: {
    route,
    statementFault: { pattern: 'from "questCompletions"', fault: 'fail' },
    expectedError: /failed/,
  },
  'not-downloaded': { route, cachedAt: null, isOnline: false },
};
