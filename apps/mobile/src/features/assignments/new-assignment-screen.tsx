import type { Assignment } from '@campus/domain/assignments/assignment';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useServices } from '../../data/app-context-hooks';
import { useToday } from '../../data/device-hooks';
import { useRegistration } from '../../data/registrations/registration-hooks';
import { useSettings } from '../../data/settings/settings-hooks';
import { AssignmentEditor } from './assignment-editor';
import { getDefaultDueAt } from './assignment-form';

export function NewAssignmentScreen() {
  const { courseId } = useLocalSearchParams<{ courseId?: string }>();
  const { device, clock } = useServices();
  const registration = useRegistration(courseId ?? null);
  const settings = useSettings();
  const today = useToday();
  const [assignment] = useState((): Assignment => ({
    id: device.createUuid(),
    source: 'manual',
    externalId: null,
    courseId: registration?.courseId ?? null,
    courseTitle: registration?.course.title ?? null,
    title: '',
    dueAt: getDefaultDueAt(today),
    memo: '',
    reminderOffsets: settings.assignmentReminderOffsets,
    completedAt: null,
    completionReason: null,
    updatedAt: clock.getNow(),
  }));

  return <AssignmentEditor assignment={assignment} isNew />;
}
