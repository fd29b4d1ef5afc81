import type { Instant } from '../time.ts';
import { getExamTimes, isSameExamTime } from './exam-event.ts';
import type { Exam } from './exam.ts';

export type ExamStatus = 'published' | 'changed' | 'withdrawn';

/** A published exam that has an event, as the student last received it. */
export type AddedExam = { exam: Exam; status: ExamStatus };

export type ExamChange = {
  kind: 'moved' | 'room_changed' | 'withdrawn' | 'republished';
  previousExam: Exam;
  addedExam: AddedExam;
};

/**
 * Compares `addedExam` with the downloaded list of its academic year. An exam that has ended is
 * not reported as changed or withdrawn, unless it moves to a time after `now`.
 */
export function findExamChange(
  { exam: previousExam, status }: AddedExam,
  publishedExams: readonly Exam[],
  now: Instant,
): ExamChange | null {
  const exam = publishedExams.find(({ id }) => id === previousExam.id);
  const hasEnded = (candidate: Exam) => getExamTimes(candidate).endsAt <= now;
  if (hasEnded(previousExam) && (!exam || hasEnded(exam))) return null;

  if (!exam) {
    if (status === 'withdrawn') return null;
    const addedExam: AddedExam = { exam: previousExam, status: 'withdrawn' };
    return { kind: 'withdrawn', previousExam, addedExam };
  }
  if (status === 'withdrawn') {
    return { kind: 'republished', previousExam, addedExam: { exam, status: 'published' } };
  }
  const addedExam: AddedExam = { exam, status: 'changed' };
  if (!isSameExamTime(previousExam, exam)) return { kind: 'moved', previousExam, addedExam };
  if (previousExam.room !== exam.room) return { kind: 'room_changed', previousExam, addedExam };
  return null;
}
