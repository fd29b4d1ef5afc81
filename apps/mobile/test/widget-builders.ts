import type { Language } from '@campus/domain/language';
import {
  buildCalendar,
  buildCourse,
  buildRegistration,
  buildSchedule,
} from '@campus/domain/test/builders';
import { toInstant } from '@campus/domain/time';

import { createFormatters } from '../src/i18n/formatters';
import type { WidgetSources } from '../src/jobs/widget/build-widget-snapshot';

/** Meets in period 1 on Mondays, and so on the substitute day 2027-01-13. */
const MONDAY_REGISTRATION = buildRegistration({
  typedRoom: '3A204',
  course: buildCourse({
    code: 'GB11931',
    title: 'Algorithms',
    schedules: [buildSchedule(['fall_C'], { 1: [1] })],
  }),
});

/** By default, a Tuesday morning before Information Theory in 3A202, in periods 3 and 4. */
export function buildWidgetSources({
  language = 'en',
  ...overrides
}: Partial<WidgetSources> & { language?: Language } = {}): WidgetSources {
  return {
    calendars: [buildCalendar()],
    registrations: [buildRegistration({ typedRoom: '3A202' })],
    events: [],
    assignments: [],
    formatters: createFormatters(language, true),
    now: toInstant('2027-01-26', '09:52'),
    ...overrides,
  };
}

/** The text that every home-screen layout shows for a case. */
export const WIDGET_CASES = [
  {
    name: 'a class',
    sources: buildWidgetSources(),
    expectedTexts: ['Next · Periods 3–4', 'Information Theory', '3A202', '12:15–15:00'],
  },
  {
    name: 'a class in Japanese',
    sources: buildWidgetSources({ language: 'ja' }),
    expectedTexts: ['次の授業・3–4限', '情報理論', '3A202', '12:15–15:00'],
  },
  {
    name: 'a substitute day',
    sources: buildWidgetSources({
      registrations: [MONDAY_REGISTRATION],
      now: toInstant('2027-01-13', '08:00'),
    }),
    expectedTexts: ['Next · Period 1', 'Monday classes', 'Algorithms', '3A204', '8:40–9:55'],
  },
  {
    name: 'a class without a room',
    sources: buildWidgetSources({ registrations: [buildRegistration()] }),
    expectedTexts: ['Next · Periods 3–4', 'Information Theory', '12:15', 'No room set'],
  },
  {
    name: 'no classes',
    sources: buildWidgetSources({ registrations: [] }),
    expectedTexts: ['No more classes'],
  },
];
