import { Type } from 'typebox';

import { QUEST_METRICS } from '../quests/quest.ts';
import { NullableStringSchema } from './primitives.ts';

export const QuestSchema = Type.Object({
  id: Type.String(),
  title: Type.String(),
  titleEn: NullableStringSchema,
  metric: Type.Enum(QUEST_METRICS),
  target: Type.Integer({ minimum: 1 }),
  points: Type.Integer({ minimum: 1 }),
});
