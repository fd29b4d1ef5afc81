import type { Registration } from '@campus/domain/courses/registration';
import { listCourseReminders } from '@campus/domain/reminders/course-reminders';
import BellIcon from 'lucide-react-native/icons/bell';
import { StyleSheet } from 'react-native';

import { useCalendars } from '../../../data/calendar/calendar-hooks';
import { useNow } from '../../../data/device-hooks';
import { useFormatters } from '../../../i18n/i18n-provider';
import { Badge } from '../../../ui/badge';
import { IconTile } from '../../../ui/icon-tile';
import { ListGroup } from '../../../ui/list-group';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { useIsLargeText } from '../../../ui/text-scale';
import { SPACING } from '../../../ui/tokens';
import { useIsNarrow } from '../../../ui/use-is-narrow';

const VISIBLE_REMINDER_COUNT = 4;

export function NextReminders({ registration }: { registration: Registration }) {
  const { t, formatRelativeDateTime } = useFormatters();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const now = useNow();
  const reminders = listCourseReminders(useCalendars(), registration, now);

  if (reminders.length === 0) {
    const isOff = registration.reminderOffsets.length === 0;
    return (
      <Text variant="secondary" color="textSecondary" style={styles.hint}>
        {t(isOff ? 'course.reminders.offHint' : 'course.reminders.noUpcomingClass')}
      </Text>
    );
  }
  return (
    <Section title={t('course.reminders.next')}>
      <ListGroup>
        {reminders.slice(0, VISIBLE_REMINDER_COUNT).map(({ fireAt, offset, classStartsAt }) => (
          <ListRow
            key={`${fireAt}/${offset}`}
            leading={!isNarrow && <IconTile icon={BellIcon} tint={registration.hue} size={36} />}
            title={formatRelativeDateTime(fireAt, now)}
            isTitleBold
            subtitle={t('course.reminders.classAt', {
              dateTime: formatRelativeDateTime(classStartsAt, now),
            })}
            trailing={!isLargeText && <Badge label={t(`common.reminderOffset.${offset}`)} />}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: SPACING.xs } });
