import { router } from 'expo-router';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';

import { useNow } from '../../data/device-hooks';
import { useLmsLinkQuery } from '../../data/lms/lms-link-queries';
import { useFormatters } from '../../i18n/i18n-provider';
import { SummaryRow } from './summary-row';

export function ManabaRow() {
  const { t, formatRelativeDateTime } = useFormatters();
  const now = useNow();
  const { data: link } = useLmsLinkQuery();
  const rowProps = {
    icon: GraduationCapIcon,
    tint: 'green',
    title: 'manaba',
    onPress: () => router.navigate('/lms-link'),
  } as const;

  if (!link) {
    const badge = { label: t('more.manaba.guestBadge'), tint: 'neutral' } as const;
    // `link` is undefined until the query has answered.
    return (
      <SummaryRow
        {...rowProps}
        summary={t('more.manaba.hint')}
        badge={link === null ? badge : undefined}
      />
    );
  }
  return (
    <SummaryRow
      {...rowProps}
      summary={
        link.lastSyncAt === null
          ? t('more.manaba.notSynced')
          : t('more.manaba.synced', { dateTime: formatRelativeDateTime(link.lastSyncAt, now) })
      }
      badge={
        link.syncState === 'ok'
          ? { label: t('more.manaba.linkedBadge'), tint: 'success' }
          : { label: t('more.manaba.problemBadge'), tint: 'warning' }
      }
    />
  );
}
