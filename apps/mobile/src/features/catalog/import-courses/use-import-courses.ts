import { router } from 'expo-router';
import { useRef } from 'react';

import { useAppMutation } from '../../../data/app-context-hooks';
import { importCourses, type CourseImport } from '../../../data/imports/import-courses';
import { swapRegistrations } from '../../../data/registrations/registration-mutations';
import { useFormatters } from '../../../i18n/i18n-provider';
import { showToast } from '../../../ui/toast';
import { useUiServices } from '../../../ui/ui-context';

type ImportCourses = { submit: (courseImport: CourseImport) => void; isSubmitting: boolean };

/** `submit` registers the courses, opens the timetable and offers to undo. */
export function useImportCourses(): ImportCourses {
  const { t } = useFormatters();
  const { playHaptic } = useUiServices();
  const { mutate: swap } = useAppMutation(swapRegistrations);
  const { mutate, isPending, isSuccess } = useAppMutation(importCourses);
  // A second import would report no replaced course, and undo would then not restore it.
  const isSubmittingRef = useRef(false);

  function submit(courseImport: CourseImport) {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    mutate(courseImport, {
      onError() {
        isSubmittingRef.current = false;
      },
      onSuccess({ addedIds, removedIds }) {
        playHaptic('success');
        router.dismissTo('/');
        showToast({
          message: t('imports.courses.done', { count: addedIds.length }),
          action: {
            label: t('common.undo'),
            onPress: () => swap({ removeIds: addedIds, restoreIds: removedIds }),
          },
        });
      },
    });
  }

  return { submit, isSubmitting: isPending || isSuccess };
}
