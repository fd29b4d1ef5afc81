import { MINUTE_MS } from '@campus/domain/time';
import { AppState } from 'react-native';

import type { Unsubscribe } from '../subscription';
import type { Clock } from './clock';

function subscribeToMinutes(listener: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    timer = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  function handleTick(): void {
    clearTimeout(timer);
    scheduleTick();
    listener();
  }

  scheduleTick();
  // Timers are suspended in the background, so the time jumps when the app becomes active.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') handleTick();
  });

  return () => {
    clearTimeout(timer);
    appStateSubscription.remove();
  };
}

export const systemClock: Clock = { getNow: () => Date.now(), subscribeToMinutes };
