import { MODULES, type Term } from '@campus/domain/calendar/term';
import type { Course, CourseSchedule, Slot } from '@campus/domain/courses/course';
import { formatCreditNumber } from '@campus/domain/courses/credit-totals';
import { groupConsecutiveSlots, type PeriodRange } from '@campus/domain/courses/slots';
import { selectText, type Language } from '@campus/domain/language';
import type { Occurrence } from '@campus/domain/timetable/occurrences';
import type { TFunction } from 'i18next';

import type { TimeFormatters } from './time-formatters';

const NON_WEEKLY_LABELS = [
  { spelling: '集中', key: 'format.intensive' },
  { spelling: '応談', key: 'format.byAppointment' },
  { spelling: '随時', key: 'format.asNeeded' },
  { spelling: 'フルオンデマンド', key: 'format.onDemand' },
] as const;

export function createCourseFormatters(
  t: TFunction,
  language: Language,
  { formatWeekday }: TimeFormatters,
) {
  /** Joins the parts that are present with `・` or ` · `. */
  function joinParts(parts: readonly (string | null | undefined | false)[]): string {
    return parts.filter(Boolean).join(t('format.separator'));
  }

  function formatCourseTitle(course: Pick<Course, 'title' | 'titleEn'>): string {
    return selectText(language, course.title, course.titleEn);
  }

  function formatOccurrenceTitle(occurrence: Occurrence): string {
    return occurrence.kind === 'course'
      ? formatCourseTitle(occurrence.registration.course)
      : occurrence.event.title;
  }

  function formatAcademicYear(academicYear: number): string {
    return t('format.academicYear', { year: String(academicYear) });
  }

  /** `秋AB`, `春C 秋A`, `Full year`. */
  function formatTerms(terms: readonly Term[]): string {
    if (MODULES.every((term) => terms.includes(term))) return t('format.fullYear');
    const parts = (['spring', 'fall'] as const).flatMap((season) => {
      const modules = (['A', 'B', 'C'] as const).filter((letter) =>
        terms.includes(`${season}_${letter}`),
      );
      const followingBreak = season === 'spring' ? 'summer_break' : 'spring_break';
      return [
        modules.length > 0 &&
          t('format.seasonModules', { season: t(`format.${season}`), modules: modules.join('') }),
        terms.includes(followingBreak) && t(`format.${followingBreak}`),
      ];
    });
    return parts.filter(Boolean).join(t('format.termSeparator'));
  }

  function formatTerm(term: Term): string {
    return formatTerms([term]);
  }

  /** `3限`, `Periods 3–4`. */
  function formatPeriods({ firstPeriod, lastPeriod }: PeriodRange): string {
    return firstPeriod === lastPeriod
      ? t('format.period', { period: String(firstPeriod) })
      : t('format.periodRange', {
          firstPeriod: String(firstPeriod),
          lastPeriod: String(lastPeriod),
        });
  }

  /** One entry for each run of consecutive periods: `火3,4`, `Mon 3–5`. */
  function listSlotLabels(slots: readonly Slot[]): string[] {
    return groupConsecutiveSlots(slots).map(({ day, firstPeriod, lastPeriod }) => {
      const separator = lastPeriod - firstPeriod === 1 ? ',' : '–';
      const periods = [...new Set([firstPeriod, lastPeriod])].join(separator);
      return t('format.daySlots', { weekday: formatWeekday(day), periods });
    });
  }

  function formatSlots(slots: readonly Slot[]): string {
    return joinParts(listSlotLabels(slots));
  }

  function formatNonWeeklyLabel(label: string): string {
    const key = NON_WEEKLY_LABELS.find(({ spelling }) => spelling === label)?.key;
    return key ? t(key) : label;
  }

  /** `秋C 火3,4・金3,4`, `Fall C · Intensive`. */
  function formatSchedule({ terms, slots, nonWeeklyLabels }: CourseSchedule): string {
    const meetings = joinParts([formatSlots(slots), ...nonWeeklyLabels.map(formatNonWeeklyLabel)]);
    const separator = slots.length > 0 ? ' ' : t('format.nonWeeklySeparator');
    return [formatTerms(terms), meetings].filter(Boolean).join(separator) || t('format.noSchedule');
  }

  function formatSchedules(schedules: readonly CourseSchedule[]): string {
    return schedules.map(formatSchedule).join(' / ') || t('format.noSchedule');
  }

  function formatCredits(credits: number | null): string {
    if (credits === null) return t('format.unknownCredits');
    return t('format.credits', { credits: formatCreditNumber(credits) });
  }

  return {
    joinParts,
    formatCourseTitle,
    formatOccurrenceTitle,
    formatAcademicYear,
    formatTerm,
    formatTerms,
    formatPeriods,
    listSlotLabels,
    formatSlots,
    formatNonWeeklyLabel,
    formatSchedule,
    formatSchedules,
    formatCredits,
  };
}
