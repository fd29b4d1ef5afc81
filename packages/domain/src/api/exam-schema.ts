import { Type } from 'typebox';

import { InstantSchema, NullableStringSchema, TermSchema } from './primitives.ts';

export const ExamSchema = Type.Object({
  id: Type.String(),
  courseId: Type.String(),
  academicYear: Type.Integer(),
  term: TermSchema,
  startsAt: InstantSchema,
  durationMin: Type.Integer({ minimum: 1 }),
  room: NullableStringSchema,
});
