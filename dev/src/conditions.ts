import type { Language } from '@campus/domain/language';
import type { PermissionStatus } from '@campus/mobile/src/platform/permission';
import type { DatabaseName } from '@campus/mobile/src/platform/sql/sql-driver';

/** `fail` returns the operation's failure. `hang` never settles, which shows a loading state. */
export type Fault = 'fail' | 'hang';

export type SourceName =
  | 'courses'
  | 'exams'
  | 'restaurants'
  | 'quests'
  | 'buildings'
  | 'calendar'
  | 'busDepartures'
  | 'busTrip'
  | 'busAlerts'
  | 'busSchedule'
  | 'lms';

/** The simulated phone's environment. The control panel and screenshot steps change it. */
export type Conditions = {
  /** A fixed time in Japan, as `YYYY-MM-DDTHH:mm`. Null follows the computer's clock. */
  now: string | null;
  /** The device's language. Null follows the browser. */
  language: Language | null;
  isOnline: boolean;
  isInForeground: boolean;
  utcOffsetMinutes: number;
  notificationPermission: PermissionStatus;
  locationPermission: PermissionStatus;
  photoPermission: PermissionStatus;
  canScheduleExactAlarms: boolean;
  sourceFaults: Partial<Record<SourceName, Fault>>;
  /** Applies to each SQL statement that matches `pattern`, a case-insensitive expression. */
  statementFault: { pattern: string; fault: Fault } | null;
  unopenableDatabase: DatabaseName | null;
};

export const DEFAULT_CONDITIONS: Conditions = {
  now: null,
  language: null,
  isOnline: true,
  isInForeground: true,
  utcOffsetMinutes: 540,
  notificationPermission: 'undetermined',
  locationPermission: 'undetermined',
  photoPermission: 'undetermined',
  canScheduleExactAlarms: true,
  sourceFaults: {},
  statementFault: null,
  unopenableDatabase: null,
};
