import type { QuestCompletion } from '@campus/domain/quests/quest-progress';

import { createContextSingleton } from '../data/context-singleton';
import type { NotificationContent } from '../platform/notifications/notifications';
import { createEmitter } from '../platform/subscription';

/** A job's result that the running interface shows as a toast. */
export type InAppNotice =
  | { kind: 'quests_completed'; completions: QuestCompletion[] }
  | { kind: 'exam_changed'; content: NotificationContent };

export const getInAppNotices = createContextSingleton(() => createEmitter<InAppNotice>());
