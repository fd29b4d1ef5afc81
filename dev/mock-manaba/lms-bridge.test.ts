import { afterEach, beforeEach, expect, it } from 'vitest';

import { startLmsBridge, type LmsBridge } from './lms-bridge.ts';
import { SAMPLE_CREDENTIALS } from './mock-state.ts';

let bridge: LmsBridge;

beforeEach(async () => {
  bridge = await startLmsBridge();
});

afterEach(() => bridge.close());

async function postJson(path: string, body: object): Promise<unknown> {
  const headers = { 'content-type': 'application/json' };
  const init = { method: 'POST', headers, body: JSON.stringify(body) };
  return (await fetch(bridge.url + path, init)).json();
}

it('signs in with the sample account', async () => {
  const body = { credentials: SAMPLE_CREDENTIALS, options: { isConsentGranted: false } };
  expect(await postJson('/sign-in', body)).toMatchObject({ kind: 'listed', items: { length: 4 } });
});

it('applies a command to the mock that the client reads', async () => {
  await postJson('/apply-command', { kind: 'change_password' });
  expect(await postJson('/fetch-assignments', SAMPLE_CREDENTIALS)).toEqual({ kind: 'auth_failed' });
});
