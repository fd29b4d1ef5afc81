import { toIsoString } from '@campus/domain/time';
import { File, Paths } from 'expo-file-system';

import type { Clock } from '../clock/clock';
import type { Logger } from './logger';

const MAX_LINE_COUNT = 200;
const MAX_MESSAGE_LENGTH = 500;

function appendLine(line: string): void {
  const logFile = new File(Paths.cache, 'errors.log');
  const previousLines = logFile.exists ? logFile.textSync().split('\n') : [];
  logFile.writeSync([...previousLines, line].slice(-MAX_LINE_COUNT).join('\n'));
}

/** Keeps the latest errors in `errors.log` in the app's cache directory, which no backup includes. */
export function createPhoneLogger(clock: Clock): Logger {
  return {
    logError: (message) => {
      const singleLineMessage = message.slice(0, MAX_MESSAGE_LENGTH).replace(/\s+/g, ' ');
      const line = `${toIsoString(clock.getNow())} ${singleLineMessage}`;
      try {
        appendLine(line);
      } catch (error) {
        // The caller is already handling a failure, which can be the same full disk.
        console.warn(`Writing errors.log failed for "${line}".`, error);
      }
    },
  };
}
