import { useFormatters } from '../../../i18n/i18n-provider';
import { toggleValue } from '../../../shared/toggle-value';
import { Button } from '../../../ui/button';
import { ButtonRow } from '../../../ui/button-row';
import { Chip, ChipWrap } from '../../../ui/chip';
import { Section } from '../../../ui/section';
import { Sheet } from '../../../ui/sheet';
import { FILTER_DAYS, FILTER_PERIODS, type SearchFilters } from './search-filters';

type SlotFilter = Pick<SearchFilters, 'days' | 'periods'>;

type SlotFilterSheetProps = SlotFilter & {
  isOpen: boolean;
  onClose: () => void;
  onChange: (changes: Partial<SlotFilter>) => void;
};

function toggleAndSort(values: number[], value: number): number[] {
  return toggleValue(values, value).sort((left, right) => left - right);
}

export function SlotFilterSheet({
  isOpen,
  onClose,
  days,
  periods,
  onChange,
}: SlotFilterSheetProps) {
  const { t, formatWeekday, formatPeriods } = useFormatters();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('catalog.filter.slot')}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('common.clear')}
            onPress={() => onChange({ days: [], periods: [] })}
          />
          <Button label={t('common.done')} onPress={onClose} />
        </ButtonRow>
      }
    >
      <Section title={t('common.weekday')}>
        <ChipWrap>
          {FILTER_DAYS.map((day) => (
            <Chip
              key={day}
              label={formatWeekday(day)}
              accessibilityLabel={formatWeekday(day, 'long')}
              isSelected={days.includes(day)}
              onPress={() => onChange({ days: toggleAndSort(days, day) })}
            />
          ))}
        </ChipWrap>
      </Section>
      <Section title={t('common.period')}>
        <ChipWrap>
          {FILTER_PERIODS.map((period) => (
            <Chip
              key={period}
              label={String(period)}
              accessibilityLabel={formatPeriods({ firstPeriod: period, lastPeriod: period })}
              isSelected={periods.includes(period)}
              onPress={() => onChange({ periods: toggleAndSort(periods, period) })}
            />
          ))}
        </ChipWrap>
      </Section>
    </Sheet>
  );
}
