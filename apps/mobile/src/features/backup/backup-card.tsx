import type { Assignment } from '@campus/domain/assignments/assignment';
import ArchiveIcon from 'lucide-react-native/icons/archive';
import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listPhotoPaths } from '../../data/backup/backup';
import { useTimetable } from '../../data/timetable/timetable-hooks';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { ActionCard } from './action-card';
import { CountStrip } from './count-strip';
import type { BackupFlow } from './use-backup-flow';

type BackupCardProps = { assignments: readonly Assignment[]; flow: BackupFlow };

/** On a phone without data, restoring is the main action. */
export function BackupCard({ assignments, flow }: BackupCardProps) {
  const { t } = useTranslation();
  const { registrations, events } = useTimetable();
  const counts = {
    courses: registrations.length,
    events: events.length,
    assignments: assignments.length,
    photos: listPhotoPaths(events).length,
  };
  const isEmpty = Object.values(counts).every((count) => count === 0);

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
      {!isEmpty && <CountStrip counts={counts} />}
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
