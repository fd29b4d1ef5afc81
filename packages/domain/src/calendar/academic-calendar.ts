import type { Static } from 'typebox';

import type { AcademicCalendarSchema, PeriodTimeSchema } from '../api/calendar-schema.ts';

export type AcademicCalendar = Static<typeof AcademicCalendarSchema>;
export type PeriodTime = Static<typeof PeriodTimeSchema>;
