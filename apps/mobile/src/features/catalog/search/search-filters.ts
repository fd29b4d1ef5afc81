import type { Term } from '@campus/domain/calendar/term';
import { listMeetings } from '@campus/domain/courses/meetings';
import { getSchedules, type Registration } from '@campus/domain/courses/registration';

import type { CourseSearch, CreditRange } from '../../../data/catalog/search-courses';

export const FILTER_DAYS = [1, 2, 3, 4, 5, 6, 7];
export const FILTER_PERIODS = [1, 2, 3, 4, 5, 6, 7, 8];

export const CREDIT_OPTIONS = ['under_one', '1', '1.5', '2', 'over_two'] as const;
export type CreditOption = (typeof CREDIT_OPTIONS)[number];

const CREDIT_RANGES: Record<CreditOption, CreditRange> = {
  under_one: { minCredits: 0, maxCredits: 0.99 },
  '1': { minCredits: 1, maxCredits: 1 },
  '1.5': { minCredits: 1.5, maxCredits: 1.5 },
  '2': { minCredits: 2, maxCredits: 2 },
  over_two: { minCredits: 2.01, maxCredits: Number.MAX_SAFE_INTEGER },
};

export type SearchFilters = {
  term: Term | null;
  days: number[];
  periods: number[];
  credits: CreditOption | null;
  isFreeSlotsOnly: boolean;
};

export const NO_FILTERS: SearchFilters = {
  term: null,
  days: [],
  periods: [],
  credits: null,
  isFreeSlotsOnly: false,
};

export function hasFilterBesidesTerm(filters: SearchFilters): boolean {
  const { days, periods, credits, isFreeSlotsOnly } = filters;
  return days.length > 0 || periods.length > 0 || credits !== null || isFreeSlotsOnly;
}

export function toCourseSearch(
  academicYear: number,
  text: string,
  { credits, isFreeSlotsOnly, ...slotFilters }: SearchFilters,
  registrations: Registration[],
): CourseSearch {
  const blockingRegistrations = isFreeSlotsOnly
    ? registrations.filter(({ course }) => course.academicYear === academicYear)
    : [];
  return {
    academicYear,
    text,
    ...slotFilters,
    credits: credits && CREDIT_RANGES[credits],
    excludedMeetings: listMeetings(blockingRegistrations.flatMap(getSchedules)),
  };
}
