import type { Slot } from '@campus/domain/courses/course';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../i18n/i18n-provider';
import { Section } from './section';
import { SegmentedControl } from './segmented-control';

const DAYS = [1, 2, 3, 4, 5, 6];
const PERIODS = [1, 2, 3, 4, 5, 6, 7, 8];

type SlotPickerProps = { value: Slot; onChange: (slot: Slot) => void; days?: readonly number[] };

export function SlotPicker({ value, onChange, days = DAYS }: SlotPickerProps) {
  const { t } = useTranslation();
  const { formatWeekday, formatPeriods } = useFormatters();

  return (
    <>
      <Section title={t('common.weekday')}>
        <SegmentedControl
          label={t('common.weekday')}
          options={days.map((day) => ({
            value: day,
            label: formatWeekday(day),
            accessibilityLabel: formatWeekday(day, 'long'),
          }))}
          value={value.day}
          onChange={(day) => onChange({ ...value, day })}
        />
      </Section>
      <Section title={t('common.period')}>
        <SegmentedControl
          label={t('common.period')}
          options={PERIODS.map((period) => ({
            value: period,
            label: String(period),
            accessibilityLabel: formatPeriods({ firstPeriod: period, lastPeriod: period }),
          }))}
          value={value.period}
          onChange={(period) => onChange({ ...value, period })}
        />
      </Section>
    </>
  );
}
