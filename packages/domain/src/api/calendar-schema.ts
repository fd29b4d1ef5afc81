import { Type } from 'typebox';

import {
  LocalDateSchema,
  LocalTimeSchema,
  NullableStringSchema,
  TermSchema,
  WeekdaySchema,
} from './primitives.ts';

export const PeriodTimeSchema = Type.Object({
  period: Type.Integer({ minimum: 1, maximum: 8 }),
  startTime: LocalTimeSchema,
  endTime: LocalTimeSchema,
});

export const AcademicCalendarSchema = Type.Object({
  academicYear: Type.Integer(),
  /** Sorted by date. A term can have several ranges; a date in no range is a vacation. */
  termRanges: Type.Array(
    Type.Object({ term: TermSchema, startDate: LocalDateSchema, endDate: LocalDateSchema }),
    { minItems: 1 },
  ),
  noClassDays: Type.Array(
    Type.Object({ date: LocalDateSchema, label: Type.String(), labelEn: NullableStringSchema }),
  ),
  substituteDays: Type.Array(Type.Object({ date: LocalDateSchema, timetableDay: WeekdaySchema })),
  registrationDeadlines: Type.Array(Type.Object({ term: TermSchema, date: LocalDateSchema })),
  /** Periods 1 to 8, in order. */
  periods: Type.Array(PeriodTimeSchema, { minItems: 8, maxItems: 8 }),
});
