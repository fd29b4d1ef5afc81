import type { Assignment } from '@campus/domain/assignments/assignment';
import {
  getLastRegroupTime,
  groupOpenAssignments,
  type DeadlineGroup,
  type DeadlineGroupName,
} from '@campus/domain/assignments/deadline';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useClockValue } from '../../data/device-hooks';
import { ListGroupItem } from '../../ui/list-group';
import { RecycledCell } from '../../ui/recycled-cell';
import { SectionHeader } from '../../ui/section';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { DeadlineRow } from './deadline-row';
import { useCourseLookup, type CourseLabel } from './use-course-lookup';

type HeaderItem = { kind: 'header'; key: string; name: DeadlineGroupName; count: number };
type RowItem = {
  kind: 'row';
  key: string;
  assignment: Assignment;
  isFirst: boolean;
  isLast: boolean;
};

function listGroupItems({ name, assignments }: DeadlineGroup): (HeaderItem | RowItem)[] {
  const rows = assignments.map((assignment, index): RowItem => ({
    kind: 'row',
    key: assignment.id,
    assignment,
    isFirst: index === 0,
    isLast: index === assignments.length - 1,
  }));
  return [{ kind: 'header', key: name, name, count: assignments.length }, ...rows];
}

type DeadlineListProps = {
  assignments: readonly Assignment[];
  header: ReactElement;
  footer: ReactElement;
  onRefresh: (() => Promise<unknown>) | undefined;
};

export function DeadlineList({ assignments, header, footer, onRefresh }: DeadlineListProps) {
  const findCourse = useCourseLookup();
  const refreshControl = useRefreshControl(onRefresh);
  const regroupTime = useClockValue((now) => getLastRegroupTime(assignments, now));
  const items = groupOpenAssignments(assignments, regroupTime).flatMap(listGroupItems);

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={({ item }) =>
        item.kind === 'header' ? (
          <GroupHeader name={item.name} count={item.count} />
        ) : (
          <GroupRow item={item} course={findCourse(item.assignment)} />
        )
      }
      CellRendererComponent={RecycledCell}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      // A new item at the top must come into view instead of being inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

function GroupHeader({ name, count }: Pick<HeaderItem, 'name' | 'count'>) {
  const { t } = useTranslation();
  return (
    <SectionHeader
      title={t(`assignments.groups.${name}`)}
      detail={String(count)}
      color={name === 'overdue' ? 'danger' : 'textSecondary'}
    />
  );
}

/** Unpacks the item, which is rebuilt on every change, so that an unchanged row stays memoized. */
function GroupRow({ item, course }: { item: RowItem; course: CourseLabel }) {
  const { assignment, isFirst, isLast } = item;
  return (
    <View style={isLast && styles.lastRow}>
      <ListGroupItem isFirst={isFirst} isLast={isLast}>
        <DeadlineRow assignment={assignment} courseTitle={course.courseTitle} tint={course.tint} />
      </ListGroupItem>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.lg },
  lastRow: { paddingBottom: SPACING.md },
});
