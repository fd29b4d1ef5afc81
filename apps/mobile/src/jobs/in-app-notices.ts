import type { QuestCompletion } from '@campus/domain/quests/quest-progress';

import type { AppContext } from '../data/app-context';
import type { NotificationContent } from '../platform/notifications/notifications';
import { createEmitter, type Emitter } from '../platform/subscription';

/** A job's result that the running interface shows as a toast. */
export type InAppNotice =
  | { kind: 'quests_completed'; completions: QuestCompletion[] }
  | { kind: 'exam_changed'; content: NotificationContent };

const emitterByContext = new WeakMap<AppContext, Emitter<InAppNotice>>();

export function getInAppNotices(context: AppContext): Emitter<InAppNotice> {
  const emitter = emitterByContext.get(context) ?? createEmitter<InAppNotice>();
  emitterByContext.set(context, emitter);
  return emitter;
}
