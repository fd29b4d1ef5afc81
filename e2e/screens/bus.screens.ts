import type { ScreenStates } from '../screenshots/screen-state.ts';

const route = '/bus';
const settings = {
  selectedStopName: '平砂学生宿舎前',
  favoriteStopNames: ['平砂学生宿舎前', '第三エリア前', 'つくばセンター'],
};
const SCHEDULE_READ_PATTERN = 'from "documents" where "key" = ';
const NO_ALERT = { hasAlert: false };

function getTripRoute(gtfsTripId: string, stopSequence: number): string {
  return `/bus-trip?tripId=campus-loop:${gtfsTripId}&serviceDate=2027-01-26&stopSequence=${stopSequence}`;
}

export const states: ScreenStates = {
  alert: { route, settings },
  live: { route, bus: NO_ALERT },
  'alert-detail': { route, settings, steps: ({ tap }) => tap('かえで通り', 'Roadworks') },
  canceled: { route, settings, now: '2027-01-26T12:20', bus: NO_ALERT },
  'later-buses': { route, settings, steps: ({ tap }) => tap('あとの便も表示', 'Show later buses') },
  'schedule-only': { route, settings, bus: { hasRealtimeFeed: false } },
  outdated: { route, settings, bus: { ...NO_ALERT, feedAgeMinutes: 5 } },
  offline: {
    route,
    settings,
    bus: NO_ALERT,
    steps: ({ setConditions }) => setConditions({ isOnline: false }),
  },
  'offline-first-launch': { route, isOnline: false, cachedAt: null },
  'refresh-failed': { route, settings, bus: NO_ALERT, sourceFaults: { busDepartures: 'fail' } },
  'service-ended': { route, settings, now: '2027-01-26T23:10', bus: NO_ALERT },
  'timetable-expired': {
    route,
    settings,
    bus: { hasRealtimeFeed: false, timetableEndDate: '2026-12-31' },
  },
  loading: { route, statementFault: { pattern: SCHEDULE_READ_PATTERN, fault: 'hang' } },
  failure: {
    route,
    statementFault: { pattern: SCHEDULE_READ_PATTERN, fault: 'fail' },
    expectedError: /SQLITE_FULL/,
  },
  'stop-picker': { route: '/bus-stops', settings: { ...settings, homeStopName: '平砂学生宿舎前' } },
  'stop-search': {
    route: '/bus-stops',
    settings,
    steps: ({ fill, selectText }) =>
      fill('バス停を検索', 'Search stops', selectText('しゅくしゃ', 'dorm')),
  },
  'stop-search-no-match': {
    route: '/bus-stops',
    steps: ({ fill }) => fill('バス停を検索', 'Search stops', 'Shibuya'),
  },
  'home-stop-picker': {
    route: '/home-stop',
    settings: { homeStopName: '追越学生宿舎前' },
  },
  'trip-detail': { route: getTripRoute('clockwise-weekday-0950', 7) },
  'trip-canceled': { route: getTripRoute('counterclockwise-weekday-0940', 23) },
  'trip-not-found': { route: getTripRoute('removed', 1) },
};
