import type { AcademicDay } from '@campus/domain/calendar/academic-day';
import { selectText } from '@campus/domain/language';

import type { Formatters } from '../../i18n/formatters';

export type DayLabel = { short: string; long: string };

/** Says why a day does not follow its usual timetable. Returns null on a regular day. */
export function getDayLabel(
  { kind, timetableDay, noClassReason }: AcademicDay,
  { t, language, formatWeekday }: Formatters,
): DayLabel | null {
  if (noClassReason) {
    return {
      short: t('timetable.day.noClassShort'),
      long: selectText(language, noClassReason.label, noClassReason.labelEn),
    };
  }
  if (kind === 'substitute' && timetableDay !== null) {
    return {
      short: t('timetable.day.substituteShort', { weekday: formatWeekday(timetableDay) }),
      long: t('timetable.day.substitute', { weekday: formatWeekday(timetableDay, 'long') }),
    };
  }
  return kind === 'vacation'
    ? { short: t('timetable.day.vacationShort'), long: t('timetable.day.vacation') }
    : null;
}
