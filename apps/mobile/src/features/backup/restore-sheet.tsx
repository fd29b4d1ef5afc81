import { toLocalDate } from '@campus/domain/time';

import { summarizeBackup } from '../../data/backup/backup';
import { useFormatters } from '../../i18n/i18n-provider';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { CountStrip } from './count-strip';
import type { BackupFlow } from './use-backup-flow';

export function RestoreSheet({ flow }: { flow: BackupFlow }) {
  const { t, formatMonthDay, formatTime } = useFormatters();
  const { state, confirmRestore, cancelRestore } = flow;
  const backup = state.kind === 'confirming' ? state.backup : null;

  return (
    <Sheet
      isOpen={backup !== null}
      onClose={cancelRestore}
      title={t('backup.confirm.title')}
      message={t('backup.confirm.message')}
      footer={
        backup && (
          <ButtonRow>
            <Button variant="secondary" label={t('common.cancel')} onPress={cancelRestore} />
            <Button
              variant="danger"
              label={t('backup.confirm.restore')}
              onPress={() => confirmRestore(backup)}
            />
          </ButtonRow>
        )
      }
    >
      {backup && (
        <Section
          title={t('backup.confirm.savedAt', {
            year: toLocalDate(backup.createdAt).slice(0, 4),
            date: formatMonthDay(toLocalDate(backup.createdAt)),
            time: formatTime(backup.createdAt),
          })}
        >
          <CountStrip counts={summarizeBackup(backup)} />
        </Section>
      )}
    </Sheet>
  );
}
