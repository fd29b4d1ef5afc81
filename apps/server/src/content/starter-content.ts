import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { Type, type Static, type TSchema } from 'typebox';
import { Value } from 'typebox/value';

import { BuildingSchema } from '@campus/domain/api/building-schema';
import { AcademicCalendarSchema } from '@campus/domain/api/calendar-schema';
import { QuestSchema } from '@campus/domain/api/quest-schema';
import type { Building } from '@campus/domain/buildings/building';
import type { AcademicCalendar } from '@campus/domain/calendar/academic-calendar';
import { getAcademicYear } from '@campus/domain/calendar/term';
import type { Quest } from '@campus/domain/quests/quest';

export type StarterContent = {
  calendars: AcademicCalendar[];
  quests: Quest[];
  buildings: Building[];
};

const CONTENT_DIRECTORY = join(import.meta.dirname, '../../content');
const BuildingFileSchema = Type.Object({ buildings: Type.Array(BuildingSchema) });

export async function readStarterContent(directory = CONTENT_DIRECTORY): Promise<StarterContent> {
  const calendarDirectory = join(directory, 'calendars');
  const calendarPaths = (await readdir(calendarDirectory))
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => join(calendarDirectory, fileName));
  const { buildings } = await readJsonFile(join(directory, 'buildings.json'), BuildingFileSchema);
  return {
    calendars: await Promise.all(calendarPaths.map(readCalendarFile)),
    quests: await readJsonFile(join(directory, 'quests.json'), Type.Array(QuestSchema)),
    buildings,
  };
}

async function readCalendarFile(filePath: string): Promise<AcademicCalendar> {
  const calendar = await readJsonFile(filePath, AcademicCalendarSchema);
  const { academicYear, termRanges, noClassDays, substituteDays, registrationDeadlines } = calendar;
  // A row's year comes from its date, so a stray date would be written into another calendar.
  const strayDate = [
    ...termRanges.map(({ startDate }) => startDate),
    ...[...noClassDays, ...substituteDays, ...registrationDeadlines].map(({ date }) => date),
  ].find((date) => getAcademicYear(date) !== academicYear);
  if (strayDate)
    throw new Error(`${filePath}: ${strayDate} is not in academicYear ${academicYear}.`);
  return calendar;
}

async function readJsonFile<Schema extends TSchema>(
  filePath: string,
  schema: Schema,
): Promise<Static<Schema>> {
  const text = await readFile(filePath, 'utf8');
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch (error) {
    throw new Error(`${filePath}: ${String(error)}`, { cause: error });
  }
  if (Value.Check(schema, value)) return value;
  const [firstError] = Value.Errors(schema, value);
  throw new Error(`${filePath}: ${firstError?.instancePath} ${firstError?.message}.`);
}
