import { TERMS, type Term } from '../calendar/term.ts';
import type { Course, Slot } from './course.ts';
import { getSchedules, type Registration } from './registration.ts';
import { isSameSlot, listTermSlots } from './slots.ts';

/** `terms` and `slots` are where the two courses overlap. */
export type Conflict = { registration: Registration; terms: Term[]; slots: Slot[] };

type ScheduledCourse = Pick<Course, 'id' | 'academicYear' | 'schedules'>;

function findConflict(course: ScheduledCourse, registration: Registration): Conflict {
  const conflict: Conflict = { registration, terms: [], slots: [] };
  for (const term of TERMS) {
    const takenSlots = listTermSlots(getSchedules(registration), term);
    const sharedSlots = listTermSlots(course.schedules, term).filter((slot) =>
      takenSlots.some((takenSlot) => isSameSlot(slot, takenSlot)),
    );
    if (sharedSlots.length > 0) conflict.terms.push(term);
    for (const slot of sharedSlots) {
      if (!conflict.slots.some((known) => isSameSlot(slot, known))) conflict.slots.push(slot);
    }
  }
  return conflict;
}

/** Lists each other registration that shares a slot with `course` in any term. */
export function findConflicts(
  course: ScheduledCourse,
  registrations: readonly Registration[],
): Conflict[] {
  return registrations
    .filter(({ courseId }) => courseId !== course.id)
    .filter((registration) => registration.course.academicYear === course.academicYear)
    .map((registration) => findConflict(course, registration))
    .filter(({ terms }) => terms.length > 0);
}
