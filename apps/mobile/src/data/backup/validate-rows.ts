import { ValidationError } from 'yup';

import type { PersonalSchema } from '../../database/personal-schema';
import { processInBatches } from '../batches';
import type { BackupTableName } from './backup';
import { BackupError } from './backup-error';
import { ROW_SCHEMAS, UNIQUE_KEY_GETTERS } from './row-schemas';

// A registration, with its two courses and their slots, takes the longest to validate.
const REGISTRATIONS_PER_TASK = 5;
const ROWS_PER_TASK = 100;

function validateRow<Name extends BackupTableName>(
  name: Name,
  row: unknown,
): asserts row is PersonalSchema[Name] {
  try {
    ROW_SCHEMAS[name].validateSync(row, { strict: true });
  } catch (error) {
    // The error's own message quotes the value.
    const location = ValidationError.isError(error) ? error.path || 'row' : 'JSON column';
    throw new BackupError('damaged', `Table ${name}: invalid ${location}.`);
  }
}

/** Throws a `BackupError` unless the app can store and display each of `rows`. */
export async function validateRows<Name extends BackupTableName>(
  name: Name,
  rows: unknown,
): Promise<PersonalSchema[Name][]> {
  if (!Array.isArray(rows)) throw new BackupError('damaged', `Table ${name}: expected an array.`);
  const validRows: PersonalSchema[Name][] = [];
  const constraints = UNIQUE_KEY_GETTERS[name].map((getKey) => ({ getKey, keys: new Set() }));
  const batchSize = name === 'registrations' ? REGISTRATIONS_PER_TASK : ROWS_PER_TASK;

  await processInBatches<unknown>(rows, batchSize, (batch) => {
    for (const row of batch) {
      validateRow(name, row);
      for (const { getKey, keys } of constraints) {
        const key = getKey(row);
        if (keys.has(key)) throw new BackupError('damaged', `Table ${name}: duplicate key.`);
        if (key !== null) keys.add(key);
      }
      validRows.push(row);
    }
  });
  return validRows;
}
