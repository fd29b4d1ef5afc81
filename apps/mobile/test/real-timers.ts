import { timeoutManager } from '@tanstack/react-query';

// The app runs on real timers, so queries and jobs settle between a test's steps, outside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The garbage collection timers of inactive queries must not keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timerId) => clearTimeout(timerId),
  clearInterval: (timerId) => clearInterval(timerId),
});
