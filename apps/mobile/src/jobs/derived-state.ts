import type { LeaveReminderSources } from '@campus/domain/reminders/leave-reminders';
import type { Settings } from '@campus/domain/settings';

import type { AppContext } from '../data/app-context';
import { createBusScheduleLoader } from '../data/bus/bus-schedule';
import { readLeaveReminderSources } from '../data/commute/commute-trips';
import { createContextSingleton } from '../data/context-singleton';
import { getErrorMessage } from '../platform/logger/logger';
import { readDerivedSources } from './derived-sources';
import { labelWithdrawnExams } from './exams/label-withdrawn-exams';
import { updateAddedExams } from './exams/update-added-exams';
import { updateQuests } from './quests/update-quests';
import { createReminderUpdater } from './reminders/reminder-updater';
import { runLogged } from './run-logged';
import { createSerialRunner } from './serial-runner';
import { createWidgetUpdater } from './widget/widget-updater';

function subscribeDerivedState(context: AppContext): () => Promise<void> {
  const reminderUpdater = createReminderUpdater(context.services.notifications);
  const updateWidget = createWidgetUpdater(context.services.widget);
  const loadBusSchedule = createBusScheduleLoader(context);

  /** Only the leave reminder needs `cache.db`, so a failed read must not stop the others. */
  async function readCommute(settings: Settings): Promise<LeaveReminderSources | null> {
    try {
      return await readLeaveReminderSources(context, settings, loadBusSchedule);
    } catch (error) {
      context.services.logger.logError(`Reading the commute failed: ${getErrorMessage(error)}`);
      return null;
    }
  }

  async function applyDerivedState(): Promise<void> {
    // A moved exam changes its event, from which the reminders and the widget are computed.
    await runLogged(context, 'exams', () => updateAddedExams(context));
    const storedSources = await readDerivedSources(context);
    const sources = await labelWithdrawnExams(context.personalDatabase, storedSources);
    await runLogged(context, 'reminders', async () => {
      const commute = await readCommute(sources.settings);
      await reminderUpdater.updateReminders({ ...sources, commute });
    });
    await runLogged(context, 'widget', () => updateWidget(sources));
    await runLogged(context, 'quests', () => updateQuests(context));
  }

  const refresh = createSerialRunner(() => runLogged(context, 'derived state', applyDerivedState));
  context.changes.subscribe(([scope]) => {
    if (scope === 'permissions') reminderUpdater.invalidate();
    void refresh();
  });
  return refresh;
}

const getRefreshRunner = createContextSingleton(subscribeDerivedState);

/**
 * Brings added exams, reminders, the widget and quest progress up to date. After the first call,
 * the same happens by itself after each committed write.
 */
export function refreshDerivedState(context: AppContext): Promise<void> {
  const refresh = getRefreshRunner(context);
  return refresh();
}
