import type { Assignment } from '@campus/domain/assignments/assignment';
import type { Settings } from '@campus/domain/settings';
import type { Instant } from '@campus/domain/time';
import type { Timetable } from '@campus/domain/timetable/occurrences';

import type { AppContext } from '../data/app-context';
import { listAssignments } from '../data/assignments/assignments';
import { readSettings } from '../data/settings/settings';
import { readTimetable } from '../data/timetable/timetable';
import { createDeviceFormatters, type Formatters } from '../i18n/formatters';

/** What reminders, the widget and quest progress are computed from. */
export type DerivedSources = Timetable & {
  assignments: Assignment[];
  settings: Settings;
  formatters: Formatters;
  now: Instant;
};

export async function readDerivedSources(context: AppContext): Promise<DerivedSources> {
  const { device, clock } = context.services;
  const [timetable, assignments, settings] = await Promise.all([
    readTimetable(context),
    listAssignments(context.personalDatabase),
    readSettings(context.personalDatabase),
  ]);
  const formatters = createDeviceFormatters(settings, device);
  return { ...timetable, assignments, settings, formatters, now: clock.getNow() };
}
