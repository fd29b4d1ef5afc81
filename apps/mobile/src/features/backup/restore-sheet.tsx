import type { Assignment } from '@campus/domain/assignments/assignment';
import { toLocalDate } from '@campus/domain/time';

import { summarizeBackup } from '../../data/backup/backup';
import { useFormatters } from '../../i18n/i18n-provider';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { CountStrip } from './count-strip';
import type { BackupFlow } from './use-backup-flow';
import { useCurrentSummary } from './use-current-summary';

type RestoreSheetProps = { assignments: readonly Assignment[]; flow: BackupFlow };

export function RestoreSheet({ assignments, flow }: RestoreSheetProps) {
  const { t, formatMonthDay, formatTime } = useFormatters();
  const currentSummary = useCurrentSummary(assignments);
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
      {currentSummary && (
        <Section
          title={t('backup.confirm.currentData')}
          color="danger"
          footnote={t('backup.confirm.currentDataHint')}
        >
          <CountStrip counts={currentSummary} />
        </Section>
      )}
    </Sheet>
  );
}
