import type { Course } from '@campus/domain/courses/course';
import { useRef } from 'react';

import { useAppMutation } from '../../data/app-context-hooks';
import { swapRegistrations } from '../../data/registrations/registration-mutations';
import { useFormatters } from '../../i18n/i18n-provider';
import { Button } from '../../ui/button';
import { goBack } from '../../ui/go-back';
import { showToast } from '../../ui/toast';

export function RemoveCourseButton({ course }: { course: Course }) {
  const { t, formatCourseTitle } = useFormatters();
  // A double tap would otherwise go back twice.
  const isClosingRef = useRef(false);
  const { mutate: swap } = useAppMutation(swapRegistrations);
  const { mutate: removeCourse } = useAppMutation(async (context) => {
    await swapRegistrations(context, { removeIds: [course.id] });
    showToast({
      message: t('course.removed', { title: formatCourseTitle(course) }),
      action: { label: t('common.undo'), onPress: () => swap({ restoreIds: [course.id] }) },
    });
  });

  // Closing first keeps the screen from showing the unregistered state during its transition.
  function closeAndRemove() {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    goBack();
    removeCourse();
  }

  return <Button variant="dangerSurface" label={t('course.remove')} onPress={closeAndRemove} />;
}
