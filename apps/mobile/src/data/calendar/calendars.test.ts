import { buildCalendar } from '@campus/domain/test/builders';

import bundledCalendar from '../../../assets/bundled/calendar.json';
import { createHeadlessServices } from '../../../test/headless-services';
import { seedContext } from '../../../test/seed';
import { isAcademicCalendar } from '../api/validators.generated';
import { writeDocument } from '../content/document-repository';
import { readCalendars } from './calendars';

it('bundles a calendar that matches the API schema', () => {
  expect(isAcademicCalendar(bundledCalendar)).toBe(true);
});

it('prefers a downloaded calendar to the bundled one of the same year', async () => {
  const context = await seedContext(createHeadlessServices());
  const { academicYear } = bundledCalendar;
  const value = buildCalendar({ academicYear, substituteDays: [] });
  await writeDocument(context.cacheDatabase, {
    key: `calendar:${academicYear}`,
    value,
    fetchedAt: 0,
  });

  expect(await readCalendars(context)).toEqual([value]);
});
