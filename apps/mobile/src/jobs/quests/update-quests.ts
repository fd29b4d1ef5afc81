import type { Quest } from '@campus/domain/quests/quest';
import { listReachedQuests, type QuestCompletion } from '@campus/domain/quests/quest-progress';
import type { Instant } from '@campus/domain/time';

import { writePersonalData, type AppContext, type PersonalDatabase } from '../../data/app-context';
import { readQuests } from '../../data/content/content-repository';
import {
  hasUnrecordedActions,
  readQuestRecords,
  recordActions,
} from '../../data/quests/quest-repository';
import { getInAppNotices } from '../in-app-notices';

async function isUpToDate(database: PersonalDatabase, quests: Quest[]): Promise<boolean> {
  if (await hasUnrecordedActions(database)) return false;
  return listReachedQuests(quests, await readQuestRecords(database)).length === 0;
}

async function completeReachedQuests(
  database: PersonalDatabase,
  quests: Quest[],
  completedAt: Instant,
): Promise<QuestCompletion[]> {
  const completions = listReachedQuests(quests, await readQuestRecords(database)).map(
    ({ id, title, titleEn, points }) => ({ questId: id, title, titleEn, points, completedAt }),
  );
  for (const completion of completions) {
    await database.insertInto('questCompletions').values(completion).execute();
  }
  return completions;
}

/** Records new actions and grants the points of each quest that reaches its target. */
export async function updateQuests(context: AppContext): Promise<void> {
  const { items: quests } = await readQuests(context.cacheDatabase);
  // Each write runs this job again, so it must not write when nothing changed.
  if (await isUpToDate(context.personalDatabase, quests)) return;

  const completions = await writePersonalData(context, async (transaction) => {
    await recordActions(transaction);
    return completeReachedQuests(transaction, quests, context.services.clock.getNow());
  });
  if (completions.length > 0) {
    getInAppNotices(context).emit({ kind: 'quests_completed', completions });
  }
}
