import { getTermRange, resolveCalendar } from '@campus/domain/calendar/resolve-calendar';
import { getCurrentTerm } from '@campus/domain/calendar/selected-term';
import type { Term } from '@campus/domain/calendar/term';
import type { Registration } from '@campus/domain/courses/registration';
import { listTermSlots } from '@campus/domain/courses/slots';
import { selectText, type Language } from '@campus/domain/language';
import { addDays, toLocalDate, type DateRange, type LocalDate } from '@campus/domain/time';
import { writePersonalData, type AppContext } from '@campus/mobile/src/data/app-context';
import { putAssignment } from '@campus/mobile/src/data/assignments/assignments';
import { readCalendars } from '@campus/mobile/src/data/calendar/calendars';
import { putEvent } from '@campus/mobile/src/data/events/events';
import { applyRegisterRequest } from '@campus/mobile/src/data/registrations/registration-mutations';
import { listRegistrations } from '@campus/mobile/src/data/registrations/registration-repository';
import { putSettings, readSettings } from '@campus/mobile/src/data/settings/settings';

import { getSampleCourse } from '../../sample-data/courses';
import {
  TYPICAL_ASSIGNMENTS,
  TYPICAL_COURSE_HUES,
  TYPICAL_EVENTS,
} from '../../sample-data/typical-week';
import { createAssignment, createEvent, type AssignmentSeed, type EventSeed } from './seeds';

function listEventSeeds(termRange: DateRange, language: Language): EventSeed[] {
  return TYPICAL_EVENTS.map(
    ({ title, titleEn, location, locationEn, day, period, ...rest }, index) => ({
      ...rest,
      id: `typical-event-${index + 1}`,
      title: selectText(language, title, titleEn),
      location: location && selectText(language, location, locationEn),
      recurrence: { kind: 'weekly', day, period, ...termRange },
      reminderOffsets: [15],
    }),
  );
}

function listAssignmentSeeds(
  registrations: Registration[],
  term: Term,
  today: LocalDate,
  language: Language,
): AssignmentSeed[] {
  return TYPICAL_ASSIGNMENTS.map(({ title, titleEn, courseHue, due }, index) => {
    const course = registrations.findLast(
      ({ hue, course: { schedules } }) =>
        hue === courseHue && listTermSlots(schedules, term).length > 0,
    )?.course;
    return {
      id: `typical-assignment-${index + 1}`,
      title: selectText(language, title, titleEn),
      courseId: course?.id ?? null,
      courseTitle: course?.title ?? null,
      due: due ? `${addDays(today, due.dayOffset)}T${due.time}` : undefined,
    };
  });
}

/** Skips a course that conflicts with an existing registration. Loading twice adds nothing. */
export async function loadTypicalWeek(context: AppContext): Promise<void> {
  const { clock, device } = context.services;
  const now = clock.getNow();
  const today = toLocalDate(now);
  const calendars = await readCalendars(context);
  const { academicYear, term } = getCurrentTerm(calendars, today);
  const termRange = getTermRange(resolveCalendar(calendars, academicYear), term);

  await writePersonalData(context, async (transaction) => {
    const settings = await readSettings(transaction);
    const language = settings.language === 'system' ? device.getLanguage() : settings.language;

    for (const [code, hue] of Object.entries(TYPICAL_COURSE_HUES)) {
      const course = getSampleCourse(academicYear, code);
      await applyRegisterRequest(transaction, { course, changes: { hue } }, now);
    }
    for (const [index, seed] of listEventSeeds(termRange, language).entries()) {
      await putEvent(transaction, createEvent(seed, index, now));
    }
    const registrations = await listRegistrations(transaction);
    for (const [index, seed] of listAssignmentSeeds(
      registrations,
      term,
      today,
      language,
    ).entries()) {
      await putAssignment(transaction, createAssignment(seed, index, now));
    }
    await putSettings(transaction, { isOnboarded: true });
  });
}
