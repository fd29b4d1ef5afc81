import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppContext } from '../../data/app-context-hooks';
import { summarizeBackup, type Backup, type BackupSummary } from '../../data/backup/backup';
import type { BackupRejection } from '../../data/backup/backup-error';
import { shareBackup } from '../../data/backup/create-backup';
import { readBackup } from '../../data/backup/read-backup';
import { runOpenJobs } from '../../jobs/open-jobs';
import { restoreBackup } from '../../jobs/restore-backup';
import { getErrorMessage } from '../../platform/logger/logger';
import { showErrorToast } from '../../ui/toast';

export type BackupRefusal = BackupRejection | 'too_many_photos';

type BackupFlowState =
  | { kind: 'idle' }
  | { kind: 'saving' | 'checking' | 'restoring'; progress: number }
  | { kind: 'refused'; reason: BackupRefusal }
  | { kind: 'confirming'; backup: Backup }
  | { kind: 'restored'; summary: BackupSummary; hasSyncedAssignments: boolean };

export type BackupFlow = {
  state: BackupFlowState;
  saveBackup: () => void;
  chooseBackup: () => void;
  confirmRestore: (backup: Backup) => void;
  cancelRestore: () => void;
};

const IDLE: BackupFlowState = { kind: 'idle' };

export function useBackupFlow(): BackupFlow {
  const { t } = useTranslation();
  const context = useAppContext();
  const { files, logger, device } = context.services;
  const [state, setState] = useState(IDLE);
  const isRunningRef = useRef(false);

  /** Runs one step at a time. A failure is shown in a toast, which outlives the screen. */
  function runStep(failureMessage: string, step: () => Promise<BackupFlowState>): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    void step()
      .catch((error: unknown) => {
        logger.logError(`Backup step failed: ${getErrorMessage(error)}`);
        showErrorToast(failureMessage);
        return IDLE;
      })
      .then((nextState) => {
        isRunningRef.current = false;
        setState(nextState);
      });
  }

  function startProgress(kind: 'saving' | 'checking' | 'restoring') {
    setState({ kind, progress: 0 });
    return (progress: number) => setState({ kind, progress });
  }

  async function saveFile(): Promise<BackupFlowState> {
    const { kind } = await shareBackup(context, startProgress('saving'));
    return kind === 'too_large' ? { kind: 'refused', reason: 'too_many_photos' } : IDLE;
  }

  async function checkFile(): Promise<BackupFlowState> {
    const file = await files.pickFile();
    if (!file) return IDLE;
    const result = await readBackup(file, startProgress('checking'));
    if (result.kind === 'ok') return { kind: 'confirming', backup: result.backup };
    logger.logError(`Backup refused as ${result.kind}. ${result.cause}`);
    return { kind: 'refused', reason: result.kind };
  }

  async function restoreData(backup: Backup): Promise<BackupFlowState> {
    await restoreBackup(context, backup, startProgress('restoring'));
    device.playHaptic('success');
    // The restored courses, exams and synced assignments are as old as the backup.
    void runOpenJobs(context);
    const hasSyncedAssignments = backup.tables.assignments.some(({ source }) => source === 'lms');
    return { kind: 'restored', summary: summarizeBackup(backup), hasSyncedAssignments };
  }

  return {
    state,
    saveBackup: () => runStep(t('common.saveFailed'), saveFile),
    chooseBackup: () => runStep(t('backup.error.unreadable'), checkFile),
    confirmRestore: (backup) => runStep(t('backup.error.restoreFailed'), () => restoreData(backup)),
    cancelRestore: () => setState((current) => (current.kind === 'confirming' ? IDLE : current)),
  };
}
