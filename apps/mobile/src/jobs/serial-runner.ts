/**
 * Returns a function that runs `task`, never concurrently. Calls made during a run share one
 * further run, so each caller's promise covers a run that started after its call.
 */
export function createSerialRunner(task: () => Promise<void>): () => Promise<void> {
  let lastRun: Promise<void> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;

  function startQueuedRun(): Promise<void> {
    queuedRun = null;
    return task();
  }

  return () => {
    // A failed run rejects for its own callers and does not stop the next run.
    queuedRun ??= lastRun.then(startQueuedRun, startQueuedRun);
    lastRun = queuedRun;
    return queuedRun;
  };
}
