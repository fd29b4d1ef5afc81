import type { LmsLink } from '@campus/domain/lms/lms-link';
import { router } from 'expo-router';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';

import { useNow } from '../../data/device-hooks';
import { useLmsLinkQuery } from '../../data/lms/lms-link-queries';
import { useFormatters } from '../../i18n/i18n-provider';
import { IconTile } from '../../ui/icon-tile';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';

export function AccountSection() {
  const { t, formatRelativeDateTime } = useFormatters();
  const now = useNow();
  const { data: link } = useLmsLinkQuery();

  function describeLink({ syncState, lastSyncAt }: LmsLink): string {
    if (syncState !== 'ok') return t('settings.account.needsAttention');
    if (lastSyncAt === null) return t('settings.account.linked');
    return t('settings.account.lastSynced', { dateTime: formatRelativeDateTime(lastSyncAt, now) });
  }

  const linkedTint = link?.syncState === 'ok' ? 'success' : 'warning';
  return (
    <Section title={t('settings.account.title')}>
      <ListGroup>
        <ListRow
          isTitleBold
          leading={<IconTile icon={GraduationCapIcon} tint={link ? linkedTint : 'accent'} />}
          title="manaba"
          subtitle={link ? describeLink(link) : t('settings.account.guest')}
          onPress={() => router.navigate('/lms-link')}
        />
      </ListGroup>
    </Section>
  );
}
