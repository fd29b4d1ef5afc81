import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useServices } from '../../data/app-context-hooks';
import { useSelectedTerm } from '../../data/calendar/calendar-hooks';
import { useRegistration } from '../../data/registrations/registration-hooks';
import { useSettings } from '../../data/settings/settings-hooks';
import { useTimetable } from '../../data/timetable/timetable-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import { createExamDraft, createPersonalEventDraft } from './event-drafts';
import { EventEditor } from './event-editor';
import { parseDateParam, parseSlotParams, type NewEventParams } from './new-event-params';
import { SlotSearchBanner } from './slot-search-banner';

export function NewEventScreen() {
  const params = useLocalSearchParams<NewEventParams>();
  const { t, formatCourseTitle } = useFormatters();
  const { device, clock } = useServices();
  const timetable = useTimetable();
  const selectedTerm = useSelectedTerm();
  const settings = useSettings();
  const registration = useRegistration(params.courseId ?? null);
  const slot = parseSlotParams(params);

  const [draft] = useState(() => {
    const id = device.createUuid();
    const sources = { id, timetable, selectedTerm, settings, now: clock.getNow() };
    const date = parseDateParam(params);
    if (params.kind === 'exam' && registration) {
      const title = t('events.examName', { course: formatCourseTitle(registration.course) });
      return createExamDraft(sources, { date, registration, title });
    }
    return createPersonalEventDraft(sources, { date, slot });
  });

  return <EventEditor draft={draft} isNew banner={slot && <SlotSearchBanner slot={slot} />} />;
}
