import { getTermRange, resolveCalendar } from '@campus/domain/calendar/resolve-calendar';
import { isSameTerm, TERMS, type AcademicTerm } from '@campus/domain/calendar/term';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';

import {
  useCalendars,
  useCurrentTerm,
  useSelectedTerm,
  useSelectTerm,
} from '../data/calendar/calendar-hooks';
import { useFormatters } from '../i18n/i18n-provider';
import { Badge } from '../ui/badge';
import { IconButton } from '../ui/icon-button';
import { Pressable } from '../ui/pressable';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { useIsLargeText } from '../ui/text-scale';
import { createThemedStyles } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';

// Covers a six-year degree and the year being planned.
const PAST_YEAR_COUNT = 6;
const FUTURE_YEAR_COUNT = 1;

function TermPicker({ onSelect }: { onSelect: (term: AcademicTerm) => void }) {
  const styles = useStyles();
  const { t, formatAcademicYear, formatTerm, formatDateRange } = useFormatters();
  const isLargeText = useIsLargeText();
  const calendars = useCalendars();
  const currentTerm = useCurrentTerm();
  const selectedTerm = useSelectedTerm();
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
      <View
        role="radiogroup"
        aria-label={t('timetable.termPicker.title')}
        style={[styles.seasons, isLargeText && styles.stackedSeasons]}
      >
        {[TERMS.slice(0, 4), TERMS.slice(4)].map((seasonTerms, index) => (
          <View key={index} style={[styles.season, !isLargeText && styles.column]}>
            {seasonTerms.map((term) => {
              const option = { academicYear, term };
              const isSelected = isSameTerm(option, selectedTerm);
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
                    {formatDateRange(getTermRange(calendar, term))}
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

/** Changes the term that the whole app displays. */
export function TermPickerSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useFormatters();
  const selectTerm = useSelectTerm();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('timetable.termPicker.title')}>
      <TermPicker
        onSelect={(term) => {
          onClose();
          selectTerm(term);
        }}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  years: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  seasons: { flexDirection: 'row', gap: SPACING.sm },
  stackedSeasons: { flexDirection: 'column' },
  season: { gap: SPACING.sm },
  column: { flex: 1 },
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
