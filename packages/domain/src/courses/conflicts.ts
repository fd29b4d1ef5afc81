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

/**
 * As `findConflicts`, but only for the slots that `course` does not hold in `registrations` yet.
 * An overlap that a catalog update created therefore stays when the student edits the course.
 */
export function findNewConflicts(
  course: ScheduledCourse,
  registrations: readonly Registration[],
): Conflict[] {
  const registration = registrations.find(({ courseId }) => courseId === course.id);
  const currentSchedules = registration ? getSchedules(registration) : [];
  const addedSchedules = TERMS.map((term) => {
    const currentSlots = listTermSlots(currentSchedules, term);
    const slots = listTermSlots(course.schedules, term).filter(
      (slot) => !currentSlots.some((currentSlot) => isSameSlot(slot, currentSlot)),
    );
    return { terms: [term], slots, nonWeeklyLabels: [] };
  });
  return findConflicts({ ...course, schedules: addedSchedules }, registrations);
}
