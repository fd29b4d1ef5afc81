import {
  getAppContext,
  writePersonalData,
  type AppContext,
} from '@campus/mobile/src/data/app-context';
import { putAssignment } from '@campus/mobile/src/data/assignments/assignments';
import { putEvent } from '@campus/mobile/src/data/events/events';
import { putRegistration } from '@campus/mobile/src/data/registrations/registration-repository';
import { updateSettings } from '@campus/mobile/src/data/settings/settings';
import { refreshContent } from '@campus/mobile/src/jobs/content-refresh/refresh-content';
import { linkLmsAccount } from '@campus/mobile/src/jobs/lms-sync/link-account';
import { sql } from 'kysely';
import { updateQuests } from '@campus/mobile/src/jobs/quests/update-quests';

import { SAMPLE_CREDENTIALS } from '../../mock-manaba/mock-state';
import type { Preview } from '../preview';
import { loadTypicalWeek } from './load-typical-week';
import type { Scenario } from './scenario';
import { createAssignment, createEvent, createRegistration } from './seeds';

function writeSeeds(context: AppContext, scenario: Scenario): Promise<void> {
  const { registrations = [], events = [], assignments = [], sqlStatements = [] } = scenario;
  const now = context.services.clock.getNow();
  return writePersonalData(context, async (transaction) => {
    for (const [index, seed] of registrations.entries()) {
      await putRegistration(transaction, createRegistration(seed, index, now));
    }
    for (const [index, seed] of events.entries()) {
      await putEvent(transaction, createEvent(seed, index, now));
    }
    for (const [index, seed] of assignments.entries()) {
      await putAssignment(transaction, createAssignment(seed, index, now));
    }
    for (const statement of sqlStatements) await sql.raw(statement).execute(transaction);
  });
}

/** Writes the scenario's data on a phone without faults, then applies its conditions. */
export async function seedScenario(
  { services, conditions }: Preview,
  scenario: Scenario,
): Promise<void> {
  const { now = null, cachedAt = now, language = null } = scenario;

  // The app would reuse a context that was opened here, and never see the failure.
  if (!scenario.unopenableDatabase) {
    conditions.update({ now: cachedAt ?? now, language });
    const context = await getAppContext(services);
    if (cachedAt !== null) await refreshContent(context);
    if (scenario.lmsLinked) {
      await linkLmsAccount(context, { credentials: SAMPLE_CREDENTIALS, isConsentGranted: false });
    }

    conditions.update({ now });
    if (scenario.typicalWeek) await loadTypicalWeek(context);
    if (scenario.settings) await updateSettings(context, scenario.settings);
    await writeSeeds(context, scenario);
    // Grants the seeded data's points before launch, so that no toast covers the screen.
    await updateQuests(context);
  }
  conditions.update(scenario);
}
