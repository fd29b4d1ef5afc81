import { describe, expect, it } from 'vitest';

import {
  buildCalendar,
  buildCourse,
  buildEvent,
  buildRegistration,
  buildSchedule,
} from '../../test/builders.ts';
import { buildExam } from '../../test/content-builders.ts';
import type { CourseSchedule } from '../courses/course.ts';
import { toInstant } from '../time.ts';
import {
  filterByModule,
  findNextExam,
  listCoursesWithoutExam,
  listExams,
  type ExamSources,
} from './exam-list.ts';

function buildSources(overrides: Partial<ExamSources>, schedule?: CourseSchedule): ExamSources {
  const course = buildCourse(schedule && { schedules: [schedule] });
  return {
    academicYear: 2026,
    calendars: [buildCalendar()],
    registrations: [buildRegistration({ course })],
    events: [],
    publishedExams: [],
    addedExams: [],
    ...overrides,
  };
}

const enteredExam = buildEvent({
  kind: 'exam',
  courseId: '2026:GB40601',
  recurrence: { kind: 'once', date: '2027-02-12' },
});
const withdrawnSources = buildSources({
  events: [buildEvent({ examId: 'exam-1' })],
  addedExams: [{ exam: buildExam(), status: 'withdrawn' }],
});

describe('listExams', () => {
  it('omits the exam of a course that is not registered', () => {
    const publishedExams = [buildExam({ courseId: '2026:OTHER' })];

    expect(listExams(buildSources({ publishedExams }))).toEqual([]);
  });

  it('sorts published and entered exams by start', () => {
    const publishedExams = [
      buildExam({ id: 'last', startsAt: '2027-02-15T08:40:00+09:00' }),
      buildExam({ id: 'first' }),
    ];

    const listings = listExams(buildSources({ publishedExams, events: [enteredExam] }));

    expect(listings.map(({ id }) => id)).toEqual(['first', 'event-1', 'last']);
  });

  it('keeps an added exam that is no longer published', () => {
    expect(listExams(withdrawnSources)).toMatchObject([{ kind: 'added', status: 'withdrawn' }]);
  });

  it('assigns an exam in a break to the module before it', () => {
    const publishedExams = [buildExam({ term: 'summer_break' })];

    expect(listExams(buildSources({ publishedExams }))).toMatchObject([{ module: 'spring_C' }]);
  });
});

describe('filterByModule', () => {
  it.each([
    ['fall_A', 0],
    ['fall_B', 1],
    ['fall_C', 1],
  ] as const)('in %s lists %i entered exams of a fall BC course', (module, expectedCount) => {
    const schedule = buildSchedule(['fall_B', 'fall_C'], { 2: [3] });
    const listings = listExams(buildSources({ events: [enteredExam] }, schedule));

    expect(filterByModule(listings, module)).toHaveLength(expectedCount);
  });
});

describe('findNextExam', () => {
  it('skips a withdrawn exam', () => {
    expect(findNextExam(listExams(withdrawnSources), toInstant('2027-01-26'))).toBeNull();
  });

  it('skips an exam that has ended', () => {
    const listings = listExams(buildSources({ publishedExams: [buildExam()] }));

    expect(findNextExam(listings, toInstant('2027-02-09', '13:30'))).toBeNull();
  });
});

describe('listCoursesWithoutExam', () => {
  it('gives the last class of the course, also in a later module', () => {
    const sources = buildSources({}, buildSchedule(['fall_A', 'fall_B'], { 2: [3] }));

    expect(listCoursesWithoutExam(sources, 'fall_A')).toMatchObject([
      { lastClassDate: '2026-12-22' },
    ]);
  });

  it('gives no date for a course without a weekly slot', () => {
    const sources = buildSources({}, buildSchedule(['fall_C'], {}, ['集中']));

    expect(listCoursesWithoutExam(sources, 'fall_C')).toMatchObject([{ lastClassDate: null }]);
  });

  it('omits a course whose exam is in a later module', () => {
    const schedule = buildSchedule(['fall_B', 'fall_C'], { 2: [3] });
    const sources = buildSources({ publishedExams: [buildExam()] }, schedule);

    expect(listCoursesWithoutExam(sources, 'fall_B')).toEqual([]);
  });

  it('omits a course of another module', () => {
    expect(listCoursesWithoutExam(buildSources({}), 'spring_A')).toEqual([]);
  });
});
