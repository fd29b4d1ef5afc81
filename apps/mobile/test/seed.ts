import type { Assignment } from '@campus/domain/assignments/assignment';
import type { Registration } from '@campus/domain/courses/registration';
import type { CalendarEvent } from '@campus/domain/events/calendar-event';
import type { Settings } from '@campus/domain/settings';

import { getAppContext, writePersonalData, type AppContext } from '../src/data/app-context';
import { putAssignment } from '../src/data/assignments/assignments';
import { putEvent } from '../src/data/events/events';
import { putRegistration } from '../src/data/registrations/registration-repository';
import { putSettings } from '../src/data/settings/settings';
import type { Services } from '../src/services';

export type PersonalData = {
  settings?: Partial<Settings>;
  registrations?: Registration[];
  events?: CalendarEvent[];
  assignments?: Assignment[];
};

/** Opens the databases and stores `data` for a student who has finished onboarding. */
export async function seedContext(
  services: Services,
  data: PersonalData = {},
): Promise<AppContext> {
  const context = await getAppContext(services);
  await writePersonalData(context, async (transaction) => {
    await putSettings(transaction, { isOnboarded: true, ...data.settings });
    for (const registration of data.registrations ?? [])
      await putRegistration(transaction, registration);
    for (const event of data.events ?? []) await putEvent(transaction, event);
    for (const assignment of data.assignments ?? []) await putAssignment(transaction, assignment);
  });
  return context;
}
