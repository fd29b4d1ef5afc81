import { writeFile } from 'node:fs/promises';

import { generateValidatorSources } from './validator-sources.mts';

for (const { filePath, source } of generateValidatorSources()) await writeFile(filePath, source);
