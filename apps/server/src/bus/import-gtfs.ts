import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import type { Database } from '../database/database.ts';
import { parseGtfs } from './gtfs/parse-gtfs.ts';
import { assertArchiveSize, readGtfsArchive } from './gtfs/read-archive.ts';
import { saveFeed } from './save-feed.ts';

const USAGE =
  'Usage: npm run import:gtfs -- <zip> --feed-id <id> [--trip-updates-url <url>] [--alerts-url <url>]';
const FEED_ID_PATTERN = /^[\w-]{1,40}$/;

function parseUrlOption(name: string, value: string | undefined): string | undefined {
  if (value === undefined) return undefined;
  const url = URL.parse(value);
  if (url?.protocol !== 'http:' && url?.protocol !== 'https:') {
    throw new Error(`--${name} must be an HTTP or HTTPS URL, received "${value}".`);
  }
  // fetch rejects such a URL, with an error that would put the password in the server's log.
  if (url.username || url.password) {
    throw new Error(`--${name} must not contain a user name or password.`);
  }
  return url.href;
}

function parseImportArguments(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'feed-id': { type: 'string' },
      'trip-updates-url': { type: 'string' },
      'alerts-url': { type: 'string' },
    },
  });
  const [archivePath] = positionals;
  const id = values['feed-id'];
  if (archivePath === undefined || positionals.length > 1 || id === undefined) {
    throw new Error(USAGE);
  }
  if (!FEED_ID_PATTERN.test(id)) {
    throw new Error(`--feed-id must be 1 to 40 letters, digits, "-" or "_", received "${id}".`);
  }
  return {
    archivePath,
    id,
    tripUpdatesUrl: parseUrlOption('trip-updates-url', values['trip-updates-url']),
    alertsUrl: parseUrlOption('alerts-url', values['alerts-url']),
  };
}

/** Runs `import:gtfs` with the command's arguments and returns the report. */
export async function importGtfs(database: Database, args: string[]): Promise<string> {
  const { archivePath, ...feed } = parseImportArguments(args);
  assertArchiveSize((await stat(archivePath)).size);
  const schedule = parseGtfs(readGtfsArchive(await readFile(archivePath)), feed.id);
  return database
    .transaction()
    .execute((transaction) => saveFeed(transaction, { ...feed, schedule }));
}
