import { Type } from 'typebox';

import { BuildingSchema } from './building-schema.ts';
import {
  BusAlertsResponseSchema,
  BusDeparturesResponseSchema,
  BusTripResponseSchema,
} from './bus-response-schemas.ts';
import { BusScheduleSchema } from './bus-schedule-schema.ts';
import { AcademicCalendarSchema } from './calendar-schema.ts';
import { createContentResponseSchema } from './content.ts';
import { CourseSchema } from './course-schema.ts';
import { ExamSchema } from './exam-schema.ts';
import { QuestSchema } from './quest-schema.ts';
import { RestaurantSchema } from './restaurant-schema.ts';

/** `npm run generate:validators` compiles each schema to a type guard of this name in the app. */
export const SCHEMA_BY_VALIDATOR_NAME = {
  isAcademicCalendar: AcademicCalendarSchema,
  isBuilding: BuildingSchema,
  isBusAlertsResponse: BusAlertsResponseSchema,
  isBusDeparturesResponse: BusDeparturesResponseSchema,
  isBusSchedule: BusScheduleSchema,
  isBusTripResponse: BusTripResponseSchema,
  isContentEnvelope: createContentResponseSchema(Type.Unknown()),
  isCourse: CourseSchema,
  isExam: ExamSchema,
  isQuest: QuestSchema,
  isRestaurant: RestaurantSchema,
};
