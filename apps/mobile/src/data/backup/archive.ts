import {
  DecodeUTF8,
  strFromU8,
  strToU8,
  unzipSync,
  Zip,
  ZipPassThrough,
  type UnzipFileInfo,
} from 'fflate';

import { getErrorMessage } from '../../platform/logger/logger';
import { yieldToEventLoop } from '../batches';
import type { BackupTableName, ProgressListener } from './backup';
import { BackupError } from './backup-error';

export const MAX_BACKUP_MEGABYTES = 200;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;
const MAX_JSON_BYTES = 10_000_000;
const MAX_ENTRY_COUNT = 2000;
const BYTES_PER_TASK = 131_072;

/** The first entry, whose name identifies even a truncated file as a backup. */
export const MANIFEST_NAME = 'tsukuba-backup.json';
const FIRST_ENTRY_NAME_OFFSET = 30;
const CHECKSUMS_NAME = 'checksums.json';

/** The content of each entry, by its name, in the order of the archive. */
export type ArchiveEntries = Map<string, Uint8Array>;

export function getTableEntryName(tableName: BackupTableName): string {
  return `tables/${tableName}.json`;
}

export function encodeJson(value: unknown): Uint8Array {
  return strToU8(JSON.stringify(value));
}

/** Returns a function that counts one entry, and throws once the entries exceed a limit. */
export function createLimitChecker(): (name: string, byteCount: number) => void {
  let entryCount = 0;
  let totalBytes = 0;
  return (name, byteCount) => {
    entryCount += 1;
    totalBytes += byteCount;
    const isJsonTooLarge = name.endsWith('.json') && byteCount > MAX_JSON_BYTES;
    if (isJsonTooLarge || entryCount > MAX_ENTRY_COUNT || totalBytes > MAX_BACKUP_BYTES) {
      const details = `entry ${entryCount} has ${byteCount} bytes, total ${totalBytes}`;
      throw new BackupError('too_large', `Archive limit exceeded: ${details}.`);
    }
  };
}

/** Pushes `bytes` to `stream` one slice per task, and ends the stream. */
async function pushInSlices(
  stream: { push: (slice: Uint8Array, isFinal: boolean) => void },
  bytes: Uint8Array,
): Promise<void> {
  for (let start = 0; start < bytes.length; start += BYTES_PER_TASK) {
    stream.push(bytes.subarray(start, start + BYTES_PER_TASK), false);
    await yieldToEventLoop();
  }
  stream.push(new Uint8Array(), true);
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Writes an uncompressed ZIP archive, and appends the checksums of `entries`. */
export async function writeArchive(
  entries: ArchiveEntries,
  onProgress: ProgressListener,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const checkLimits = createLimitChecker();

  async function addEntry(name: string, bytes: Uint8Array): Promise<number> {
    checkLimits(name, bytes.length);
    const entry = new ZipPassThrough(name);
    archive.add(entry);
    await pushInSlices(entry, bytes);
    return entry.crc >>> 0;
  }

  const checksums = new Map<string, number>();
  for (const [name, bytes] of entries) {
    checksums.set(name, await addEntry(name, bytes));
    onProgress(checksums.size / entries.size);
  }
  await addEntry(CHECKSUMS_NAME, encodeJson(Object.fromEntries(checksums)));
  archive.end();
  return concatenateChunks(chunks);
}

/** Extracts the entries that `isSelected` accepts. Nothing is inflated, whatever the headers claim. */
export function extractEntries(
  bytes: Uint8Array,
  isSelected: (name: string) => boolean = () => true,
): ArchiveEntries {
  const nameEnd = FIRST_ENTRY_NAME_OFFSET + MANIFEST_NAME.length;
  if (strFromU8(bytes.subarray(FIRST_ENTRY_NAME_OFFSET, nameEnd), true) !== MANIFEST_NAME) {
    throw new BackupError('not_backup', `First entry: expected ${MANIFEST_NAME}.`);
  }
  const checkLimits = createLimitChecker();

  function shouldExtractEntry({ name, size, originalSize, compression }: UnzipFileInfo): boolean {
    checkLimits(name, Math.max(size, originalSize));
    if (!isSelected(name)) return false;
    if (compression !== 0) throw new Error(`compression: expected 0, received ${compression}`);
    return true;
  }

  try {
    return new Map(Object.entries(unzipSync(bytes, { filter: shouldExtractEntry })));
  } catch (error) {
    if (error instanceof BackupError) throw error;
    throw new BackupError('damaged', `Invalid archive: ${getErrorMessage(error)}.`);
  }
}

export async function readJsonEntry(entries: ArchiveEntries, name: string): Promise<unknown> {
  const bytes = entries.get(name);
  if (!bytes) throw new BackupError('damaged', `Entry ${name} is missing.`);
  const parts: string[] = [];
  try {
    await pushInSlices(new DecodeUTF8((part) => parts.push(part)), bytes);
    return JSON.parse(parts.join(''));
  } catch (error) {
    // The error's own message quotes the content.
    const cause = error instanceof SyntaxError ? 'JSON' : 'UTF-8';
    throw new BackupError('damaged', `Entry ${name}: invalid ${cause}.`);
  }
}

/** fflate computes a CRC-32 only while it writes an entry, and verifies none while it reads. */
async function computeChecksum(name: string, bytes: Uint8Array): Promise<number> {
  const entry = new ZipPassThrough(name);
  entry.ondata = () => {};
  await pushInSlices(entry, bytes);
  return entry.crc >>> 0;
}

/** Throws unless the archive holds exactly the entries, and the content, that were written. */
export async function verifyChecksums(
  entries: ArchiveEntries,
  onProgress: ProgressListener,
): Promise<void> {
  const checksums = new Map(Object.entries((await readJsonEntry(entries, CHECKSUMS_NAME)) ?? {}));
  const contentEntries = [...entries].filter(([name]) => name !== CHECKSUMS_NAME);
  if (contentEntries.length !== checksums.size) {
    const counts = `expected ${checksums.size}, received ${contentEntries.length}`;
    throw new BackupError('damaged', `Entry count: ${counts}.`);
  }
  for (const [index, [name, bytes]] of contentEntries.entries()) {
    if ((await computeChecksum(name, bytes)) !== checksums.get(name)) {
      throw new BackupError('damaged', `Entry ${index}: checksum mismatch.`);
    }
    onProgress((index + 1) / contentEntries.length);
  }
}
