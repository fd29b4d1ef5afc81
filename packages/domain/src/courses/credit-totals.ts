import type { Term } from '../calendar/term.ts';
import { getSchedules, type Registration } from './registration.ts';

export type CreditTotal = {
  registrations: Registration[];
  credits: number;
  /** Counts the courses whose credits are unknown. They add nothing to `credits`. */
  unknownCourseCount: number;
};

export function sumCredits(registrations: Registration[]): CreditTotal {
  const credits = registrations.reduce((sum, { course }) => sum + (course.credits ?? 0), 0);
  return {
    registrations,
    // Rounding removes the floating-point error of a sum such as 0.1 + 0.2.
    credits: Number(credits.toFixed(2)),
    unknownCourseCount: registrations.filter(({ course }) => course.credits === null).length,
  };
}

/** Each course counts once, however many terms it spans. */
export function sumYearCredits(
  registrations: readonly Registration[],
  academicYear: number,
): CreditTotal {
  return sumCredits(registrations.filter(({ course }) => course.academicYear === academicYear));
}

/** A multi-term course counts in full in each of its terms. */
export function sumTermCredits(yearTotal: CreditTotal, term: Term): CreditTotal {
  return sumCredits(
    yearTotal.registrations.filter((registration) =>
      getSchedules(registration).some(({ terms }) => terms.includes(term)),
    ),
  );
}

/** Lists the years that have a registration, oldest first. */
export function listRegisteredYears(registrations: readonly Registration[]): number[] {
  const years = new Set(registrations.map(({ course }) => course.academicYear));
  return [...years].sort((left, right) => left - right);
}

/** Has at least one decimal, as in the catalog: `2.0`, `0.25`. */
export function formatCreditNumber(credits: number): string {
  return Number.isInteger(credits) ? credits.toFixed(1) : String(credits);
}
