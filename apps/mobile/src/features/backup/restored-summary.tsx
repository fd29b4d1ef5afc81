import { router } from 'expo-router';
import CheckIcon from 'lucide-react-native/icons/check';
import LinkIcon from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BackupSummary } from '../../data/backup/backup';
import { useLmsLinkQuery } from '../../data/lms/lms-link-queries';
import { EmptyState } from '../../ui/empty-state';
import { IconTile } from '../../ui/icon-tile';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { SPACING } from '../../ui/tokens';
import { CountStrip } from './count-strip';

type RestoredSummaryProps = { summary: BackupSummary; hasSyncedAssignments: boolean };

export function RestoredSummary({ summary, hasSyncedAssignments }: RestoredSummaryProps) {
  const { t } = useTranslation();
  const isUnlinked = useLmsLinkQuery().data === null;

  return (
    <View style={styles.container}>
      <View>
        <EmptyState
          icon={CheckIcon}
          tint="success"
          title={t('backup.restored.title')}
          hint={t('backup.restored.hint')}
        />
      </View>
      <CountStrip counts={summary} isOnBackground />
      {hasSyncedAssignments && isUnlinked && (
        <ListGroup>
          <ListRow
            isTitleBold
            leading={<IconTile icon={LinkIcon} />}
            title={t('backup.restored.linkLms')}
            subtitle={t('backup.restored.linkLmsHint')}
            onPress={() => router.navigate('/lms-link')}
          />
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
});
