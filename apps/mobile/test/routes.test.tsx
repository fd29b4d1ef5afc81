import { readdirSync } from 'node:fs';
import path from 'node:path';

import { buildAssignment, buildEvent, buildRegistration } from '@campus/domain/test/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { renderApp, waitForDerivedState } from './render-app';

const ROUTE_DIRECTORY = path.join(__dirname, '../src/app');
const FAILURE_TITLE_PATTERN =
  /Something went wrong|This page doesn’t exist|Couldn’t (load this|open your data)/;

const registration = buildRegistration({ typedRoom: '3A202' });
const event = buildEvent();
const assignment = buildAssignment();

/** The value of `[id]`, by the first segment of the route. */
const ITEM_IDS = new Map([
  ['assignment', assignment.id],
  ['course', registration.courseId],
  ['course-reminders', registration.courseId],
  ['event', event.id],
]);

const routeFiles = readdirSync(ROUTE_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
  (file) =>
    file.endsWith('.tsx') && !['_layout.tsx', '+not-found.tsx'].includes(path.basename(file)),
);

/** Converts `(tabs)/index.tsx` to `/`, and `event/[id].tsx` to `/event/<the seeded id>`. */
function getRoutePath(routeFile: string): string {
  const segments = routeFile
    .replace(/\.tsx$/, '')
    .split(path.sep)
    .filter((segment) => !segment.startsWith('(') && segment !== 'index');
  const routePath = `/${segments.join('/')}`;
  if (!routePath.includes('[id]')) return routePath;

  const itemId = ITEM_IDS.get(segments[0] ?? '');
  if (itemId === undefined) throw new Error(`ITEM_IDS has no entry for ${routeFile}.`);
  return routePath.replace('[id]', encodeURIComponent(itemId));
}

// test/setup.ts fails a test that logs a warning or an error.
it.each(routeFiles)('renders %s with no warning', async (routeFile) => {
  const { context } = await renderApp({
    path: getRoutePath(routeFile),
    settings: { isOnboarded: routeFile !== 'onboarding.tsx' },
    registrations: [registration],
    events: [event],
    assignments: [assignment],
  });
  await waitForDerivedState(context);
  await waitFor(() => expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen());

  expect(screen.getAllByRole('button')[0]).toBeVisible();
  expect(screen.queryByText(FAILURE_TITLE_PATTERN)).not.toBeOnTheScreen();
});
