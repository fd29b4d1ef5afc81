/** Ends the current JavaScript task, so that pending touches and renders can run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Calls `processBatch` for each slice of `items`, in order. Each further slice is a new task. */
export async function processInBatches<Item>(
  items: readonly Item[],
  batchSize: number,
  processBatch: (batch: Item[], startIndex: number) => void | Promise<void>,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    if (startIndex > 0) await yieldToEventLoop();
    await processBatch(items.slice(startIndex, startIndex + batchSize), startIndex);
  }
}
