import { setImmediate } from 'node:timers/promises';

import type { ContentResponse } from '@campus/domain/api/content';

const BATCH_ITEM_COUNT = 50;

/** Returns the JSON of `response`. Yields between batches, so that other requests are not delayed. */
export async function serializeContent({
  items,
  ...otherFields
}: ContentResponse<unknown>): Promise<Buffer<ArrayBuffer>> {
  const chunks = [Buffer.from('{"items":[')];
  for (let index = 0; index < items.length; index += BATCH_ITEM_COUNT) {
    const itemsJson = JSON.stringify(items.slice(index, index + BATCH_ITEM_COUNT)).slice(1, -1);
    chunks.push(Buffer.from(index === 0 ? itemsJson : `,${itemsJson}`));
    await setImmediate();
  }
  chunks.push(Buffer.from(`],${JSON.stringify(otherFields).slice(1)}`));
  return Buffer.concat(chunks);
}
