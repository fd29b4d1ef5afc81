import { Type } from 'typebox';

import {
  createNullableSchema,
  NullableStringSchema,
  TermSchema,
  WeekdaySchema,
} from './primitives.ts';

export const SlotSchema = Type.Object({
  day: WeekdaySchema,
  period: Type.Integer({ minimum: 1, maximum: 8 }),
});

export const CourseScheduleSchema = Type.Object({
  terms: Type.Array(TermSchema),
  slots: Type.Array(SlotSchema),
  /** 集中, 応談, 随時 and any unknown token, as the catalog spells them. */
  nonWeeklyLabels: Type.Array(Type.String()),
});

export const CourseSchema = Type.Object({
  /** `<academicYear>:<code>`. */
  id: Type.String(),
  academicYear: Type.Integer(),
  code: Type.String(),
  title: Type.String(),
  titleEn: NullableStringSchema,
  instructor: Type.String(),
  credits: createNullableSchema(Type.Number()),
  room: NullableStringSchema,
  remarks: Type.String(),
  schedules: Type.Array(CourseScheduleSchema),
});
