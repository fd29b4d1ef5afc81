import type { Static } from 'typebox';

import type { QuestSchema } from '../api/quest-schema.ts';

export const QUEST_METRICS = [
  'add_course',
  'complete_assignment',
  'add_event',
  'check_bus',
] as const;

export type QuestMetric = (typeof QUEST_METRICS)[number];
export type Quest = Static<typeof QuestSchema>;
