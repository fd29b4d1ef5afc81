import { readFile, stat } from 'node:fs/promises';

import { CatalogImportError } from './catalog-import-error.ts';
import { parseCatalog, type Catalog } from './parse-catalog.ts';

// A year's CSV is 8 MB.
const MAX_FILE_BYTES = 100_000_000;

export async function readCatalogFile(filePath: string, academicYear: number): Promise<Catalog> {
  const fileStatus = await stat(filePath);
  if (!fileStatus.isFile()) throw new CatalogImportError(`${filePath} is not a regular file.`);
  if (fileStatus.size > MAX_FILE_BYTES) {
    throw new CatalogImportError(
      `The file has ${fileStatus.size} bytes; the limit is ${MAX_FILE_BYTES}.`,
    );
  }
  return parseCatalog(await readFile(filePath), academicYear);
}
