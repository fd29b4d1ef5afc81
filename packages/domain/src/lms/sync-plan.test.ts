import { expect, it } from 'vitest';

import type { Assignment } from '../assignments/assignment.ts';
import type { LmsItem } from './lms-item.ts';
import { planSync, type SyncPlan } from './sync-plan.ts';

const ITEM: LmsItem = {
  externalId: 'course_1_report_2',
  courseTitle: '情報理論',
  title: 'レポート1',
  dueAt: 9000,
};
const STORED: Assignment = {
  ...ITEM,
  id: 'stored',
  source: 'lms',
  courseId: '2026:GB40601',
  memo: 'Chapter 3',
  reminderOffsets: [5],
  completedAt: null,
  completionReason: null,
  updatedAt: 1,
};
const DONE_BY_STUDENT: Assignment = { ...STORED, completedAt: 2, completionReason: 'student' };
const EMPTY_PLAN = { added: [], updated: [], rescheduled: [] };

function createPlan(assignments: Assignment[], items: LmsItem[]): SyncPlan {
  return planSync({
    assignments,
    items,
    defaultReminderOffsets: [60, 1440],
    now: 100,
    createId: () => 'new',
  });
}

it('adds a new item as an open assignment with the default reminders', () => {
  expect(createPlan([], [ITEM]).added).toEqual([
    { ...STORED, id: 'new', courseId: null, memo: '', reminderOffsets: [60, 1440], updatedAt: 100 },
  ]);
});

it('adds an item that is listed twice only once', () => {
  expect(createPlan([], [ITEM, ITEM]).added).toHaveLength(1);
});

it('plans nothing for an unchanged item', () => {
  expect(createPlan([STORED], [ITEM])).toEqual(EMPTY_PLAN);
});

it("keeps the student's course, memo, offsets and completion when an item changes", () => {
  expect(createPlan([DONE_BY_STUDENT], [{ ...ITEM, title: '改題', dueAt: 9500 }]).updated).toEqual([
    { ...DONE_BY_STUDENT, title: '改題', dueAt: 9500, updatedAt: 100 },
  ]);
});

it.each([9500, null])('reports a deadline that changed to %s as rescheduled', (dueAt) => {
  expect(createPlan([STORED], [{ ...ITEM, dueAt }]).rescheduled).toMatchObject([{ dueAt }]);
});

it('does not report a new title as rescheduled', () => {
  expect(createPlan([STORED], [{ ...ITEM, title: '改題' }]).rescheduled).toEqual([]);
});

it('marks an absent item done as unlisted', () => {
  expect(createPlan([STORED], []).updated).toEqual([
    { ...STORED, completedAt: 100, completionReason: 'unlisted', updatedAt: 100 },
  ]);
});

it("keeps the student's own completion of an absent item", () => {
  expect(createPlan([DONE_BY_STUDENT], [])).toEqual(EMPTY_PLAN);
});

it('reopens an unlisted item that is listed again', () => {
  const unlisted: Assignment = { ...STORED, completedAt: 2, completionReason: 'unlisted' };
  expect(createPlan([unlisted], [ITEM]).updated).toEqual([{ ...STORED, updatedAt: 100 }]);
});

it('ignores manual assignments', () => {
  expect(createPlan([{ ...STORED, source: 'manual', externalId: null }], [])).toEqual(EMPTY_PLAN);
});
