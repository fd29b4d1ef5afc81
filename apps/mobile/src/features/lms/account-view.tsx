import type { LmsLink } from '@campus/domain/lms/lms-link';
import CheckIcon from 'lucide-react-native/icons/check';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import UserRoundCheckIcon from 'lucide-react-native/icons/user-round-check';

import { useIsOnline, useNow } from '../../data/device-hooks';
import { useLmsUserId } from '../../data/lms/lms-link-queries';
import { useFormatters } from '../../i18n/i18n-provider';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { LinkHeader } from './link-header';
import { Footnote } from './footnote';
import { PrivacyNotes } from './privacy-notes';
import { ProblemBanner } from './problem-banner';
import { UnlinkButton } from './unlink-button';
import { useSyncNow } from './use-sync-now';

const STATUS_BADGES = {
  synced: { tint: 'success', icon: CheckIcon },
  syncing: { tint: 'accent', icon: RefreshCwIcon },
  attention: { tint: 'warning', icon: CircleAlertIcon },
} as const;

export function AccountView({ link }: { link: LmsLink }) {
  const { t, formatRelativeDateTime } = useFormatters();
  const now = useNow();
  const isOnline = useIsOnline();
  const userId = useLmsUserId();
  const { syncNow, isSyncing, problem: syncProblem } = useSyncNow();

  const linkProblem = link.syncState === 'ok' ? null : link.syncState;
  const problem = isOnline ? (syncProblem ?? linkProblem) : 'offline';
  const idleStatus = linkProblem === null ? 'synced' : 'attention';
  const status = isSyncing ? 'syncing' : idleStatus;
  const lastSyncText =
    link.lastSyncAt === null
      ? t('lms.account.neverSynced')
      : formatRelativeDateTime(link.lastSyncAt, now);

  return (
    <>
      <LinkHeader icon={UserRoundCheckIcon} title={t('lms.account.heading')}>
        <Badge {...STATUS_BADGES[status]} label={t(`lms.account.status.${status}`)} />
      </LinkHeader>
      {problem && <ProblemBanner problem={problem} />}
      <ListGroup>
        {userId !== null && <ListRow title={t('lms.account.userId')} value={userId} />}
        <ListRow title={t('lms.account.lastSync')} value={lastSyncText} />
      </ListGroup>
      <Footnote text={t('lms.account.schedule')} />
      <Button
        icon={RefreshCwIcon}
        label={t('lms.account.syncNow')}
        isDisabled={!isOnline}
        isLoading={isSyncing}
        onPress={syncNow}
      />
      <UnlinkButton />
      <PrivacyNotes />
    </>
  );
}
