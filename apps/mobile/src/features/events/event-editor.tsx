import { MAX_TITLE_LENGTH } from '@campus/domain/events/calendar-event';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import TextAlignStartIcon from 'lucide-react-native/icons/text-align-start';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppMutation } from '../../data/app-context-hooks';
import { deleteEvent, saveEvent } from '../../data/events/events';
import { requestNotificationPermission } from '../../data/notifications/notification-permission';
import { PermissionBanner } from '../../shared/permission-banner';
import { EditorScreen } from '../../ui/editor-screen';
import { FormTextField } from '../../ui/form-text-field';
import { HueBar } from '../../ui/hue-bar';
import { ListGroup } from '../../ui/list-group';
import { ReminderOffsetPicker } from '../../ui/reminder-offset-picker';
import {
  createEventSchema,
  toCalendarEvent,
  type EventDraft,
  type EventFormValues,
} from './event-form';
import { HueField } from './hue-field';
import { PhotoField } from './photo-field';
import { ScheduleFields } from './schedule-fields';
import { UrlField } from './url-field';

const TITLE_KEYS = {
  personal: { new: 'events.newTitle', stored: 'events.editTitle' },
  exam: { new: 'events.newExamTitle', stored: 'events.editExamTitle' },
} as const;

type EventEditorProps = { draft: EventDraft; isNew: boolean; banner: ReactNode };

export function EventEditor({ draft, isNew, banner }: EventEditorProps) {
  const { t } = useTranslation();
  const form = useForm<EventFormValues>({
    // A published exam can move while it is open. The fields without an edit then follow it.
    values: draft.values,
    resetOptions: { keepDirtyValues: true },
    resolver: standardSchemaResolver(createEventSchema(t)),
  });
  const { control } = form;
  const { field: hue } = useController({ control, name: 'hue' });
  const { field: photoPath } = useController({ control, name: 'photoPath' });
  const { field: offsets } = useController({ control, name: 'reminderOffsets' });

  const saveMutation = useAppMutation(async (context, values: EventFormValues) => {
    await saveEvent(context, toCalendarEvent(draft, values));
    if (values.reminderOffsets.length > 0) await requestNotificationPermission(context);
  });
  const isStoredAsWeekly = draft.values.recurrenceKind === 'weekly';
  const deletion = {
    mutation: useAppMutation((context) => deleteEvent(context, draft.id)),
    label: t('events.delete'),
    promptTitle: t('events.deleteTitle'),
    promptMessage: t(isStoredAsWeekly ? 'events.deleteWeeklyMessage' : 'events.deleteMessage'),
    deletedMessage: t('events.deleted'),
  };

  return (
    <EditorScreen
      title={t(TITLE_KEYS[draft.kind][isNew ? 'new' : 'stored'])}
      form={form}
      saveMutation={saveMutation}
      savedMessage={t(draft.kind === 'exam' ? 'events.examSaved' : 'events.saved')}
      deletion={isNew ? undefined : deletion}
    >
      {banner}
      <ListGroup>
        <FormTextField
          control={control}
          name="title"
          variant="headerTitle"
          label={t('common.title')}
          leading={<HueBar hue={hue.value} />}
          lengthLimit={MAX_TITLE_LENGTH}
          autoFocus={draft.values.title === ''}
          enterKeyHint="done"
        />
      </ListGroup>
      <ScheduleFields form={form} canRepeat={draft.kind === 'personal'} />
      <ListGroup>
        <FormTextField
          control={control}
          name="location"
          label={t('events.location')}
          icon={MapPinIcon}
          enterKeyHint="done"
        />
        <UrlField control={control} />
        <FormTextField
          control={control}
          name="memo"
          label={t('common.memo')}
          icon={TextAlignStartIcon}
          multiline
        />
        <PhotoField photoPath={photoPath.value} onChange={photoPath.onChange} />
        <HueField hue={hue.value} onChange={hue.onChange} />
      </ListGroup>
      <ReminderOffsetPicker value={offsets.value} onChange={offsets.onChange} />
      {offsets.value.length > 0 && <PermissionBanner />}
    </EditorScreen>
  );
}
