import { Type } from 'typebox';

import { NullableStringSchema } from './primitives.ts';

export const BuildingSchema = Type.Object({
  id: Type.String(),
  name: Type.String(),
  nameEn: NullableStringSchema,
  lat: Type.Number(),
  lng: Type.Number(),
  /** What precedes the room number in this building's room names: `3A` for room `3A204`. */
  roomPrefixes: Type.Array(Type.String()),
});
