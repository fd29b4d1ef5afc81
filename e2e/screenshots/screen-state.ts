import type { Scenario } from '@campus/dev/src/scenario/scenario.ts';

import type { StepHelpers } from './step-helpers.ts';

export type ScreenState = Scenario & {
  route: string;
  /** The file that the file picker returns. */
  pickedFile?: { name: string; content: string | Uint8Array };
  /** Runs after the screen has loaded and before the screenshot. */
  steps?: (helpers: StepHelpers) => Promise<unknown>;
  /** Matches the console errors that this state causes on purpose. */
  expectedError?: RegExp;
};

/** Keyed by kebab-case state name. The first entry is the screen's typical state. */
export type ScreenStates = Record<string, ScreenState>;
