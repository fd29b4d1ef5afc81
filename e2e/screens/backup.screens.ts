import { readFileSync } from 'node:fs';

import { rewriteBackup } from '@campus/mobile/test/backup-builder.ts';

import type { ScreenState, ScreenStates } from '../screenshots/screen-state.ts';

const route = '/backup';
const populated: ScreenState = { route, typicalWeek: true };
const BACKUP_URL = new URL('../../apps/mobile/test/fixtures/version-1/backup.zip', import.meta.url);
const BACKUP = new Uint8Array(readFileSync(BACKUP_URL));
const NEWER_MANIFEST = { 'tsukuba-backup.json': '{"version":999,"createdAt":0}' };

function chooseFile(content: string | Uint8Array): ScreenState {
  return {
    ...populated,
    pickedFile: { name: 'backup.zip', content },
    steps: ({ tap }) => tap('ファイルから復元', 'Restore from a backup'),
  };
}

const restored: ScreenState = {
  ...chooseFile(BACKUP),
  // The fixture predates the sample quests, whose completion toast would cover the screen.
  content: { quests: [] },
  steps: async ({ tap, waitForText }) => {
    await tap('ファイルから復元', 'Restore from a backup');
    await waitForText('復元しますか？', 'Restore this backup?');
    await tap('復元する', 'Restore');
  },
};

export const states: ScreenStates = {
  idle: populated,
  calendar: {
    ...populated,
    steps: async ({ tap, scrollToText }) => {
      await tap('2026年度', 'AY 2026');
      await scrollToText('書き出す', 'Export calendar');
    },
  },
  empty: { route },
  saving: {
    ...populated,
    statementFault: { pattern: 'from "importedRooms" order by rowid', fault: 'hang' },
    steps: ({ tap }) => tap('バックアップを保存', 'Save a backup'),
  },
  confirm: chooseFile(BACKUP),
  restoring: {
    ...restored,
    statementFault: { pattern: 'delete from "importedRooms"', fault: 'hang' },
  },
  restored,
  'restore-failed': {
    ...restored,
    statementFault: { pattern: 'delete from "importedRooms"', fault: 'fail' },
    expectedError: /Backup step failed/,
  },
  damaged: { ...chooseFile(BACKUP.slice(0, 1000)), expectedError: /Backup refused/ },
  'not-backup': { ...chooseFile('GB40601'), expectedError: /Backup refused/ },
  'newer-version': {
    ...chooseFile(rewriteBackup(BACKUP, NEWER_MANIFEST)),
    expectedError: /Backup refused/,
  },
};
