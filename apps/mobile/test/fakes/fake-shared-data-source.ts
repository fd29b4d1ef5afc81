import type { Building } from '@campus/domain/buildings/building';
import type { AcademicCalendar } from '@campus/domain/calendar/academic-calendar';
import type { Course } from '@campus/domain/courses/course';
import type { Exam } from '@campus/domain/exams/exam';
import type { Quest } from '@campus/domain/quests/quest';
import type { Restaurant } from '@campus/domain/restaurants/restaurant';

import type { ApiFailure, ApiResult } from '../../src/data/api/api-result';
import type { SharedDataSource } from '../../src/data/content/shared-data-source';
import { createFakeContentTable, type FakeContentTable } from './fake-content-table';

type Endpoint = 'courses' | 'exams' | 'restaurants' | 'quests' | 'buildings' | 'calendar';
type RecordedRequest = { endpoint: Endpoint; academicYear?: number; cursor?: string | null };

export type FakeSharedDataSource = SharedDataSource & {
  courses: FakeContentTable<Course>;
  exams: FakeContentTable<Exam>;
  restaurants: FakeContentTable<Restaurant>;
  quests: FakeContentTable<Quest>;
  buildings: FakeContentTable<Building>;
  publishCalendar: (calendar: AcademicCalendar) => void;
  /** Every later request fails with `failure`, until it is set to null. */
  setFailure: (failure: ApiFailure | null) => void;
  /** Delays every response until the returned function is called. */
  pauseResponses: () => () => void;
  requests: RecordedRequest[];
};

export function createFakeSharedDataSource(): FakeSharedDataSource {
  const courses = createFakeContentTable<Course>();
  const exams = createFakeContentTable<Exam>();
  const restaurants = createFakeContentTable<Restaurant>();
  const quests = createFakeContentTable<Quest>();
  const buildings = createFakeContentTable<Building>();
  const calendars = new Map<number, AcademicCalendar>();
  const requests: RecordedRequest[] = [];
  let currentFailure: ApiFailure | null = null;
  let resumption = Promise.resolve();

  async function respond<Body>(
    request: RecordedRequest,
    body: Body | undefined,
  ): Promise<ApiResult<Body>> {
    requests.push(request);
    await resumption;
    if (currentFailure) return currentFailure;
    return body ? { kind: 'ok', body } : { kind: 'http_status', status: 404 };
  }

  return {
    courses,
    exams,
    restaurants,
    quests,
    buildings,
    requests,
    publishCalendar: (calendar) => void calendars.set(calendar.academicYear, calendar),
    setFailure(failure) {
      currentFailure = failure;
    },
    pauseResponses() {
      const { promise, resolve } = Promise.withResolvers<void>();
      resumption = promise;
      return resolve;
    },
    fetchCourses: (academicYear, cursor) =>
      respond(
        { endpoint: 'courses', academicYear, cursor },
        courses.readChanges(cursor, (course) => course.academicYear === academicYear),
      ),
    fetchExams: (academicYear, cursor) =>
      respond(
        { endpoint: 'exams', academicYear, cursor },
        exams.readChanges(cursor, (exam) => exam.academicYear === academicYear),
      ),
    fetchRestaurants: (cursor) =>
      respond({ endpoint: 'restaurants', cursor }, restaurants.readChanges(cursor)),
    fetchQuests: (cursor) => respond({ endpoint: 'quests', cursor }, quests.readChanges(cursor)),
    fetchBuildings: (cursor) =>
      respond({ endpoint: 'buildings', cursor }, buildings.readChanges(cursor)),
    fetchCalendar: (academicYear) =>
      respond({ endpoint: 'calendar', academicYear }, calendars.get(academicYear)),
  };
}
