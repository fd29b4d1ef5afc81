import type { LmsResult } from '@campus/domain/lms/lms-result';

import type { Fetch } from './fetch-adapter';
import { createManabaClient } from './manaba-client';

function fetchAssignments(fetch: Fetch): Promise<LmsResult> {
  const origins = { manabaOrigin: 'https://manaba.example', idpOrigin: 'https://idp.example' };
  const client = createManabaClient({ ...origins, fetch, getNow: () => 0 });
  return client.fetchAssignments({ userId: 's2610001', password: 'secret' });
}

afterEach(() => {
  jest.useRealTimers();
});

it("disables the platform's redirects and cookie jar", async () => {
  const fetch = jest.fn().mockRejectedValue(new Error('offline'));
  await fetchAssignments(fetch);
  expect(fetch).toHaveBeenCalledWith(
    'https://manaba.example/ct/home_library_query',
    expect.objectContaining({ redirect: 'manual', credentials: 'omit' }),
  );
});

it("returns a network failure without the error's text", async () => {
  const result = await fetchAssignments(() => Promise.reject(new Error('j_password=secret')));
  expect(result).toEqual({ kind: 'error', reason: 'network' });
});

it.each([
  [19_999, []],
  [20_000, [[{ kind: 'error', reason: 'timeout' }]]],
])('after %d ms without a response, has returned %j', async (elapsedMs, expectedCalls) => {
  jest.useFakeTimers();
  const onResult = jest.fn();
  void fetchAssignments(
    (_url, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  ).then(onResult);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  expect(onResult.mock.calls).toEqual(expectedCalls);
});
