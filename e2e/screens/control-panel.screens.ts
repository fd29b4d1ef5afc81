import type { ScreenStates } from '../screenshots/screen-state.ts';

export const states: ScreenStates = {
  open: { route: '/', typicalWeek: true, steps: ({ tap }) => tap('Sample data') },
};
