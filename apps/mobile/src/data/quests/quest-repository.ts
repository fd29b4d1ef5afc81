import type { QuestMetric } from '@campus/domain/quests/quest';
import type { QuestRecords } from '@campus/domain/quests/quest-progress';
import { sql } from 'kysely';

import type { PersonalDatabase } from '../app-context';

// An exam or a manaba item gets a new local id when it is added again, so its source's id counts.
const UNRECORDED_ACTIONS = sql<{ metric: QuestMetric; subjectId: string }>`
  select 'add_course' as metric, courseId as subjectId from registrations
  union all
  select 'add_event', coalesce(examId, id) from events
  union all
  select 'complete_assignment', coalesce(externalId, id) from assignments
    where completedAt is not null
  except
  select metric, subjectId from questActions
`;

export async function hasUnrecordedActions(database: PersonalDatabase): Promise<boolean> {
  const { rows } = await sql`${UNRECORDED_ACTIONS} limit 1`.execute(database);
  return rows.length > 0;
}

/** Records each course, event and completed assignment that has not been counted before. */
export async function recordActions(database: PersonalDatabase): Promise<void> {
  await database
    .insertInto('questActions')
    .columns(['metric', 'subjectId'])
    .expression(UNRECORDED_ACTIONS)
    .execute();
}

export async function readQuestRecords(database: PersonalDatabase): Promise<QuestRecords> {
  const countRows = await database
    .selectFrom('questActions')
    .select(({ fn }) => ['metric', fn.countAll<number>().as('count')])
    .groupBy('metric')
    .execute();
  return {
    actionCounts: Object.fromEntries(countRows.map(({ metric, count }) => [metric, count])),
    completions: await database.selectFrom('questCompletions').selectAll().execute(),
  };
}
