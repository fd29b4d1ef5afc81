import type { ScreenState, ScreenStates } from '../screenshots/screen-state.ts';

function createRoomState(room: string): ScreenState {
  return { route: `/room?name=${encodeURIComponent(room)}` };
}

export const states: ScreenStates = {
  located: createRoomState('3A402'),
  'several-rooms': createRoomState('人社A823,7C202'),
  unknown: createRoomState('研究室'),
  'tiles-failed': { ...createRoomState('3A402'), map: { isFailing: true } },
  loading: { ...createRoomState('3A402'), cachedAt: null, sourceFaults: { buildings: 'hang' } },
  failure: { ...createRoomState('3A402'), cachedAt: null, sourceFaults: { buildings: 'fail' } },
};
