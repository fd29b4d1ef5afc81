import { createSerialRunner } from './serial-runner';

it('merges the calls made during a run into one further run', async () => {
  const firstRun = Promise.withResolvers();
  const task = jest.fn().mockReturnValueOnce(firstRun.promise).mockResolvedValue(undefined);
  const run = createSerialRunner(task);
  void run();
  await Promise.resolve();

  const laterRuns = [run(), run(), run()];
  firstRun.resolve();
  await Promise.all(laterRuns);

  expect(task).toHaveBeenCalledTimes(2);
});

it('runs again after a failed run', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('failed')).mockResolvedValue(undefined);
  const run = createSerialRunner(task);
  await expect(run()).rejects.toThrow('failed');

  await expect(run()).resolves.toBeUndefined();
});
