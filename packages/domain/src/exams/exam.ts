import type { Static } from 'typebox';

import type { ExamSchema } from '../api/exam-schema.ts';

export type Exam = Static<typeof ExamSchema>;
