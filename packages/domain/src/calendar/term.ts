import type { LocalDate } from '../time.ts';

/** In chronological order within an academic year. */
export const TERMS = [
  'spring_A',
  'spring_B',
  'spring_C',
  'summer_break',
  'fall_A',
  'fall_B',
  'fall_C',
  'spring_break',
] as const;

export type Term = (typeof TERMS)[number];

/** The modules are the six terms that are not breaks. */
export function isModule(term: Term): boolean {
  return term !== 'summer_break' && term !== 'spring_break';
}

export const MODULES = TERMS.filter(isModule);

export type AcademicTerm = { academicYear: number; term: Term };

/** The academic year starts on 1 April. */
export function getAcademicYear(date: LocalDate): number {
  const year = Number(date.slice(0, 4));
  return date.slice(5) < '04-01' ? year - 1 : year;
}

export function isSameTerm(left: AcademicTerm, right: AcademicTerm): boolean {
  return left.academicYear === right.academicYear && left.term === right.term;
}
