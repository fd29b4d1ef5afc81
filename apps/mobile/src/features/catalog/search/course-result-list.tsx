import type { Course } from '@campus/domain/courses/course';
import { parseSearchQuery } from '@campus/domain/search/search-query';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import CalendarSearchIcon from 'lucide-react-native/icons/calendar-search';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CourseSearchResults } from '../../../data/catalog/catalog-queries';
import type { Catalog } from '../../../data/catalog/catalog-repository';
import { useFormatters } from '../../../i18n/i18n-provider';
import { useAddCourse } from '../../../shared/use-add-course';
import { Button } from '../../../ui/button';
import { ListGroupItem } from '../../../ui/list-group';
import { RecycledCell } from '../../../ui/recycled-cell';
import { SCREEN_MARGIN, SPACING } from '../../../ui/tokens';
import { CatalogStatus } from './catalog-status';
import { CourseResultRow } from './course-result-row';
import { SearchQueryContext } from './course-result-text';
import { CreateCourseButton } from './create-course-button';
import { useStableCourses } from './use-stable-courses';

type CourseResultListProps = {
  catalog: Catalog;
  results: CourseSearchResults;
  onEndReached: () => void;
  onSearchAllTerms: () => void;
};

export function CourseResultList(props: CourseResultListProps) {
  const { catalog, results, onEndReached, onSearchAllTerms } = props;
  const { t } = useFormatters();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Course>>(null);
  const addCourse = useAddCourse();
  const courses = useStableCourses(results.courses);
  const { text, term, days, periods, credits } = results.search;
  const isComplete = courses.length === results.totalCount;

  // Adding a course changes the excluded meetings, which must not move the list.
  const inputKey = JSON.stringify([text, term, days, periods, credits]);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [inputKey]);

  return (
    <SearchQueryContext value={parseSearchQuery(text)}>
      <FlashList
        ref={listRef}
        data={courses}
        CellRendererComponent={RecycledCell}
        keyExtractor={(course) => course.id}
        renderItem={({ item, index }) => (
          <CourseResultItem
            course={item}
            isFirst={index === 0}
            isLast={index === courses.length - 1}
            onAdd={addCourse}
          />
        )}
        ListHeaderComponent={
          <CatalogStatus
            catalog={catalog}
            title={t('catalog.resultCount', { count: results.totalCount })}
          />
        }
        ListFooterComponent={
          <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.lg }]}>
            {isComplete && term && (
              <Button
                variant="plain"
                size="medium"
                icon={CalendarSearchIcon}
                label={t('catalog.searchAllTerms')}
                onPress={onSearchAllTerms}
              />
            )}
            {isComplete && <CreateCourseButton />}
          </View>
        }
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </SearchQueryContext>
  );
}

type CourseResultItemProps = {
  course: Course;
  isFirst: boolean;
  isLast: boolean;
  onAdd: (course: Course) => void;
};

/** A component of its own, so that React Compiler skips a row whose props are unchanged. */
function CourseResultItem({ course, isFirst, isLast, onAdd }: CourseResultItemProps) {
  return (
    <ListGroupItem isFirst={isFirst} isLast={isLast}>
      <CourseResultRow course={course} onAdd={onAdd} />
    </ListGroupItem>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN },
  footer: { alignItems: 'center', paddingTop: SPACING.md },
});
