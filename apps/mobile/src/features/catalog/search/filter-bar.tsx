import { TERMS } from '@campus/domain/calendar/term';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useFormatters } from '../../../i18n/i18n-provider';
import { Chip, ChipRow } from '../../../ui/chip';
import { OptionSheet } from '../../../ui/option-sheet';
import { CREDIT_OPTIONS, type CreditOption, type SearchFilters } from './search-filters';
import { SlotFilterSheet } from './slot-filter-sheet';

type SheetName = 'term' | 'slot' | 'credits';
type FilterBarProps = {
  filters: SearchFilters;
  onChange: (changes: Partial<SearchFilters>) => void;
};

export function FilterBar({ filters, onChange }: FilterBarProps) {
  const { t, formatTerm, formatWeekday, formatCredits, joinParts } = useFormatters();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const { term, days, periods, credits, isFreeSlotsOnly } = filters;
  const closeSheet = () => setOpenSheet(null);

  function showSheet(name: SheetName) {
    Keyboard.dismiss();
    setOpenSheet(name);
  }

  function formatCreditOption(option: CreditOption): string {
    if (option === 'under_one') return t('catalog.filter.underOneCredit');
    if (option === 'over_two') return t('catalog.filter.overTwoCredits');
    return formatCredits(Number(option));
  }

  const dayNames = joinParts(days.map((day) => formatWeekday(day)));
  const periodNames =
    periods.length > 0 ? t('catalog.filter.periods', { periods: periods.join(',') }) : '';

  return (
    <>
      <ChipRow>
        <FilterChip
          name={t('catalog.filter.term')}
          value={term && formatTerm(term)}
          onPress={() => showSheet('term')}
        />
        <FilterChip
          name={t('catalog.filter.slot')}
          value={`${dayNames} ${periodNames}`.trim() || null}
          onPress={() => showSheet('slot')}
        />
        <FilterChip
          name={t('catalog.filter.credits')}
          value={credits && formatCreditOption(credits)}
          onPress={() => showSheet('credits')}
        />
        <Chip
          label={t('catalog.filter.freeSlots')}
          isSelected={isFreeSlotsOnly}
          onPress={() => onChange({ isFreeSlotsOnly: !isFreeSlotsOnly })}
        />
      </ChipRow>
      <OptionSheet
        isOpen={openSheet === 'term'}
        onClose={closeSheet}
        title={t('catalog.filter.term')}
        options={[
          { value: 'any' as const, label: t('catalog.filter.allTerms') },
          ...TERMS.map((value) => ({ value, label: formatTerm(value) })),
        ]}
        selectedValue={term ?? 'any'}
        onSelect={(value) => onChange({ term: value === 'any' ? null : value })}
      />
      <SlotFilterSheet
        isOpen={openSheet === 'slot'}
        onClose={closeSheet}
        days={days}
        periods={periods}
        onChange={onChange}
      />
      <OptionSheet
        isOpen={openSheet === 'credits'}
        onClose={closeSheet}
        title={t('catalog.filter.credits')}
        options={[
          { value: 'any' as const, label: t('catalog.filter.anyCredits') },
          ...CREDIT_OPTIONS.map((value) => ({ value, label: formatCreditOption(value) })),
        ]}
        selectedValue={credits ?? 'any'}
        onSelect={(value) => onChange({ credits: value === 'any' ? null : value })}
      />
    </>
  );
}

type FilterChipProps = { name: string; value: string | null; onPress: () => void };

function FilterChip({ name, value, onPress }: FilterChipProps) {
  const { t } = useFormatters();
  return (
    <Chip
      kind="dropdown"
      label={value ?? name}
      accessibilityLabel={value === null ? name : t('catalog.filter.label', { name, value })}
      isSelected={value !== null}
      onPress={onPress}
    />
  );
}
