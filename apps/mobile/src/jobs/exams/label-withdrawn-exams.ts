import type { PersonalDatabase } from '../../data/app-context';
import { listAddedExams } from '../../data/exams/added-exams';
import type { DerivedSources } from '../derived-sources';

/**
 * Prefixes the title of each withdrawn exam's event, for its reminders and the widget. They stay
 * scheduled, because an exam that left the list may still be held.
 */
export async function labelWithdrawnExams(
  database: PersonalDatabase,
  sources: DerivedSources,
): Promise<DerivedSources> {
  const { t } = sources.formatters;
  const withdrawnExams = (await listAddedExams(database)).filter(
    ({ status }) => status === 'withdrawn',
  );
  const events = sources.events.map((event) =>
    withdrawnExams.some(({ exam }) => exam.id === event.examId)
      ? { ...event, title: t('exams.notification.withdrawn', { title: event.title }) }
      : event,
  );
  return { ...sources, events };
}
