// Generated from the API schemas by `npm run generate:validators`. Do not edit.
import type { SCHEMA_BY_VALIDATOR_NAME } from '@campus/domain/api/validator-schemas';
import type { Static } from 'typebox';

type Schemas = typeof SCHEMA_BY_VALIDATOR_NAME;

export function isAcademicCalendar(value: unknown): value is Static<Schemas['isAcademicCalendar']>;
export function isBuilding(value: unknown): value is Static<Schemas['isBuilding']>;
export function isBusAlertsResponse(value: unknown): value is Static<Schemas['isBusAlertsResponse']>;
export function isBusDeparturesResponse(value: unknown): value is Static<Schemas['isBusDeparturesResponse']>;
export function isBusSchedule(value: unknown): value is Static<Schemas['isBusSchedule']>;
export function isBusTripResponse(value: unknown): value is Static<Schemas['isBusTripResponse']>;
export function isContentEnvelope(value: unknown): value is Static<Schemas['isContentEnvelope']>;
export function isCourse(value: unknown): value is Static<Schemas['isCourse']>;
export function isExam(value: unknown): value is Static<Schemas['isExam']>;
export function isQuest(value: unknown): value is Static<Schemas['isQuest']>;
export function isRestaurant(value: unknown): value is Static<Schemas['isRestaurant']>;
