import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import FileXIcon from 'lucide-react-native/icons/file-x';
import FolderOpenIcon from 'lucide-react-native/icons/folder-open';

import { useSelectedTerm } from '../../../data/calendar/calendar-hooks';
import { useFormatters } from '../../../i18n/i18n-provider';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { goBack } from '../../../ui/go-back';
import { StackScreen } from '../../../ui/stack-screen';
import { ProgressMeter } from '../progress-meter';
import { ImportedRoomsSummary } from './imported-rooms-summary';
import { RoomImportSteps } from './room-import-steps';
import { useRoomImport } from './use-room-import';

export function ImportRoomsScreen() {
  const { t } = useFormatters();
  const { academicYear } = useSelectedTerm();
  const { state, chooseFile } = useRoomImport(academicYear);
  const title = t('imports.rooms.title');

  if (state.kind === 'reading') {
    return (
      <StackScreen navigation="close" title={title}>
        <EmptyState
          icon={FileSpreadsheetIcon}
          title={t('imports.rooms.reading')}
          hint={t('imports.rooms.readingHint')}
        >
          <ProgressMeter label={t('imports.rooms.progress')} progress={state.progress} />
        </EmptyState>
      </StackScreen>
    );
  }
  if (state.kind === 'done') {
    return (
      <StackScreen
        navigation="close"
        title={title}
        footer={<Button label={t('common.done')} onPress={goBack} />}
      >
        <ImportedRoomsSummary academicYear={academicYear} roomCount={state.roomCount} />
      </StackScreen>
    );
  }

  const footer = (
    <>
      {state.kind === 'failed' && (
        <Banner
          tone="danger"
          icon={FileXIcon}
          title={t('imports.rooms.error.title')}
          message={state.message}
        />
      )}
      <Button icon={FolderOpenIcon} label={t('imports.chooseFile')} onPress={chooseFile} />
    </>
  );
  return (
    <StackScreen navigation="close" title={title} footer={footer}>
      <RoomImportSteps academicYear={academicYear} />
    </StackScreen>
  );
}
