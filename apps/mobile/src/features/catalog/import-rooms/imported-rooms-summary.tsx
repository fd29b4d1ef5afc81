import { getRoom } from '@campus/domain/courses/registration';
import CheckIcon from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { useRegistrations } from '../../../data/registrations/registration-hooks';
import { useFormatters } from '../../../i18n/i18n-provider';
import { EmptyState } from '../../../ui/empty-state';
import { HueBar } from '../../../ui/hue-bar';
import { ListGroup } from '../../../ui/list-group';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';

type ImportedRoomsSummaryProps = { academicYear: number; roomCount: number };

export function ImportedRoomsSummary({ academicYear, roomCount }: ImportedRoomsSummaryProps) {
  const { t, formatCourseTitle } = useFormatters();
  const registrations = useRegistrations().filter(
    ({ course }) => course.academicYear === academicYear,
  );

  return (
    <>
      <View style={registrations.length === 0 && styles.centered}>
        <EmptyState
          isCompact
          icon={CheckIcon}
          tint="success"
          title={t('imports.rooms.done', { count: roomCount })}
          hint={t('imports.rooms.doneHint')}
        />
      </View>
      {registrations.length > 0 && (
        <Section title={t('imports.rooms.yourCourses')}>
          <ListGroup>
            {registrations.map((registration) => (
              <ListRow
                key={registration.courseId}
                leading={<HueBar hue={registration.hue} />}
                isTitleBold
                title={formatCourseTitle(registration.course)}
                subtitle={getRoom(registration) ?? t('imports.rooms.noRoom')}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1 } });
