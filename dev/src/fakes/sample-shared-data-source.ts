import type { Building } from '@campus/domain/buildings/building';
import { resolveCalendar } from '@campus/domain/calendar/resolve-calendar';
import type { Course } from '@campus/domain/courses/course';
import type { Exam } from '@campus/domain/exams/exam';
import type { Quest } from '@campus/domain/quests/quest';
import type { Restaurant } from '@campus/domain/restaurants/restaurant';
import type {
  ContentResult,
  SharedDataSource,
} from '@campus/mobile/src/data/content/shared-data-source';

import { listSampleCourses } from '../../sample-data/courses';
import { listSampleExams } from '../../sample-data/exams';
import { SAMPLE_RESTAURANTS } from '../../sample-data/restaurants';
import {
  STARTER_BUILDINGS,
  STARTER_CALENDAR,
  STARTER_QUESTS,
} from '../../sample-data/starter-content';

/** Each list replaces the sample data of its resource. */
export type ContentOverrides = {
  courses?: Course[];
  exams?: Exam[];
  restaurants?: Restaurant[];
  quests?: Quest[];
  buildings?: Building[];
};

async function createSnapshot<Item>(items: Item[]): Promise<ContentResult<Item>> {
  return { kind: 'ok', body: { items, deletedIds: [], cursor: 'sample', isFullSnapshot: true } };
}

/** Publishes the sample courses and exams for every academic year. */
export function createSampleSharedDataSource(overrides: ContentOverrides = {}): SharedDataSource {
  return {
    fetchCourses: (academicYear) =>
      createSnapshot(overrides.courses ?? listSampleCourses(academicYear)),
    fetchExams: (academicYear) =>
      createSnapshot(
        overrides.exams ?? listSampleExams(resolveCalendar([STARTER_CALENDAR], academicYear)),
      ),
    fetchRestaurants: () => createSnapshot(overrides.restaurants ?? SAMPLE_RESTAURANTS),
    fetchQuests: () => createSnapshot(overrides.quests ?? STARTER_QUESTS),
    fetchBuildings: () => createSnapshot(overrides.buildings ?? STARTER_BUILDINGS),
    fetchCalendar: async (academicYear) =>
      academicYear === STARTER_CALENDAR.academicYear
        ? { kind: 'ok', body: STARTER_CALENDAR }
        : { kind: 'http_status', status: 404 },
  };
}
