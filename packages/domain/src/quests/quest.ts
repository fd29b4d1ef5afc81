import { Type, type Static } from 'typebox';

import { NullableStringSchema } from '../api/primitives.ts';

export const QUEST_METRICS = [
  'add_course',
  'complete_assignment',
  'add_event',
  'check_bus',
] as const;

export const QuestSchema = Type.Object({
  id: Type.String(),
  title: Type.String(),
  titleEn: NullableStringSchema,
  metric: Type.Enum(QUEST_METRICS),
  target: Type.Integer({ minimum: 1 }),
  points: Type.Integer({ minimum: 1 }),
});

export type QuestMetric = (typeof QUEST_METRICS)[number];
export type Quest = Static<typeof QuestSchema>;
