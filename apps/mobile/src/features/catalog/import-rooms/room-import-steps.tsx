import DoorOpenIcon from 'lucide-react-native/icons/door-open';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { useFormatters } from '../../../i18n/i18n-provider';
import { Banner } from '../../../ui/banner';
import { EmptyState } from '../../../ui/empty-state';
import { ImportSteps } from '../import-steps';

export function RoomImportSteps({ academicYear }: { academicYear: number }) {
  const { t, formatAcademicYear } = useFormatters();
  return (
    <>
      <View>
        <EmptyState
          isCompact
          icon={DoorOpenIcon}
          title={t('imports.rooms.heading')}
          hint={t('imports.rooms.hint', { year: formatAcademicYear(academicYear) })}
        />
      </View>
      <ImportSteps importKind="rooms" />
      <Banner icon={ShieldCheckIcon} title={t('imports.rooms.privacy')} />
    </>
  );
}
