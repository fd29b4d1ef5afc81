import { toLocalDate } from '@campus/domain/time';
import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import type { Catalog } from '../../../data/catalog/catalog-repository';
import { useIsOnline } from '../../../data/device-hooks';
import { useFormatters } from '../../../i18n/i18n-provider';
import { Banner } from '../../../ui/banner';
import { SectionHeader } from '../../../ui/section';
import { SPACING } from '../../../ui/tokens';
import { useCatalogRefresh } from '../use-catalog-refresh';

/** A heading with the catalog's year and date, under a banner when its last refresh failed. */
export function CatalogStatus({ catalog, title }: { catalog: Catalog; title: string }) {
  const { t, formatAcademicYear, formatMonthDay, joinParts } = useFormatters();
  const isOnline = useIsOnline();
  const { status, refresh } = useCatalogRefresh(catalog.academicYear);
  const date = formatMonthDay(toLocalDate(catalog.fetchedAt));
  const freshness =
    status.kind === 'refreshing' ? t('catalog.refreshing') : t('catalog.dataFrom', { date });

  return (
    <View style={styles.status}>
      {status.kind === 'failed' && (
        <Banner
          tone={isOnline ? 'warning' : 'neutral'}
          icon={isOnline ? CloudAlertIcon : WifiOffIcon}
          title={t(isOnline ? 'catalog.refreshFailed' : 'catalog.offline')}
          message={t('catalog.showingSavedCopy', { date })}
          action={isOnline ? { label: t('common.retry'), onPress: refresh } : undefined}
        />
      )}
      <SectionHeader
        title={title}
        detail={joinParts([formatAcademicYear(catalog.academicYear), freshness])}
      />
    </View>
  );
}

const styles = StyleSheet.create({ status: { gap: SPACING.sm } });
