import type { Term } from '@campus/domain/calendar/term';
import { TWINS_URL } from '@campus/domain/courses/course-links';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';

import { useServices } from '../../../data/app-context-hooks';
import { useFormatters } from '../../../i18n/i18n-provider';
import { IconTile } from '../../../ui/icon-tile';
import { ListRow } from '../../../ui/list-row';

export function RegistrationDeadlineRow({ term }: { term: Term }) {
  const { t, formatTerm } = useFormatters();
  const { device } = useServices();
  return (
    <ListRow
      role="link"
      isTitleBold
      leading={<IconTile icon={CalendarClockIcon} tint="warning" />}
      title={t('timetable.agenda.registrationDeadline', { term: formatTerm(term) })}
      subtitle={t('timetable.agenda.openTwins')}
      onPress={() => void device.openInAppBrowser(TWINS_URL)}
    />
  );
}
