import type { Course } from '@campus/domain/courses/course';

import { useAppMutation } from '../data/app-context-hooks';
import { registerCourse, swapRegistrations } from '../data/registrations/registration-mutations';
import { useFormatters } from '../i18n/i18n-provider';
import { showToast } from '../ui/toast';
import { useUiServices } from '../ui/ui-context';
import { useConflictDialog } from './conflict-dialog';

/** Returns a function that registers a course, asks about a conflict, and offers to undo. */
export function useAddCourse(): (course: Course) => void {
  const { t, formatCourseTitle } = useFormatters();
  const { playHaptic } = useUiServices();
  const confirmReplace = useConflictDialog();
  const { mutate: swap } = useAppMutation(swapRegistrations);

  const { mutate: addCourse } = useAppMutation(async (context, course: Course) => {
    let result = await registerCourse(context, { course });
    if (result.kind === 'conflict' && (await confirmReplace(course, result.conflicts))) {
      result = await registerCourse(context, { course, shouldReplace: true });
    }
    if (result.kind === 'conflict') return;

    const restoreIds = result.replacedCourseIds;
    const title = formatCourseTitle(course);
    playHaptic('success');
    showToast({
      message: t(restoreIds.length > 0 ? 'catalog.replaced' : 'catalog.added', { title }),
      action: {
        label: t('common.undo'),
        onPress: () => swap({ removeIds: [course.id], restoreIds }),
      },
    });
  });
  return addCourse;
}
