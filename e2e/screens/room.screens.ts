import type { ScreenState, ScreenStates } from '../screenshots/screen-state.ts';

function createRoomState(room: string): ScreenState {
  return { route: `/room?name=${encodeURIComponent(room)}` };
}

// The map mounts only after the buildings are read, which can be after the first idle frame.
const waitForStop: ScreenState['steps'] = ({ waitForText }) =>
  waitForText('最寄りのバス停', 'Nearest stop');

export const states: ScreenStates = {
  located: { ...createRoomState('3A402'), steps: waitForStop },
  'several-rooms': { ...createRoomState('人社A823,7C202'), steps: waitForStop },
  unknown: createRoomState('研究室'),
  'tiles-failed': { ...createRoomState('3A402'), map: { isFailing: true }, steps: waitForStop },
  loading: { ...createRoomState('3A402'), cachedAt: null, sourceFaults: { buildings: 'hang' } },
  failure: { ...createRoomState('3A402'), cachedAt: null, sourceFaults: { buildings: 'fail' } },
};
