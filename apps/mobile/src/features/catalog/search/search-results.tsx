import SearchXIcon from 'lucide-react-native/icons/search-x';

import { useCourseSearchQuery } from '../../../data/catalog/catalog-queries';
import type { Catalog } from '../../../data/catalog/catalog-repository';
import { useRegistrations } from '../../../data/registrations/registration-hooks';
import { useFormatters } from '../../../i18n/i18n-provider';
import { EmptyState } from '../../../ui/empty-state';
import { ErrorState } from '../../../ui/error-state';
import { ListSkeleton } from '../../../ui/skeleton';
import { CatalogStatus } from './catalog-status';
import { CourseResultList } from './course-result-list';
import { CreateCourseButton } from './create-course-button';
import {
  hasFilterBesidesTerm,
  NO_FILTERS,
  toCourseSearch,
  type SearchFilters,
} from './search-filters';
import { SearchPage } from './search-page';

type SearchResultsProps = {
  catalog: Catalog;
  text: string;
  filters: SearchFilters;
  onChangeFilters: (changes: Partial<SearchFilters>) => void;
};

export function SearchResults({ catalog, text, filters, onChangeFilters }: SearchResultsProps) {
  const { t } = useFormatters();
  const registrations = useRegistrations();
  const { data, isError, refetch, fetchNextPage, hasNextPage } = useCourseSearchQuery(
    toCourseSearch(catalog.academicYear, text, filters, registrations),
  );

  function loadNextPage() {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  if (data === undefined) {
    return <SearchPage>{isError ? <ErrorState onRetry={refetch} /> : <ListSkeleton />}</SearchPage>;
  }
  if (data.totalCount > 0) {
    return (
      <CourseResultList
        catalog={catalog}
        results={data}
        onEndReached={loadNextPage}
        onSearchAllTerms={() => onChangeFilters({ term: null })}
      />
    );
  }

  const isFiltered = filters.term !== null || hasFilterBesidesTerm(filters);
  const clearAction = {
    label: t('catalog.noMatch.clearFilters'),
    onPress: () => onChangeFilters(NO_FILTERS),
  };
  return (
    <SearchPage>
      <CatalogStatus catalog={catalog} title={t('catalog.resultCount', { count: 0 })} />
      <EmptyState
        isCompact
        icon={SearchXIcon}
        title={t('catalog.noMatch.title')}
        hint={t(isFiltered ? 'catalog.noMatch.filteredHint' : 'catalog.noMatch.hint')}
        action={isFiltered ? clearAction : undefined}
      >
        <CreateCourseButton />
      </EmptyState>
    </SearchPage>
  );
}
