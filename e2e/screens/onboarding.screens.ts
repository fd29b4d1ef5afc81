import type { ScreenStates } from '../screenshots/screen-state.ts';

export const states: ScreenStates = {
  choice: { route: '/', settings: { isOnboarded: false } },
};
