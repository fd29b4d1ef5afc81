import type { Instant } from '../time.ts';
import type { Quest, QuestMetric } from './quest.ts';

/** Copies the quest's title and points, which survive its edit or deletion. */
export type QuestCompletion = Pick<Quest, 'title' | 'titleEn' | 'points'> & {
  questId: string;
  completedAt: Instant;
};

export type QuestRecords = {
  actionCounts: Partial<Record<QuestMetric, number>>;
  completions: QuestCompletion[];
};

export type ActiveQuest = { quest: Quest; count: number };

export type QuestProgress = {
  totalPoints: number;
  /** Closest to completion first. */
  activeQuests: ActiveQuest[];
  /** Newest first. */
  completions: QuestCompletion[];
};

function listActiveQuests(
  quests: readonly Quest[],
  { actionCounts, completions }: QuestRecords,
): ActiveQuest[] {
  return quests
    .filter(({ id }) => !completions.some(({ questId }) => questId === id))
    .map((quest) => ({ quest, count: Math.min(actionCounts[quest.metric] ?? 0, quest.target) }));
}

/** Lists the quests whose target is reached and whose points are not granted yet. */
export function listReachedQuests(quests: readonly Quest[], records: QuestRecords): Quest[] {
  return listActiveQuests(quests, records)
    .filter(({ quest, count }) => count === quest.target)
    .map(({ quest }) => quest);
}

export function sumPoints(completions: readonly QuestCompletion[]): number {
  return completions.reduce((total, { points }) => total + points, 0);
}

export function getQuestProgress(quests: readonly Quest[], records: QuestRecords): QuestProgress {
  return {
    totalPoints: sumPoints(records.completions),
    activeQuests: listActiveQuests(quests, records).sort(
      (left, right) =>
        right.count / right.quest.target - left.count / left.quest.target ||
        left.quest.target - right.quest.target,
    ),
    completions: [...records.completions].sort(
      (left, right) => right.completedAt - left.completedAt || right.points - left.points,
    ),
  };
}
