import type { Static } from 'typebox';

import type {
  BusAlertSchema,
  BusAlertSelectorSchema,
  BusAlertsResponseSchema,
  BusDepartureSchema,
  BusDeparturesResponseSchema,
  BusStopVisitSchema,
  BusTripResponseSchema,
} from '../api/bus-response-schemas.ts';

export type BusStopVisit = Static<typeof BusStopVisitSchema>;
export type BusDeparture = Static<typeof BusDepartureSchema>;
export type BusDeparturesResponse = Static<typeof BusDeparturesResponseSchema>;
export type BusTripResponse = Static<typeof BusTripResponseSchema>;
export type BusAlertSelector = Static<typeof BusAlertSelectorSchema>;
export type BusAlert = Static<typeof BusAlertSchema>;
export type BusAlertsResponse = Static<typeof BusAlertsResponseSchema>;
