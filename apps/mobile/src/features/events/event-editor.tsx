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
import { ListGroup } from '../../ui/list-group';
import { ReminderOffsetPicker } from '../../ui/reminder-offset-picker';
import { TitleField } from '../../ui/title-field';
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

type EventEditorProps = { draft: EventDraft; isNew: boolean; banner: ReactNode };

export function EventEditor({ draft, isNew, banner }: EventEditorProps) {
  const { t } = useTranslation();
  const { kind } = draft;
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
    label: t(`events.${kind}.delete`),
    promptTitle: t(`events.${kind}.deleteTitle`),
    promptMessage: t(isStoredAsWeekly ? 'events.deleteWeeklyMessage' : 'events.deleteMessage'),
    deletedMessage: t(`events.${kind}.deleted`),
  };

  return (
    <EditorScreen
      title={t(isNew ? `events.${kind}.newTitle` : `events.${kind}.editTitle`)}
      form={form}
      saveMutation={saveMutation}
      savedMessage={t(`events.${kind}.saved`)}
      deletion={isNew ? undefined : deletion}
    >
      {banner}
      <TitleField
        control={control}
        name="title"
        label={t('common.title')}
        tint={hue.value}
        autoFocus={draft.values.title === ''}
      />
      <ScheduleFields form={form} canRepeat={kind === 'personal'} />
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
