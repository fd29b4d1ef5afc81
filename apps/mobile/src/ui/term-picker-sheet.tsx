import {
  getTermRange,
  resolveCalendar,
  type PublishedCalendars,
} from '@campus/domain/calendar/resolve-calendar';
import { isSameTerm, TERMS, type AcademicTerm } from '@campus/domain/calendar/term';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';

import { useFormatters } from '../i18n/i18n-provider';
import { Badge } from './badge';
import { IconButton } from './icon-button';
import { Pressable } from './pressable';
import { Sheet } from './sheet';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { RADII, SPACING } from './tokens';

// Covers a six-year degree and the year being planned.
const PAST_YEAR_COUNT = 6;
const FUTURE_YEAR_COUNT = 1;

type TermPickerProps = {
  calendars: PublishedCalendars;
  currentTerm: AcademicTerm;
  selectedTerm: AcademicTerm;
  onSelect: (term: AcademicTerm) => void;
};

function TermPicker({ calendars, currentTerm, selectedTerm, onSelect }: TermPickerProps) {
  const styles = useStyles();
  const { t, formatAcademicYear, formatTerm, formatMonthDay } = useFormatters();
  const [academicYear, setAcademicYear] = useState(selectedTerm.academicYear);
  const calendar = resolveCalendar(calendars, academicYear);

  return (
    <>
      <View style={styles.years}>
        <IconButton
          icon={ChevronLeftIcon}
          label={t('timetable.termPicker.previousYear')}
          isDisabled={academicYear <= currentTerm.academicYear - PAST_YEAR_COUNT}
          onPress={() => setAcademicYear(academicYear - 1)}
        />
        <Text variant="headerTitle" aria-live="polite">
          {formatAcademicYear(academicYear)}
        </Text>
        <IconButton
          icon={ChevronRightIcon}
          label={t('timetable.termPicker.nextYear')}
          isDisabled={academicYear >= currentTerm.academicYear + FUTURE_YEAR_COUNT}
          onPress={() => setAcademicYear(academicYear + 1)}
        />
      </View>
      <View role="radiogroup" aria-label={t('timetable.termPicker.title')} style={styles.seasons}>
        {[TERMS.slice(0, 4), TERMS.slice(4)].map((seasonTerms, index) => (
          <View key={index} style={styles.season}>
            {seasonTerms.map((term) => {
              const option = { academicYear, term };
              const isSelected = isSameTerm(option, selectedTerm);
              const { startDate, endDate } = getTermRange(calendar, term);
              return (
                <Pressable
                  key={term}
                  role="radio"
                  aria-checked={isSelected}
                  onPress={() => onSelect(option)}
                  style={[styles.term, isSelected && styles.selectedTerm]}
                >
                  <View style={styles.termName}>
                    <Text variant="rowTitle" color={isSelected ? 'onAccent' : 'text'}>
                      {formatTerm(term)}
                    </Text>
                    {isSameTerm(option, currentTerm) && (
                      <Badge label={t('timetable.termPicker.current')} tint="accent" />
                    )}
                  </View>
                  <Text variant="caption" color={isSelected ? 'onAccent' : 'textSecondary'}>
                    {t('timetable.weekRange', {
                      startDate: formatMonthDay(startDate),
                      endDate: formatMonthDay(endDate),
                    })}
                  </Text>
                </Pressable>
              );
            })}
          </View>
        ))}
      </View>
      {calendar.isProvisional && (
        <Text variant="secondary" color="textSecondary">
          {t('timetable.termPicker.provisional')}
        </Text>
      )}
    </>
  );
}

type TermPickerSheetProps = TermPickerProps & { isOpen: boolean; onClose: () => void };

export function TermPickerSheet({
  isOpen,
  onClose,
  onSelect,
  ...pickerProps
}: TermPickerSheetProps) {
  const { t } = useFormatters();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('timetable.termPicker.title')}>
      <TermPicker
        {...pickerProps}
        onSelect={(term) => {
          onClose();
          onSelect(term);
        }}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  years: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  seasons: { flexDirection: 'row', gap: SPACING.sm },
  season: { flex: 1, gap: SPACING.sm },
  term: {
    flexGrow: 1,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.banner,
    backgroundColor: colors.surface,
  },
  selectedTerm: { backgroundColor: colors.accent },
  termName: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
}));
