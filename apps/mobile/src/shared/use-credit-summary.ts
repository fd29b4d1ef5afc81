import { sumYearCredits } from '@campus/domain/courses/credit-totals';

import { useSelectedTerm } from '../data/calendar/calendar-hooks';
import { useRegistrations } from '../data/registrations/registration-hooks';
import { useFormatters } from '../i18n/i18n-provider';

/** Returns the selected year's total as one line: `AY 2026 · 24.5 credits`. */
export function useCreditSummary(): string {
  const { joinParts, formatAcademicYear, formatCredits } = useFormatters();
  const { academicYear } = useSelectedTerm();
  const { credits } = sumYearCredits(useRegistrations(), academicYear);
  return joinParts([formatAcademicYear(academicYear), formatCredits(credits)]);
}
