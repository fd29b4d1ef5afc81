import { unzipSync, type UnzipFileInfo } from 'fflate';

import { GtfsError } from './gtfs-error.ts';
import { TABLE_NAMES, type GtfsFiles, type TableName } from './gtfs-table.ts';

const MAX_ARCHIVE_BYTES = 50_000_000;
const MAX_EXTRACTED_BYTES = 50_000_000;

/** Accepts a member inside a directory, and the `.csv` extension that some publishers use. */
function findTableName(memberName: string): TableName | undefined {
  const baseName = /([^/]+)\.(txt|csv)$/i.exec(memberName)?.[1]?.toLowerCase();
  return TABLE_NAMES.find((tableName) => tableName === baseName);
}

export function assertArchiveSize(byteCount: number): void {
  if (byteCount > MAX_ARCHIVE_BYTES) {
    throw new GtfsError(`The archive has ${byteCount} bytes; the limit is ${MAX_ARCHIVE_BYTES}.`);
  }
}

function extractTables(archive: Uint8Array): Record<string, Uint8Array> {
  let extractedBytes = 0;
  // fflate allocates the declared size and never writes beyond it.
  function selectMember({ name, size, originalSize }: UnzipFileInfo): boolean {
    if (findTableName(name) === undefined) return false;
    extractedBytes += Math.max(size, originalSize);
    if (extractedBytes > MAX_EXTRACTED_BYTES) {
      throw new GtfsError(`The extracted tables exceed the limit of ${MAX_EXTRACTED_BYTES} bytes.`);
    }
    return true;
  }

  try {
    return unzipSync(archive, { filter: selectMember });
  } catch (error) {
    if (error instanceof GtfsError) throw error;
    throw new GtfsError('The file is not a readable ZIP archive.', { cause: error });
  }
}

function decodeMember(memberName: string, bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new GtfsError(`${memberName} is not encoded as UTF-8.`, { cause: error });
  }
}

export function readGtfsArchive(archive: Uint8Array): GtfsFiles {
  const files: GtfsFiles = {};
  for (const [memberName, bytes] of Object.entries(extractTables(archive))) {
    const tableName = findTableName(memberName);
    if (tableName === undefined) continue;
    if (tableName in files) throw new GtfsError(`The archive has two files for ${tableName}.`);
    files[tableName] = decodeMember(memberName, bytes);
  }
  return files;
}
