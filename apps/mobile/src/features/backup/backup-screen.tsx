import { router, usePreventRemove } from 'expo-router';
import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAssignmentsQuery } from '../../data/assignments/assignment-hooks';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ProgressBar } from '../../ui/progress-bar';
import { QueryState } from '../../ui/query-state';
import { StackScreen } from '../../ui/stack-screen';
import { showToast } from '../../ui/toast';
import { SPACING } from '../../ui/tokens';
import { BackupCard } from './backup-card';
import { ProgressCard, RefusalBanner } from './backup-status';
import { CalendarCard } from './calendar-card';
import { RestoreSheet } from './restore-sheet';
import { RestoredSummary } from './restored-summary';
import { useBackupFlow } from './use-backup-flow';

export function BackupScreen() {
  const { t } = useTranslation();
  const assignmentsQuery = useAssignmentsQuery();
  const flow = useBackupFlow();
  const { state } = flow;
  // A restore can wait for a manaba sync, and would overwrite an edit made in the meantime.
  usePreventRemove(state.kind === 'restoring', () =>
    showToast({ message: t('backup.restoring.leaveBlocked') }),
  );

  function renderContent(): ReactNode {
    if (state.kind === 'restoring') {
      const title = t('backup.restoring.title');
      return (
        <EmptyState icon={ArchiveRestoreIcon} title={title} hint={t('backup.restoring.hint')}>
          <View style={styles.progress}>
            <ProgressBar label={title} progress={state.progress} />
          </View>
        </EmptyState>
      );
    }
    if (state.kind === 'restored') {
      const { summary, hasSyncedAssignments } = state;
      return <RestoredSummary summary={summary} hasSyncedAssignments={hasSyncedAssignments} />;
    }
    return (
      <QueryState query={assignmentsQuery}>
        {(assignments) => (
          <>
            <BackupCard assignments={assignments} flow={flow} />
            <CalendarCard assignments={assignments} />
          </>
        )}
      </QueryState>
    );
  }

  function renderFooter(): ReactNode {
    if (state.kind === 'saving' || state.kind === 'checking') {
      return <ProgressCard label={t(`backup.file.${state.kind}`)} progress={state.progress} />;
    }
    if (state.kind === 'refused') return <RefusalBanner reason={state.reason} />;
    if (state.kind !== 'restored') return undefined;
    return (
      <Button label={t('backup.restored.openTimetable')} onPress={() => router.dismissTo('/')} />
    );
  }

  return (
    <StackScreen title={t('backup.title')} footer={renderFooter()}>
      {renderContent()}
      {assignmentsQuery.data && <RestoreSheet assignments={assignmentsQuery.data} flow={flow} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  progress: { width: 220, maxWidth: '100%', marginTop: SPACING.md },
});
