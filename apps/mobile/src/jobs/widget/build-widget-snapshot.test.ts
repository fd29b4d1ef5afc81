import { buildAssignment, buildEvent, buildRegistration } from '@campus/domain/test/builders';
import { toInstant } from '@campus/domain/time';

import { buildWidgetSources } from '../../../test/widget-builders';
import { createFormatters } from '../../i18n/formatters';
import { buildWidgetSnapshot } from './build-widget-snapshot';

it('covers 14 days and the day after the last one', () => {
  const { days } = buildWidgetSnapshot(buildWidgetSources());

  expect([days[0]?.date, days.at(-1)?.date]).toEqual(['2027-01-26', '2027-02-09']);
});

it('omits a class that the student marked as canceled', () => {
  const registrations = [buildRegistration({ attendance: { '2027-01-26': 'canceled' } })];

  const { days } = buildWidgetSnapshot(buildWidgetSources({ registrations }));

  expect(days[0]?.items).toEqual([]);
});

it('names an exam in its heading', () => {
  const sources = buildWidgetSources({ registrations: [], events: [buildEvent({ kind: 'exam' })] });

  const { days } = buildWidgetSnapshot(sources);

  expect(days[0]?.items[0]?.headings.upcoming).toBe('Next exam');
});

it('counts only the open assignments that are due on a day', () => {
  const dueAt = toInstant('2027-01-26', '23:55');
  const assignments = [
    buildAssignment({ dueAt }),
    buildAssignment({ dueAt, completedAt: dueAt }),
    buildAssignment({ dueAt: toInstant('2027-01-27', '00:00') }),
    buildAssignment({ dueAt: null }),
  ];

  const { days } = buildWidgetSnapshot(buildWidgetSources({ assignments }));

  expect(days[0]?.deadlineText).toBe('1 due today');
});

it('labels times as JST on a device outside Japan', () => {
  const sources = buildWidgetSources({ formatters: createFormatters('en', false) });

  const { days } = buildWidgetSnapshot(sources);

  expect(days[0]?.items[0]?.timeRangeText).toBe('12:15–15:00 JST');
});
