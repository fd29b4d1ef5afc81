import type { Assignment } from '@campus/domain/assignments/assignment';
import ArchiveIcon from 'lucide-react-native/icons/archive';
import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { ActionCard } from './action-card';
import { CountStrip } from './count-strip';
import type { BackupFlow } from './use-backup-flow';
import { useCurrentSummary } from './use-current-summary';

type BackupCardProps = { assignments: readonly Assignment[]; flow: BackupFlow };

/** On a phone without data, restoring is the main action. */
export function BackupCard({ assignments, flow }: BackupCardProps) {
  const { t } = useTranslation();
  const summary = useCurrentSummary(assignments);
  const isEmpty = summary === null;

  const saveButton = (
    <Button
      key="save"
      label={t('backup.file.save')}
      icon={ShareIcon}
      size="medium"
      variant={isEmpty ? 'tinted' : 'primary'}
      isLoading={flow.state.kind === 'saving'}
      onPress={flow.saveBackup}
    />
  );
  const restoreButton = (
    <Button
      key="restore"
      label={t('backup.file.restore')}
      icon={ArchiveRestoreIcon}
      size="medium"
      variant={isEmpty ? 'primary' : 'tinted'}
      isLoading={flow.state.kind === 'checking'}
      onPress={flow.chooseBackup}
    />
  );

  return (
    <ActionCard
      icon={ArchiveIcon}
      tint="accent"
      title={t(isEmpty ? 'backup.file.emptyTitle' : 'backup.file.title')}
      hint={t(isEmpty ? 'backup.file.emptyHint' : 'backup.file.hint')}
    >
      {summary && <CountStrip counts={summary} />}
      <View style={styles.buttons}>
        {isEmpty ? [restoreButton, saveButton] : [saveButton, restoreButton]}
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {t('backup.file.footnote')}
      </Text>
    </ActionCard>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
});
