import { Type } from 'typebox';

import { CUISINES } from '../restaurants/restaurant.ts';
import {
  createNullableSchema,
  LocalTimeSchema,
  NullableStringSchema,
  WeekdaySchema,
} from './primitives.ts';

/** A `close` at or before `open` falls on the next day, so equal times mean 24 hours. */
export const OpeningIntervalSchema = Type.Object({
  day: WeekdaySchema,
  open: LocalTimeSchema,
  close: LocalTimeSchema,
});

export const RestaurantSchema = Type.Object({
  id: Type.String(),
  name: Type.String(),
  nameEn: NullableStringSchema,
  lat: Type.Number(),
  lng: Type.Number(),
  cuisine: Type.Enum(CUISINES),
  priceBand: Type.Integer({ minimum: 1, maximum: 3 }),
  /** Null when the hours are unknown. A day without an interval is a closed day. */
  hours: createNullableSchema(Type.Array(OpeningIntervalSchema)),
  note: Type.String(),
  noteEn: NullableStringSchema,
});
