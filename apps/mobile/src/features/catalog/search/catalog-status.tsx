import { toLocalDate } from '@campus/domain/time';
import { StyleSheet, View } from 'react-native';

import type { Catalog } from '../../../data/catalog/catalog-repository';
import { useFormatters } from '../../../i18n/i18n-provider';
import { RefreshBanner } from '../../../shared/refresh-banner';
import { SectionHeader } from '../../../ui/section';
import { SPACING } from '../../../ui/tokens';
import { useCatalogRefresh } from '../use-catalog-refresh';

/** A heading with the catalog's year and date. After a failed refresh, a banner has the date. */
export function CatalogStatus({ catalog, title }: { catalog: Catalog; title: string }) {
  const { t, formatAcademicYear, formatMonthDay, joinParts } = useFormatters();
  const { status, refresh } = useCatalogRefresh(catalog.academicYear);
  const hasFailed = status.kind === 'failed';
  const date = formatMonthDay(toLocalDate(catalog.fetchedAt));
  const freshness =
    status.kind === 'refreshing' ? t('catalog.refreshing') : t('catalog.dataFrom', { date });

  return (
    <View style={styles.status}>
      {hasFailed && <RefreshBanner fetchedAt={catalog.fetchedAt} onRetry={refresh} />}
      <SectionHeader
        title={title}
        detail={joinParts([formatAcademicYear(catalog.academicYear), !hasFailed && freshness])}
      />
    </View>
  );
}

const styles = StyleSheet.create({ status: { gap: SPACING.sm } });
