import { Type, type TSchema } from 'typebox';

import { TERMS } from '../calendar/term.ts';

export const LocalDateSchema = Type.String({ pattern: '^\\d{4}-\\d{2}-\\d{2}$' });
export const LocalTimeSchema = Type.String({ pattern: '^([01]\\d|2[0-3]):[0-5]\\d$' });
export const InstantSchema = Type.String({ format: 'date-time' });
export const WeekdaySchema = Type.Integer({ minimum: 1, maximum: 7 });
export const TermSchema = Type.Enum(TERMS);

export function createNullableSchema<Schema extends TSchema>(schema: Schema) {
  return Type.Union([schema, Type.Null()]);
}

export const NullableStringSchema = createNullableSchema(Type.String());
