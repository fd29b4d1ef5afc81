import { expect, it } from 'vitest';

import { createEmptyCollection, getCollectionResponse } from './collection.ts';

const FULL_REQUEST = { term: undefined, sinceRevision: null, nextCursor: 'cursor' };

it('prepares one response for 200 concurrent requests', async () => {
  const collection = createEmptyCollection();
  const responses = await Promise.all(
    Array.from({ length: 200 }, () => getCollectionResponse(collection, FULL_REQUEST)),
  );
  expect(new Set(responses).size).toBe(1);
});

it('caches at most 32 responses', async () => {
  const collection = createEmptyCollection();
  for (let sinceRevision = 0; sinceRevision < 100; sinceRevision += 1) {
    await getCollectionResponse(collection, { ...FULL_REQUEST, sinceRevision });
  }
  expect(collection.responseCache.size).toBe(32);
});

it('keeps a response in use while others are evicted', async () => {
  const collection = createEmptyCollection();
  const fullResponse = await getCollectionResponse(collection, FULL_REQUEST);
  for (let sinceRevision = 0; sinceRevision < 100; sinceRevision += 1) {
    await getCollectionResponse(collection, { ...FULL_REQUEST, sinceRevision });
    await getCollectionResponse(collection, FULL_REQUEST);
  }
  expect(await getCollectionResponse(collection, FULL_REQUEST)).toBe(fullResponse);
});
