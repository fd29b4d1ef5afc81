import type { Language } from '@campus/domain/language';

import { appText } from './text/app';
import { assignmentsText } from './text/assignments';
import { backupText } from './text/backup';
import { busText } from './text/bus';
import { catalogText } from './text/catalog';
import { commonText } from './text/common';
import { courseText } from './text/course';
import { creditsText } from './text/credits';
import { eventsText } from './text/events';
import { examsText } from './text/exams';
import { formatText } from './text/format';
import { importsText } from './text/imports';
import { lmsText } from './text/lms';
import { moreText } from './text/more';
import { onboardingText } from './text/onboarding';
import { questsText } from './text/quests';
import { remindersText } from './text/reminders';
import { restaurantsText } from './text/restaurants';
import { roomsText } from './text/rooms';
import { settingsText } from './text/settings';
import { timetableText } from './text/timetable';
import { travelText } from './text/travel';
import { widgetText } from './text/widget';

export function getResources<Selected extends Language>(language: Selected) {
  return {
    app: appText[language],
    assignments: assignmentsText[language],
    backup: backupText[language],
    bus: busText[language],
    catalog: catalogText[language],
    common: commonText[language],
    course: courseText[language],
    credits: creditsText[language],
    events: eventsText[language],
    exams: examsText[language],
    format: formatText[language],
    imports: importsText[language],
    lms: lmsText[language],
    more: moreText[language],
    onboarding: onboardingText[language],
    quests: questsText[language],
    reminders: remindersText[language],
    restaurants: restaurantsText[language],
    rooms: roomsText[language],
    settings: settingsText[language],
    timetable: timetableText[language],
    travel: travelText[language],
    widget: widgetText[language],
  };
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof getResources<'en'>> };
  }
}
