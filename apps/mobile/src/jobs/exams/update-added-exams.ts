import type { CalendarEvent } from '@campus/domain/events/calendar-event';
import { findExamChange, type ExamChange } from '@campus/domain/exams/added-exam';
import { applyExamToEvent } from '@campus/domain/exams/exam-event';

import { writePersonalData, type AppContext, type PersonalDatabase } from '../../data/app-context';
import { readExams } from '../../data/content/content-repository';
import { listEvents, putEvent } from '../../data/events/events';
import { listAddedExams, putAddedExam } from '../../data/exams/added-exams';
import { readSettings } from '../../data/settings/settings';
import { createDeviceFormatters } from '../../i18n/formatters';
import { getInAppNotices } from '../in-app-notices';
import { createExamNotification } from './exam-notification';

type AppliedChange = { change: ExamChange; event: CalendarEvent };

async function listExamChanges(context: AppContext): Promise<ExamChange[]> {
  const now = context.services.clock.getNow();
  const addedExams = await listAddedExams(context.personalDatabase);
  const changes: ExamChange[] = [];

  for (const academicYear of new Set(addedExams.map(({ exam }) => exam.academicYear))) {
    const { items, fetchedAt } = await readExams(context.cacheDatabase, academicYear);
    // A new or rebuilt cache lacks every exam, which is not a withdrawal.
    if (fetchedAt === null) continue;
    changes.push(
      ...addedExams
        .filter(({ exam }) => exam.academicYear === academicYear)
        .flatMap((addedExam) => findExamChange(addedExam, items, now) ?? []),
    );
  }
  return changes;
}

async function applyChanges(
  database: PersonalDatabase,
  changes: ExamChange[],
): Promise<AppliedChange[]> {
  const appliedChanges: AppliedChange[] = [];
  for (const event of await listEvents(database)) {
    const change = changes.find(({ previousExam }) => previousExam.id === event.examId);
    if (!change) continue;
    await putEvent(database, applyExamToEvent(event, change.previousExam, change.addedExam.exam));
    await putAddedExam(database, change.addedExam);
    appliedChanges.push({ change, event });
  }
  return appliedChanges;
}

async function notifyOfChanges(context: AppContext, changes: AppliedChange[]): Promise<void> {
  const { notifications, device } = context.services;
  const formatters = createDeviceFormatters(await readSettings(context.personalDatabase), device);
  const isPermitted = (await notifications.getPermission()) === 'granted';
  for (const { change, event } of changes) {
    const content = createExamNotification(change, event, formatters);
    if (isPermitted) await notifications.present(content);
    else getInAppNotices(context).emit({ kind: 'exam_changed', content });
  }
}

/** Brings each added exam's event in line with the cached list, and reports each change once. */
export async function updateAddedExams(context: AppContext): Promise<void> {
  const changes = await listExamChanges(context);
  // Each write runs this job again, so it must not write when nothing changed.
  if (changes.length === 0) return;
  const appliedChanges = await writePersonalData(context, (transaction) =>
    applyChanges(transaction, changes),
  );
  await notifyOfChanges(context, appliedChanges);
}
