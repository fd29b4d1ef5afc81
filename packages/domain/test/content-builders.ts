import type { Exam } from '../src/exams/exam.ts';
import type { Quest } from '../src/quests/quest.ts';

/** The exam of the default course of `buildCourse`. */
export function buildExam(overrides: Partial<Exam> = {}): Exam {
  return {
    id: 'exam-1',
    courseId: '2026:GB40601',
    academicYear: 2026,
    term: 'fall_C',
    startsAt: '2027-02-09T12:15:00+09:00',
    durationMin: 75,
    room: '3A202',
    ...overrides,
  };
}

export function buildQuest(overrides: Partial<Quest> = {}): Quest {
  return {
    id: 'add-3-courses',
    title: '授業を3つ登録する',
    titleEn: 'Add 3 courses',
    metric: 'add_course',
    target: 3,
    points: 50,
    ...overrides,
  };
}
