import DoorOpenIcon from 'lucide-react-native/icons/door-open';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { useFormatters } from '../../../i18n/i18n-provider';
import { Banner } from '../../../ui/banner';
import { EmptyState } from '../../../ui/empty-state';
import { ListGroup } from '../../../ui/list-group';
import { ListRow } from '../../../ui/list-row';
import { StepNumber } from '../step-number';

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
      <ListGroup>
        <ListRow
          leading={<StepNumber number={1} />}
          isTitleBold
          title={t('imports.rooms.download')}
          subtitle={t('imports.rooms.downloadHint')}
        />
        <ListRow
          leading={<StepNumber number={2} />}
          isTitleBold
          title={t('imports.rooms.choose')}
          subtitle={t('imports.rooms.chooseHint')}
        />
      </ListGroup>
      <Banner icon={ShieldCheckIcon} title={t('imports.rooms.privacy')} />
    </>
  );
}
