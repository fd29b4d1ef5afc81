import FileXIcon from 'lucide-react-native/icons/file-x';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_BACKUP_MEGABYTES } from '../../data/backup/archive';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import type { BackupRefusal } from './use-backup-flow';

export function ProgressCard({ label, progress }: { label: string; progress: number }) {
  return (
    <Card style={styles.card}>
      <Text variant="label">{label}</Text>
      <ProgressBar label={label} progress={progress} />
    </Card>
  );
}

export function RefusalBanner({ reason }: { reason: BackupRefusal }) {
  const { t } = useTranslation();
  const needsUpdate = reason === 'newer_version';
  return (
    <Banner
      tone={needsUpdate ? 'warning' : 'danger'}
      icon={needsUpdate ? RefreshCwIcon : FileXIcon}
      title={t(`backup.error.${reason}.title`)}
      message={t(`backup.error.${reason}.message`, { megabytes: MAX_BACKUP_MEGABYTES })}
    />
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
