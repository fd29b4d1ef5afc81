import type { Term } from '@campus/domain/calendar/term';
import { router } from 'expo-router';
import DoorOpenIcon from 'lucide-react-native/icons/door-open';
import FileDownIcon from 'lucide-react-native/icons/file-down';
import LibraryBigIcon from 'lucide-react-native/icons/library-big';
import PencilLineIcon from 'lucide-react-native/icons/pencil-line';
import { StyleSheet } from 'react-native';

import type { Catalog } from '../../../data/catalog/catalog-repository';
import { useFormatters } from '../../../i18n/i18n-provider';
import { IconTile } from '../../../ui/icon-tile';
import { ListGroup } from '../../../ui/list-group';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { CatalogStatus } from './catalog-status';
import { SearchPage } from './search-page';

type SearchStartProps = { catalog: Catalog; term: Term | null; onBrowse: () => void };

/** Shown before any input. It fits above the keyboard. */
export function SearchStart({ catalog, term, onBrowse }: SearchStartProps) {
  const { t, formatTerm, formatAcademicYear } = useFormatters();
  const scope = term ? formatTerm(term) : formatAcademicYear(catalog.academicYear);

  return (
    <SearchPage>
      <CatalogStatus catalog={catalog} title={t('catalog.start.title')} />
      <ListGroup>
        <ListRow
          leading={<IconTile icon={LibraryBigIcon} tint="violet" />}
          isTitleBold
          title={t('catalog.start.browse', { scope })}
          subtitle={t('catalog.start.browseHint')}
          onPress={onBrowse}
        />
        <ListRow
          leading={<IconTile icon={FileDownIcon} tint="sky" />}
          isTitleBold
          title={t('catalog.start.import')}
          subtitle={t('catalog.start.importHint')}
          onPress={() => router.replace('/import-courses')}
        />
        <ListRow
          leading={<IconTile icon={PencilLineIcon} tint="orange" />}
          isTitleBold
          title={t('catalog.start.create')}
          subtitle={t('catalog.start.createHint')}
          onPress={() => router.navigate('/course-editor')}
        />
        <ListRow
          leading={<IconTile icon={DoorOpenIcon} tint="green" />}
          isTitleBold
          title={t('catalog.start.importRooms')}
          subtitle={t('catalog.start.importRoomsHint')}
          onPress={() => router.navigate('/import-rooms')}
        />
      </ListGroup>
      <Text variant="caption" color="textSecondary" style={styles.footnote}>
        {t('catalog.start.twinsNote')}
      </Text>
    </SearchPage>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
});
