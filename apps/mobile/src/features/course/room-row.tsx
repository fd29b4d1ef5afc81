import { getRoom, type Registration } from '@campus/domain/courses/registration';
import { MAX_TITLE_LENGTH } from '@campus/domain/events/calendar-event';
import { router } from 'expo-router';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useTextDraft } from './use-text-draft';

export function RoomRow({ registration }: { registration: Registration }) {
  const { t } = useTranslation();
  const room = getRoom(registration);
  const fallbackRoom = getRoom({ ...registration, typedRoom: null });
  const isImportable = registration.catalogStatus !== 'manual';
  const draft = useTextDraft(room ?? '', MAX_TITLE_LENGTH, (text) => ({
    courseId: registration.courseId,
    changes: { typedRoom: text === '' || text === fallbackRoom ? null : text },
  }));

  function getHint(): string | undefined {
    if (fallbackRoom !== null) return t('course.room.fallbackHint', { room: fallbackRoom });
    return isImportable ? t('course.room.missingHint') : undefined;
  }

  return (
    <>
      <ListRow
        icon={MapPinIcon}
        title={t('course.fields.room')}
        value={room ?? undefined}
        trailing={
          room === null && (
            <Text weight="bold" color="accent">
              {t('course.room.add')}
            </Text>
          )
        }
        hasChevron
        onPress={draft.openDraft}
      />
      <Sheet
        isOpen={draft.isOpen}
        onClose={draft.dismissDraft}
        title={t('course.fields.room')}
        message={getHint()}
        footer={<Button label={t('common.save')} onPress={() => draft.saveDraft()} />}
      >
        <ListGroup>
          <TextField
            label={t('course.fields.room')}
            placeholder={fallbackRoom ?? t('course.room.placeholder')}
            icon={MapPinIcon}
            value={draft.text}
            error={draft.error}
            autoFocus
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
            onChangeText={draft.setText}
            onSubmitEditing={() => draft.saveDraft()}
          />
          {isImportable && (
            <ListRow
              icon={FileSpreadsheetIcon}
              title={t('course.room.import')}
              onPress={() => draft.saveDraft(() => router.navigate('/import-rooms'))}
            />
          )}
        </ListGroup>
      </Sheet>
    </>
  );
}
