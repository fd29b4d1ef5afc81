import { getCoursePath } from '@campus/domain/item-paths';
import { MIN_MEAL_MINUTES, type LunchBreakResult } from '@campus/domain/restaurants/lunch-break';
import { router } from 'expo-router';
import InfoIcon from 'lucide-react-native/icons/info';
import TimerIcon from 'lucide-react-native/icons/timer';

import { useFormatters } from '../../i18n/i18n-provider';
import { Banner } from '../../ui/banner';

/** Names the break that the lunch filter uses, or the reason why it cannot apply. */
export function LunchBanner({ lunchBreak }: { lunchBreak: LunchBreakResult }) {
  const { t, formatCourseTitle, formatTimeRange } = useFormatters();
  const unavailableProps = {
    tone: 'warning',
    icon: InfoIcon,
    title: t('restaurants.lunch.unavailable'),
  } as const;

  switch (lunchBreak.kind) {
    case 'available':
      return (
        <Banner
          tone="accent"
          icon={TimerIcon}
          title={t('restaurants.lunch.break', {
            range: formatTimeRange(lunchBreak.startsAt, lunchBreak.endsAt),
          })}
          message={t('restaurants.lunch.route', {
            origin: lunchBreak.origin.name,
            destination: lunchBreak.destination.name,
            minutes: MIN_MEAL_MINUTES,
          })}
        />
      );
    case 'no_classes':
      return <Banner {...unavailableProps} message={t('restaurants.lunch.noClasses')} />;
    case 'ended':
      return <Banner {...unavailableProps} message={t('restaurants.lunch.ended')} />;
    case 'unknown_room': {
      const { room, registration } = lunchBreak.occurrence;
      const course = formatCourseTitle(registration.course);
      return (
        <Banner
          {...unavailableProps}
          message={
            room
              ? t('restaurants.lunch.unknownRoom', { course, room })
              : t('restaurants.lunch.noRoom', { course })
          }
          onPress={() => router.navigate(getCoursePath(registration.courseId))}
        />
      );
    }
  }
}
