import { selectText } from '@campus/domain/language';
import { sumPoints, type QuestCompletion } from '@campus/domain/quests/quest-progress';
import { router } from 'expo-router';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import { useEffect, useEffectEvent } from 'react';

import { useAppContext } from '../../data/app-context-hooks';
import type { Formatters } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/i18n-provider';
import { getInAppNotices, type InAppNotice } from '../../jobs/in-app-notices';
import { queueToast } from '../../ui/toast';

function describeCompletions(completions: QuestCompletion[], { t, language }: Formatters): string {
  const points = sumPoints(completions);
  const [completion] = completions;
  if (completion && completions.length === 1) {
    const title = selectText(language, completion.title, completion.titleEn);
    return t('quests.completedToast', { title, points });
  }
  return t('quests.severalCompletedToast', { questCount: completions.length, points });
}

/** Shows the jobs' notices as toasts. One from the background waits for the foreground. */
export function useInAppNotices(): void {
  const context = useAppContext();
  const { device } = context.services;
  const formatters = useFormatters();

  const showNotice = useEffectEvent((notice: InAppNotice) => {
    if (notice.kind === 'quests_completed') {
      device.playHaptic('success');
      queueToast({
        message: describeCompletions(notice.completions, formatters),
        icon: TrophyIcon,
      });
      return;
    }
    const { title, path } = notice.content;
    const action = { label: formatters.t('exams.view'), onPress: () => router.navigate(path) };
    queueToast({ message: title, icon: CalendarClockIcon, action });
  });

  useEffect(() => {
    const pendingNotices: InAppNotice[] = [];
    function showPendingNotices(): void {
      if (!device.isInForeground()) return;
      for (const notice of pendingNotices.splice(0)) showNotice(notice);
    }
    const unsubscribeFromForeground = device.subscribeToForeground(showPendingNotices);
    const unsubscribeFromNotices = getInAppNotices(context).subscribe((notice) => {
      pendingNotices.push(notice);
      showPendingNotices();
    });
    return () => {
      unsubscribeFromForeground();
      unsubscribeFromNotices();
    };
  }, [context, device]);
}
