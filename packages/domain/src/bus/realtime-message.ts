// The fields of a GTFS Realtime message that the rules read. Times are POSIX seconds, enums are
// their names, and an absent field is undefined.

export type TripDescriptor = {
  tripId?: string;
  routeId?: string;
  startDate?: string;
  startTime?: string;
  scheduleRelationship?: string;
};

export type StopTimeEvent = { time?: number; delay?: number };

export type StopTimeUpdate = {
  stopSequence?: number;
  stopId?: string;
  arrival?: StopTimeEvent;
  departure?: StopTimeEvent;
  scheduleRelationship?: string;
};

export type TripUpdate = {
  trip: TripDescriptor;
  delay?: number;
  stopTimeUpdate?: StopTimeUpdate[];
};

export type EntitySelector = {
  agencyId?: string;
  routeId?: string;
  routeType?: number;
  directionId?: number;
  trip?: TripDescriptor;
  stopId?: string;
};

export type TranslatedString = { translation?: { text: string; language?: string }[] };

export type RealtimeAlert = {
  activePeriod?: { start?: number; end?: number }[];
  informedEntity?: EntitySelector[];
  headerText?: TranslatedString;
  descriptionText?: TranslatedString;
};

export type RealtimeEntity = {
  id: string;
  isDeleted?: boolean;
  tripUpdate?: TripUpdate;
  alert?: RealtimeAlert;
};

export type RealtimeMessage = {
  header: { gtfsRealtimeVersion: string; timestamp?: number };
  entity?: RealtimeEntity[];
};
