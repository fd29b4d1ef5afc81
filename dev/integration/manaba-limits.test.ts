import { Readable } from 'node:stream';

import { execaNode } from 'execa';
import { expect, it } from 'vitest';

import { startStubServer } from './stub-server.ts';

const SCRIPT_URL = new URL('./print-manaba-result.ts', import.meta.url);
// V8 aborts the process at this heap size.
const HEAP_CAP_OPTION = '--max-old-space-size=128';

function* generateEndlessPage(): Generator<string> {
  while (true) yield '<p>'.repeat(20_000);
}

it('refuses a manaba page that never ends, under a memory cap', async () => {
  const { origin } = await startStubServer((response) =>
    Readable.from(generateEndlessPage()).pipe(response),
  );

  const { stdout } = await execaNode(SCRIPT_URL, [origin], { nodeOptions: [HEAP_CAP_OPTION] });

  expect(JSON.parse(stdout)).toEqual({ kind: 'error', reason: 'page_too_large' });
});
