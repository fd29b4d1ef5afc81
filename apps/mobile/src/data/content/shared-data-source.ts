import type { ContentResponse } from '@campus/domain/api/content';
import type { Building } from '@campus/domain/buildings/building';
import type { AcademicCalendar } from '@campus/domain/calendar/academic-calendar';
import type { Course } from '@campus/domain/courses/course';
import type { Exam } from '@campus/domain/exams/exam';
import type { Quest } from '@campus/domain/quests/quest';
import type { Restaurant } from '@campus/domain/restaurants/restaurant';

import type { ApiResult, DownloadProgress } from '../api/api-result';

export type ContentResult<Item> = ApiResult<ContentResponse<Item>>;

/** The server's read-only content. A null `cursor` requests a full snapshot. */
export type SharedDataSource = {
  fetchCourses: (
    academicYear: number,
    cursor: string | null,
    onProgress?: (progress: DownloadProgress) => void,
  ) => Promise<ContentResult<Course>>;
  fetchExams: (academicYear: number, cursor: string | null) => Promise<ContentResult<Exam>>;
  fetchRestaurants: (cursor: string | null) => Promise<ContentResult<Restaurant>>;
  fetchQuests: (cursor: string | null) => Promise<ContentResult<Quest>>;
  fetchBuildings: (cursor: string | null) => Promise<ContentResult<Building>>;
  /** A year that is not published is HTTP 404. */
  fetchCalendar: (academicYear: number) => Promise<ApiResult<AcademicCalendar>>;
};
