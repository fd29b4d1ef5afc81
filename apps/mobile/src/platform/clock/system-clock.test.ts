import { AppState } from 'react-native';

import { systemClock } from './system-clock';

const listener = jest.fn();

beforeEach(() => {
  listener.mockClear();
  jest.useFakeTimers({ now: Date.parse('2027-01-26T09:52:45+09:00') });
});
afterEach(() => jest.useRealTimers());

it.each([
  [14_999, 0],
  [15_000, 1],
  [75_000, 2],
])('has ticked after %i ms from 09:52:45 exactly %i times', (elapsedMs, expectedCount) => {
  systemClock.subscribeToMinutes(listener);

  jest.advanceTimersByTime(elapsedMs);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it('ticks when the app becomes active', () => {
  systemClock.subscribeToMinutes(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

it('stops ticking after unsubscribing', () => {
  const unsubscribe = systemClock.subscribeToMinutes(listener);

  unsubscribe();
  jest.advanceTimersByTime(120_000);

  expect(listener).not.toHaveBeenCalled();
});
