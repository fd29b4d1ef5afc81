import type { Registration } from '@campus/domain/courses/registration';
import { MAX_TITLE_LENGTH } from '@campus/domain/events/calendar-event';
import type { Exam } from '@campus/domain/exams/exam';
import { getExamSchedule } from '@campus/domain/exams/exam-event';

import { createDeviceFormatters } from '../../i18n/formatters';
import { writePersonalData, type AppContext } from '../app-context';
import { listEvents, putEvent } from '../events/events';
import { readSettings } from '../settings/settings';
import { putAddedExam } from './added-exams';

export type CourseExam = { exam: Exam; registration: Registration };

/** Creates an event with the default reminders for each exam that has none yet. */
export function addExams(context: AppContext, courseExams: readonly CourseExam[]): Promise<void> {
  const { device } = context.services;
  return writePersonalData(context, async (transaction) => {
    const settings = await readSettings(transaction);
    const { t, formatCourseTitle } = createDeviceFormatters(settings, device);
    const addedExamIds = (await listEvents(transaction)).map(({ examId }) => examId);

    for (const { exam, registration } of courseExams) {
      if (addedExamIds.includes(exam.id)) continue;
      const title = t('events.examName', { course: formatCourseTitle(registration.course) });
      await putEvent(transaction, {
        id: device.createUuid(),
        kind: 'exam',
        title: title.slice(0, MAX_TITLE_LENGTH),
        courseId: exam.courseId,
        examId: exam.id,
        ...getExamSchedule(exam),
        location: exam.room,
        url: null,
        memo: '',
        photoPath: null,
        hue: registration.hue,
        reminderOffsets: settings.examReminderOffsets,
      });
      await putAddedExam(transaction, { exam, status: 'published' });
    }
  });
}
