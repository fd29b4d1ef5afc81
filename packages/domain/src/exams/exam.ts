import { Type, type Static } from 'typebox';

import { InstantSchema, NullableStringSchema } from '../api/primitives.ts';
import { TermSchema } from '../calendar/term.ts';

export const ExamSchema = Type.Object({
  id: Type.String(),
  courseId: Type.String(),
  academicYear: Type.Integer(),
  term: TermSchema,
  startsAt: InstantSchema,
  durationMin: Type.Integer({ minimum: 1 }),
  room: NullableStringSchema,
});

export type Exam = Static<typeof ExamSchema>;
