import { registerTaskAsync } from 'expo-background-task';

import { registerBackgroundTask } from './phone-background-task';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(async () => undefined),
}));

const logger = { logError: jest.fn() };

function runDefinedTask(): Promise<string> {
  return jest.requireMock('expo-task-manager').defineTask.mock.lastCall[1]();
}

it('asks for a run at most every 3 hours', () => {
  registerBackgroundTask(jest.fn(), logger);

  expect(registerTaskAsync).toHaveBeenCalledWith('background-jobs', { minimumInterval: 180 });
});

it('reports success after the jobs resolve', async () => {
  registerBackgroundTask(jest.fn(), logger);

  expect(await runDefinedTask()).toBe('success');
});

it('reports failure when the jobs reject', async () => {
  registerBackgroundTask(() => Promise.reject(new Error('The database is locked.')), logger);

  expect(await runDefinedTask()).toBe('failed');
});
