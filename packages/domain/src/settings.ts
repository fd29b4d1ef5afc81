import type { AcademicTerm } from './calendar/term.ts';
import type { TravelMode } from './geography.ts';
import type { Language } from './language.ts';
import type { ReminderOffset } from './reminders/reminder-offset.ts';
import type { LocalDate } from './time.ts';

export type Settings = {
  isOnboarded: boolean;
  language: Language | 'system';
  theme: 'light' | 'dark' | 'system';
  /** A manual choice, which lasts until the next term starts. */
  termSelection: (AcademicTerm & { selectedOn: LocalDate }) | null;
  courseReminderOffsets: ReminderOffset[];
  eventReminderOffsets: ReminderOffset[];
  assignmentReminderOffsets: ReminderOffset[];
  examReminderOffsets: ReminderOffset[];
  /** Notifications on the evening before a substitute day or a registration deadline. */
  isCalendarNoticeEnabled: boolean;
  /** Stops that share a name are one stop in the app, so a name identifies a stop. */
  favoriteStopNames: string[];
  selectedStopName: string | null;
  homeStopName: string | null;
  isLeaveReminderEnabled: boolean;
  travelMode: TravelMode;
};

export const DEFAULT_SETTINGS: Settings = {
  isOnboarded: false,
  language: 'system',
  theme: 'system',
  termSelection: null,
  courseReminderOffsets: [],
  eventReminderOffsets: [],
  assignmentReminderOffsets: [60, 1440],
  examReminderOffsets: [60, 1440],
  isCalendarNoticeEnabled: true,
  favoriteStopNames: [],
  selectedStopName: null,
  homeStopName: null,
  isLeaveReminderEnabled: false,
  travelMode: 'bicycle',
};
