import type { Slot } from '@campus/domain/courses/course';
import { router } from 'expo-router';
import SearchIcon from 'lucide-react-native/icons/search';

import { useFormatters } from '../../i18n/i18n-provider';
import { Banner } from '../../ui/banner';

/** An empty cell opens the event editor, and this leads from there to the courses of that slot. */
export function SlotSearchBanner({ slot: { day, period } }: { slot: Slot }) {
  const { t } = useFormatters();
  return (
    <Banner
      tone="accent"
      icon={SearchIcon}
      title={t('events.searchSlot')}
      onPress={() => router.replace(`/course-search?day=${day}&period=${period}`)}
    />
  );
}
