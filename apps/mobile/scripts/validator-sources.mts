import path from 'node:path';

import { SCHEMA_BY_VALIDATOR_NAME } from '@campus/domain/api/validator-schemas';
import { Ajv } from 'ajv';
import standalone from 'ajv/dist/standalone/index.js';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../src/data/api');
const HEADER = '// Generated from the API schemas by `npm run generate:validators`. Do not edit.';

// RFC 3339. A pattern is inlined into the generated code, whereas ajv-formats would be imported.
const DATE_TIME_PATTERN =
  /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3])(:[0-5]\d){2}(\.\d+)?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/;

function generateCode(): string {
  const ajv = new Ajv({
    schemas: SCHEMA_BY_VALIDATOR_NAME,
    formats: { 'date-time': DATE_TIME_PATTERN },
    messages: false,
    code: { source: true, esm: true, lines: true },
  });
  return `${HEADER}\n${standalone.default(ajv)}`;
}

function generateDeclarations(): string {
  return [
    HEADER,
    "import type { SCHEMA_BY_VALIDATOR_NAME } from '@campus/domain/api/validator-schemas';",
    "import type { Static } from 'typebox';",
    '',
    'type Schemas = typeof SCHEMA_BY_VALIDATOR_NAME;',
    '',
    ...Object.keys(SCHEMA_BY_VALIDATOR_NAME).map(
      (name) => `export function ${name}(value: unknown): value is Static<Schemas['${name}']>;`,
    ),
    '',
  ].join('\n');
}

/** Compiles the API schemas to plain functions, so that the app bundles no schema library. */
export function generateValidatorSources(): { filePath: string; source: string }[] {
  return [
    { filePath: path.join(OUTPUT_DIRECTORY, 'validators.generated.js'), source: generateCode() },
    {
      filePath: path.join(OUTPUT_DIRECTORY, 'validators.generated.d.ts'),
      source: generateDeclarations(),
    },
  ];
}
