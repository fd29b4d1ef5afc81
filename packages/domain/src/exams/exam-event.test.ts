import { expect, it } from 'vitest';

import { buildEvent } from '../../test/builders.ts';
import { buildExam } from '../../test/content-builders.ts';
import { applyExamToEvent, getExamSchedule } from './exam-event.ts';

it('converts an exam to its date and times in Japan', () => {
  expect(getExamSchedule(buildExam({ startsAt: '2027-02-08T23:40:00Z' }))).toEqual({
    recurrence: { kind: 'once', date: '2027-02-09' },
    startTime: '08:40',
    endTime: '09:55',
  });
});

it('ends an exam that passes midnight at 23:59', () => {
  const exam = buildExam({ startsAt: '2027-02-09T23:00:00+09:00' });

  expect(getExamSchedule(exam).endTime).toBe('23:59');
});

it('keeps an edited location when only the time changes', () => {
  const event = buildEvent({ location: '3A202, back row' });

  const updated = applyExamToEvent(event, buildExam(), buildExam({ durationMin: 90 }));

  expect(updated).toMatchObject({ location: '3A202, back row', endTime: '13:45' });
});

it('keeps an edited time when only the room changes', () => {
  const event = buildEvent({ startTime: '12:00' });

  const updated = applyExamToEvent(event, buildExam(), buildExam({ room: '3A204' }));

  expect(updated).toMatchObject({ location: '3A204', startTime: '12:00' });
});
