import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

/** Returns the path of a file that is deleted when the current test ends. */
export async function writeTemporaryFile(
  fileName: string,
  content: Uint8Array | string,
): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'campus-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = join(directory, fileName);
  await writeFile(filePath, content);
  return filePath;
}
