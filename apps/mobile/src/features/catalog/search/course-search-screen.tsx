import { useLocalSearchParams } from 'expo-router';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import { useDeferredValue, useState } from 'react';
import { Keyboard } from 'react-native';

import { useSelectedTerm } from '../../../data/calendar/calendar-hooks';
import { useFormatters } from '../../../i18n/i18n-provider';
import { IconButton } from '../../../ui/icon-button';
import { SearchField } from '../../../ui/search-field';
import { StackScreen } from '../../../ui/stack-screen';
import { CatalogGate } from '../catalog-gate';
import { useCatalogRefresh } from '../use-catalog-refresh';
import { CreateCourseButton } from './create-course-button';
import { FilterBar } from './filter-bar';
import {
  FILTER_DAYS,
  FILTER_PERIODS,
  hasFilterBesidesTerm,
  NO_FILTERS,
  type SearchFilters,
} from './search-filters';
import { SearchPage } from './search-page';
import { SearchResults } from './search-results';
import { SearchStart } from './search-start';

export function CourseSearchScreen() {
  const { t } = useFormatters();
  const { academicYear, term } = useSelectedTerm();
  const params = useLocalSearchParams<{ day?: string; period?: string }>();
  const [filters, setFilters] = useState<SearchFilters>({
    ...NO_FILTERS,
    term,
    days: FILTER_DAYS.filter((day) => day === Number(params.day)),
    periods: FILTER_PERIODS.filter((period) => period === Number(params.period)),
  });
  const [text, setText] = useState('');
  const [isBrowsing, setIsBrowsing] = useState(false);
  const searchText = useDeferredValue(text).trim();
  const hasInput = isBrowsing || searchText !== '' || hasFilterBesidesTerm(filters);

  function startBrowsing() {
    Keyboard.dismiss();
    setIsBrowsing(true);
  }

  function changeFilters(changes: Partial<SearchFilters>) {
    setFilters({ ...filters, ...changes });
    setIsBrowsing(true);
  }

  return (
    <StackScreen
      title={t('catalog.title')}
      navigation="close"
      action={<RefreshButton academicYear={academicYear} />}
      isScrollable={false}
      toolbar={
        <>
          <SearchField
            label={t('catalog.searchLabel')}
            value={text}
            onChangeText={setText}
            autoFocus={params.day === undefined}
          />
          <FilterBar filters={filters} onChange={changeFilters} />
        </>
      }
    >
      <CatalogGate
        academicYear={academicYear}
        renderPlaceholder={(placeholder) => (
          <SearchPage>
            {placeholder}
            <CreateCourseButton />
          </SearchPage>
        )}
      >
        {(catalog) =>
          hasInput ? (
            <SearchResults
              catalog={catalog}
              text={searchText}
              filters={filters}
              onChangeFilters={changeFilters}
            />
          ) : (
            <SearchStart catalog={catalog} term={filters.term} onBrowse={startBrowsing} />
          )
        }
      </CatalogGate>
    </StackScreen>
  );
}

function RefreshButton({ academicYear }: { academicYear: number }) {
  const { t } = useFormatters();
  const { status, refresh } = useCatalogRefresh(academicYear);
  return (
    <IconButton
      icon={RefreshCwIcon}
      label={t('catalog.refresh')}
      isDisabled={status.kind === 'refreshing'}
      onPress={refresh}
    />
  );
}
