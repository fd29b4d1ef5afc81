import type { CourseSchedule, Slot } from '@campus/domain/courses/course';
import { getSchedules, type Registration } from '@campus/domain/courses/registration';
import { isSameSlot, listTermSlots } from '@campus/domain/courses/slots';
import type { Weekday } from '@campus/domain/time';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../i18n/i18n-provider';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import type { CourseFormValues } from './course-form';
import { SlotGrid } from './slot-grid';
import { TermChips } from './term-chips';

type ScheduleCardProps = {
  control: Control<CourseFormValues>;
  index: number;
  title: string;
  nonWeeklyLabels: CourseSchedule['nonWeeklyLabels'];
  days: readonly Weekday[];
  /** The student's other courses of the same year. */
  otherRegistrations: readonly Registration[];
  onRemove: (() => void) | null;
};

export function ScheduleCard({
  control,
  index,
  title,
  nonWeeklyLabels,
  days,
  otherRegistrations,
  onRemove,
}: ScheduleCardProps) {
  const { t, formatSchedule } = useFormatters();
  const { field: termsField, fieldState } = useController({
    control,
    name: `schedules.${index}.terms`,
  });
  const { field: slotsField } = useController({ control, name: `schedules.${index}.slots` });
  const terms = termsField.value;
  const slots = slotsField.value;

  function findOccupant(slot: Slot): Registration | undefined {
    return otherRegistrations.find((registration) =>
      terms
        .flatMap((term) => listTermSlots(getSchedules(registration), term))
        .some((takenSlot) => isSameSlot(takenSlot, slot)),
    );
  }

  return (
    <Section
      title={title}
      footnote={otherRegistrations.length > 0 ? t('course.editor.takenHint') : undefined}
    >
      <Card>
        <View role="group" aria-label={title} style={styles.fields}>
          <TermChips
            value={terms}
            error={fieldState.error?.message}
            onChange={termsField.onChange}
          />
          <SlotGrid
            days={days}
            value={slots}
            findOccupant={findOccupant}
            onChange={slotsField.onChange}
          />
          <Text variant="label" weight="bold" align="center" aria-live="polite">
            {formatSchedule({ terms, slots, nonWeeklyLabels })}
          </Text>
          {onRemove && (
            <Button
              variant="dangerSurface"
              size="medium"
              label={t('course.editor.removeSchedule')}
              onPress={onRemove}
            />
          )}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.md } });
