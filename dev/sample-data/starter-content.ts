import { AcademicCalendarSchema } from '@campus/domain/api/calendar-schema';
import { QuestSchema } from '@campus/domain/api/quest-schema';
import buildingsJson from '@campus/server/content/buildings.json' with { type: 'json' };
import calendarJson from '@campus/server/content/calendars/2026.json' with { type: 'json' };
import questsJson from '@campus/server/content/quests.json' with { type: 'json' };
import { Parse } from 'typebox/value';

// The server's own starter files, for the preview that runs without a server.
export const STARTER_CALENDAR = Parse(AcademicCalendarSchema, calendarJson);
export const STARTER_QUESTS = questsJson.map((quest) => Parse(QuestSchema, quest));
export const STARTER_BUILDINGS = buildingsJson.buildings;
