import { expect, it } from 'vitest';

import { buildQuest } from '../../test/content-builders.ts';
import { getQuestProgress, listReachedQuests, type QuestCompletion } from './quest-progress.ts';

function buildCompletion(overrides: Partial<QuestCompletion>): QuestCompletion {
  return { questId: 'quest', title: '', titleEn: null, points: 10, completedAt: 0, ...overrides };
}

it.each([
  [2, 0],
  [3, 1],
  [4, 1],
])('with %i of 3 actions, lists %i reached quests', (actionCount, expectedCount) => {
  const records = { actionCounts: { add_course: actionCount }, completions: [] };

  expect(listReachedQuests([buildQuest()], records)).toHaveLength(expectedCount);
});

it('sorts active quests by how close they are to completion', () => {
  const quests = [buildQuest({ id: 'far', target: 10 }), buildQuest({ id: 'near' })];

  const progress = getQuestProgress(quests, { actionCounts: { add_course: 2 }, completions: [] });

  expect(progress.activeQuests.map(({ quest }) => quest.id)).toEqual(['near', 'far']);
});

it('sorts completions newest first', () => {
  const completions = [
    buildCompletion({ questId: 'old', completedAt: 1 }),
    buildCompletion({ questId: 'new', completedAt: 2 }),
  ];

  const progress = getQuestProgress([], { actionCounts: {}, completions });

  expect(progress.completions.map(({ questId }) => questId)).toEqual(['new', 'old']);
});
