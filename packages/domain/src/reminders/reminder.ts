import type { Assignment } from '../assignments/assignment.ts';
import type { BusRoute } from '../bus/schedule.ts';
import type { StopGroup } from '../bus/stop-groups.ts';
import type { Term } from '../calendar/term.ts';
import type { Instant, LocalDate, Weekday } from '../time.ts';
import type { CourseOccurrence, Occurrence } from '../timetable/occurrences.ts';
import type { ReminderOffset } from './reminder-offset.ts';

export type Reminder = { fireAt: Instant } & (
  | { kind: 'occurrence'; occurrence: Occurrence; offset: ReminderOffset }
  | { kind: 'assignment'; assignment: Assignment; dueAt: Instant; offset: ReminderOffset }
  | {
      kind: 'substitute_day';
      date: LocalDate;
      timetableDay: Weekday;
      firstClass: CourseOccurrence | null;
    }
  | { kind: 'registration_deadline'; date: LocalDate; term: Term }
  | {
      kind: 'leave';
      departsAt: Instant;
      homeStop: StopGroup;
      route: BusRoute;
      firstClass: CourseOccurrence;
    }
);
