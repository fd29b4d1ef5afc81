import { DEFAULT_SETTINGS } from '@campus/domain/settings';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { measureRenders } from 'reassure';
import type { TestInstance } from 'test-renderer';

import type { AppContext } from '../src/data/app-context';
import { AppContextProvider } from '../src/data/app-context-hooks';
import { AppearanceProvider } from '../src/root/appearance-provider';
import { startApp } from '../src/root/start-app';
import { seedContext, type PersonalData } from './seed';
import { createTestServices } from './test-services';

// Simulated time, which covers the longest animation of an interaction.
const SETTLE_MS = 1000;
const STEP_MS = 100;

type Interaction = PersonalData & {
  seed?: (context: AppContext) => Promise<unknown>;
  /** Runs on the mounted screen, and is not measured. */
  prepare?: () => unknown;
  interact: (services: ReturnType<typeof createTestServices>) => unknown;
};

type InteractionRenders = {
  commitCount: number;
  /** The content of each text that was mounted or rendered again. */
  renderedTexts: string[];
};

/** Runs `step`, then every timer, animation and query that it starts. */
async function runToCompletion(step: () => unknown): Promise<void> {
  await step();
  // React runs effects at the end of each `act`, and an effect can start the next query.
  for (let elapsedMs = 0; elapsedMs < SETTLE_MS; elapsedMs += STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(STEP_MS));
  }
}

function getTextContent(node: TestInstance | string): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

function listTexts(): TestInstance[] {
  return screen.container.queryAll(({ type }) => type === 'Text');
}

async function runInteraction(
  element: ReactElement,
  { seed, prepare, interact, ...personalData }: Interaction,
): Promise<InteractionRenders> {
  const services = createTestServices();
  const context = await seedContext(services, personalData);
  await seed?.(context);
  const startup = await startApp(services);
  if (startup.kind === 'failed') throw new Error(services.logger.messages.join('\n'));
  const { queryClient } = startup;

  const wrapper = ({ children }: { children: ReactNode }) => (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppContextProvider value={context}>
            <QueryClientProvider client={queryClient}>
              <AppearanceProvider services={services} settings={DEFAULT_SETTINGS}>
                {children}
              </AppearanceProvider>
            </QueryClientProvider>
          </AppContextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );

  let renderedTexts: string[] = [];
  const getSimulatedTime = performance.now;
  async function scenario() {
    // Reassure installs the real clock, on which an animation would not end with the fake timers.
    performance.now = getSimulatedTime;
    await runToCompletion(() => {});
    await runToCompletion(() => prepare?.());
    // A host element receives a new props object whenever its component renders.
    const previousProps = new Set(listTexts().map(({ props }) => props));
    await runToCompletion(() => act(async () => interact(services)));
    renderedTexts = listTexts()
      .filter(({ props }) => !previousProps.has(props))
      .map(getTextContent);
  }

  const options = { wrapper, scenario, runs: 1, warmupRuns: 0, writeFile: false };
  const { meanCount } = await measureRenders(element, options);
  return { commitCount: meanCount, renderedTexts };
}

/**
 * Returns what `interact` renders on the screen `element`. Reassure counts from the mount, so the
 * count of a run without `interact` is subtracted. Requires Jest's fake timers.
 */
export async function measureInteraction(
  element: ReactElement,
  interaction: Interaction,
): Promise<InteractionRenders> {
  const baseline = await runInteraction(element, { ...interaction, interact: () => {} });
  const { commitCount, renderedTexts } = await runInteraction(element, interaction);
  return { commitCount: commitCount - baseline.commitCount, renderedTexts };
}
