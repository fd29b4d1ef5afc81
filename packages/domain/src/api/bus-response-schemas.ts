import { Type } from 'typebox';

import {
  createNullableSchema,
  InstantSchema,
  LocalDateSchema,
  NullableStringSchema,
} from './primitives.ts';

const NullableInstantSchema = createNullableSchema(InstantSchema);

/** One visit of a trip to a stop. A loop visits some stops twice, with different sequences. */
export const BusStopVisitSchema = Type.Object({
  stopId: Type.String(),
  stopSequence: Type.Integer(),
  scheduledTime: InstantSchema,
  /** Null when unknown. */
  delaySec: createNullableSchema(Type.Integer()),
  status: Type.Enum(['scheduled', 'live', 'canceled', 'skipped']),
  /** The timestamp of the realtime message that `delaySec` and `status` come from. */
  fetchedAt: NullableInstantSchema,
});

export const BusDepartureSchema = Type.Object({
  routeId: Type.String(),
  tripId: Type.String(),
  serviceDate: LocalDateSchema,
  directionId: createNullableSchema(Type.Integer()),
  headsign: Type.String(),
  headsignEn: NullableStringSchema,
  ...BusStopVisitSchema.properties,
});

export const BusDeparturesResponseSchema = Type.Object({
  items: Type.Array(BusDepartureSchema),
  /** Null without realtime data. */
  feedTimestamp: NullableInstantSchema,
});

export const BusTripResponseSchema = Type.Object({
  tripId: Type.String(),
  routeId: Type.String(),
  serviceDate: LocalDateSchema,
  stops: Type.Array(BusStopVisitSchema),
  feedTimestamp: NullableInstantSchema,
});

/** Non-null fields combine with AND. */
export const BusAlertSelectorSchema = Type.Object({
  routeId: NullableStringSchema,
  directionId: createNullableSchema(Type.Integer()),
  tripId: NullableStringSchema,
  stopId: NullableStringSchema,
});

export const BusAlertSchema = Type.Object({
  id: Type.String(),
  routeIds: Type.Array(Type.String()),
  stopIds: Type.Array(Type.String()),
  /** Selectors combine with OR. */
  selectors: Type.Array(BusAlertSelectorSchema),
  /** Each text is empty when the feed has none. */
  header: Type.String(),
  headerEn: Type.String(),
  description: Type.String(),
  descriptionEn: Type.String(),
  activeFrom: NullableInstantSchema,
  activeTo: NullableInstantSchema,
});

export const BusAlertsResponseSchema = Type.Object({ items: Type.Array(BusAlertSchema) });
