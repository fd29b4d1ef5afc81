import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';

import type { AppContext } from '../src/data/app-context';
import { refreshDerivedState } from '../src/jobs/derived-state';
import { App } from '../src/root/app';
import type { Services } from '../src/services';
import './real-timers';
import { routeContext } from './route-context';
import { seedContext, type PersonalData } from './seed';
import { createTestServices } from './test-services';

/** Renders the app on the databases that `services` already holds, as a launch does. */
export async function launchApp(services: Services, initialPath = '/'): Promise<void> {
  await render(
    <App services={services}>
      <ExpoRoot context={routeContext} location={initialPath} />
    </App>,
  );
  await waitFor(() => expect(screen.queryAllByText(/./).length).toBeGreaterThan(0));
}

export type RenderAppOptions<AppServices> = PersonalData & {
  path?: string;
  services?: AppServices;
};

/** Seeds real SQLite, then renders the real routes at `path`. */
export async function renderApp<
  AppServices extends Services = ReturnType<typeof createTestServices>,
>({
  path: initialPath,
  services = createTestServices(),
  ...personalData
}: RenderAppOptions<AppServices> = {}) {
  const context = await seedContext(services, personalData);
  await launchApp(services, initialPath);
  return { services, context, user: userEvent.setup() };
}

/** Resolves once reminders, the widget and quest progress reflect every committed write. */
export function waitForDerivedState(context: AppContext): Promise<void> {
  return act(() => refreshDerivedState(context));
}
