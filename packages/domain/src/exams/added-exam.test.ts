import { expect, it } from 'vitest';

import { buildExam } from '../../test/content-builders.ts';
import { toInstant } from '../time.ts';
import { findExamChange, type AddedExam } from './added-exam.ts';

const addedExam: AddedExam = { exam: buildExam(), status: 'published' };
const beforeExam = toInstant('2027-01-26');
const afterExam = toInstant('2027-02-09', '13:30');

it.each([
  ['moved', { startsAt: '2027-02-12T12:15:00+09:00' }],
  ['moved', { durationMin: 90 }],
  ['room_changed', { room: '3A204' }],
  ['withdrawn', { id: 'another-exam' }],
])('reports %s when the list holds %o', (kind, changes) => {
  expect(findExamChange(addedExam, [buildExam(changes)], beforeExam)?.kind).toBe(kind);
});

it('reports no change for the same instant in another offset', () => {
  const exam = buildExam({ startsAt: '2027-02-09T03:15:00Z' });

  expect(findExamChange(addedExam, [exam], beforeExam)).toBeNull();
});

it('reports a withdrawn exam that is listed again as republished', () => {
  const change = findExamChange({ ...addedExam, status: 'withdrawn' }, [buildExam()], beforeExam);

  expect(change).toMatchObject({ kind: 'republished', addedExam: { status: 'published' } });
});

it('ignores the removal of an exam that has ended', () => {
  expect(findExamChange(addedExam, [], afterExam)).toBeNull();
});

it('reports an exam that is postponed after its original end', () => {
  const exam = buildExam({ startsAt: '2027-02-12T12:15:00+09:00' });

  expect(findExamChange(addedExam, [exam], afterExam)?.kind).toBe('moved');
});
