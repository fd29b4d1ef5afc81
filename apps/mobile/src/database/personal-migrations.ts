import type { Migrations } from './migrate';

const VERSION_1 = [
  `create table settings (key text primary key, value text not null) strict`,
  `create table registrations (
    courseId text primary key,
    course text not null,
    previousCourse text not null,
    catalogStatus text not null,
    hue text not null,
    typedRoom text,
    scheduleOverride text not null,
    memo text not null,
    reminderOffsets text not null,
    attendance text not null,
    absenceLimit integer,
    createdAt integer not null,
    removedAt integer
  ) strict`,
  `create table importedRooms (courseId text primary key, room text not null) strict`,
  `create table events (
    id text primary key,
    kind text not null,
    title text not null,
    courseId text,
    examId text unique,
    recurrence text not null,
    startTime text not null,
    endTime text not null,
    location text,
    url text,
    memo text not null,
    photoPath text,
    hue text not null,
    reminderOffsets text not null
  ) strict`,
  `create table addedExams (
    examId text primary key,
    exam text not null,
    status text not null
  ) strict`,
  `create table assignments (
    id text primary key,
    source text not null,
    externalId text unique,
    courseId text,
    courseTitle text,
    title text not null,
    dueAt integer,
    memo text not null,
    reminderOffsets text not null,
    completedAt integer,
    completionReason text,
    updatedAt integer not null
  ) strict`,
  `create table lmsLink (
    id integer primary key check (id = 1),
    syncState text not null,
    lastSyncAt integer,
    lastAttemptAt integer,
    hasSynced integer not null
  ) strict`,
  `create table questActions (
    metric text not null,
    subjectId text not null,
    primary key (metric, subjectId)
  ) strict`,
  `create table questCompletions (
    questId text primary key,
    title text not null,
    titleEn text,
    points integer not null,
    completedAt integer not null
  ) strict`,
];

/** Append only: a released entry never changes. */
export const PERSONAL_MIGRATIONS: Migrations = [VERSION_1];
