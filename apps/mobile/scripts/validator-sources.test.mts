import { readFile } from 'node:fs/promises';

import { expect, it } from 'vitest';

import { generateValidatorSources } from './validator-sources.mts';

it.each(generateValidatorSources())(
  'keeps generated file %# current with the API schemas',
  async ({ filePath, source }) => {
    const message = `${filePath} is outdated. Run \`npm run generate:validators\``;
    expect(await readFile(filePath, 'utf8'), message).toBe(source);
  },
);
