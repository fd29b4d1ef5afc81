import type { AddedExam } from '@campus/domain/exams/added-exam';

import { parseJsonText, toJsonText } from '../../database/json-column';
import type { PersonalDatabase } from '../app-context';

/** Omits an exam whose event the student has deleted. */
export async function listAddedExams(database: PersonalDatabase): Promise<AddedExam[]> {
  const rows = await database
    .selectFrom('addedExams')
    .innerJoin('events', 'events.examId', 'addedExams.examId')
    .select(['exam', 'status'])
    .orderBy('addedExams.examId')
    .execute();
  return rows.map(({ exam, status }) => ({ exam: parseJsonText(exam), status }));
}

export async function putAddedExam(
  database: PersonalDatabase,
  { exam, status }: AddedExam,
): Promise<void> {
  await database
    .replaceInto('addedExams')
    .values({ examId: exam.id, exam: toJsonText(exam), status })
    .execute();
}
