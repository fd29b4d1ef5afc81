import { findNewConflicts, type Conflict } from '@campus/domain/courses/conflicts';
import type { Course } from '@campus/domain/courses/course';
import { getSchedules, type Registration } from '@campus/domain/courses/registration';
import { findLeastUsedHue } from '@campus/domain/hue';
import type { Instant } from '@campus/domain/time';

import { writePersonalData, type AppContext, type PersonalDatabase } from '../app-context';
import { readSettings } from '../settings/settings';
import {
  findStoredRegistration,
  listRegistrations,
  putRegistration,
  setRemovedAt,
} from './registration-repository';

export type RegistrationChanges = Partial<Omit<Registration, 'courseId' | 'importedRoom'>>;

export type RegisterRequest = {
  course: Course;
  /** Removes the conflicting registrations instead of reporting them. */
  shouldReplace?: boolean;
  /** Applied over the defaults, or over the details kept from an earlier registration. */
  changes?: RegistrationChanges;
};

export type RegisterResult =
  | { kind: 'registered'; registration: Registration; replacedCourseIds: string[] }
  | { kind: 'conflict'; conflicts: Conflict[] };

async function createRegistration(
  database: PersonalDatabase,
  course: Course,
  registrations: readonly Registration[],
  now: Instant,
): Promise<Registration> {
  const sameYearHues = registrations
    .filter((registration) => registration.course.academicYear === course.academicYear)
    .map(({ hue }) => hue);
  return {
    courseId: course.id,
    course,
    previousCourse: null,
    catalogStatus: 'listed',
    hue: findLeastUsedHue(sameYearHues),
    typedRoom: null,
    importedRoom: null,
    scheduleOverride: null,
    memo: '',
    reminderOffsets: (await readSettings(database)).courseReminderOffsets,
    attendance: {},
    absenceLimit: null,
    createdAt: now,
  };
}

/** The body of `registerCourse`, for a caller that registers several courses in one transaction. */
export async function applyRegisterRequest(
  database: PersonalDatabase,
  { course, shouldReplace = false, changes }: RegisterRequest,
  now: Instant,
): Promise<RegisterResult> {
  const registrations = await listRegistrations(database);
  const stored = await findStoredRegistration(database, course.id);
  const registration: Registration = {
    ...(stored ?? (await createRegistration(database, course, registrations, now))),
    course,
    previousCourse: null,
    catalogStatus: stored?.catalogStatus === 'manual' ? 'manual' : 'listed',
    ...changes,
  };

  const conflicts = findNewConflicts(
    { ...course, schedules: getSchedules(registration) },
    registrations,
  );
  if (conflicts.length > 0 && !shouldReplace) return { kind: 'conflict', conflicts };

  const replacedCourseIds = conflicts.map((conflict) => conflict.registration.courseId);
  await setRemovedAt(database, replacedCourseIds, now);
  await putRegistration(database, registration);
  return { kind: 'registered', registration, replacedCourseIds };
}

export function registerCourse(
  context: AppContext,
  request: RegisterRequest,
): Promise<RegisterResult> {
  return writePersonalData(context, (transaction) =>
    applyRegisterRequest(transaction, request, context.services.clock.getNow()),
  );
}

/** Removes and restores courses in one transaction. Swapping the two lists undoes it. */
export function swapRegistrations(
  context: AppContext,
  { removeIds = [], restoreIds = [] }: { removeIds?: string[]; restoreIds?: string[] },
): Promise<void> {
  return writePersonalData(context, async (transaction) => {
    await setRemovedAt(transaction, removeIds, context.services.clock.getNow());
    await setRemovedAt(transaction, restoreIds, null);
  });
}

export type RegistrationUpdate = {
  courseId: string;
  /** A function receives the stored registration, for a change that depends on it. */
  changes: RegistrationChanges | ((registration: Registration) => RegistrationChanges);
};

/** Does nothing when the course is not registered. */
export function updateRegistration(
  context: AppContext,
  { courseId, changes }: RegistrationUpdate,
): Promise<void> {
  return writePersonalData(context, async (transaction) => {
    const registrations = await listRegistrations(transaction);
    const registration = registrations.find((candidate) => candidate.courseId === courseId);
    if (!registration) return;
    const changedFields = typeof changes === 'function' ? changes(registration) : changes;
    await putRegistration(transaction, { ...registration, ...changedFields });
  });
}
