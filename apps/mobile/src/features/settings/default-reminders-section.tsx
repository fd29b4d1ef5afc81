import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import ClipboardPenIcon from 'lucide-react-native/icons/clipboard-pen';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';

import { useAppMutation } from '../../data/app-context-hooks';
import { requestNotificationPermission } from '../../data/notifications/notification-permission';
import { updateSettings } from '../../data/settings/settings';
import { useSettings } from '../../data/settings/settings-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import { Button } from '../../ui/button';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { ReminderOffsetPicker } from '../../ui/reminder-offset-picker';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';

const DEFAULT_ROWS = [
  { settingKey: 'courseReminderOffsets', icon: BookOpenIcon },
  { settingKey: 'eventReminderOffsets', icon: CalendarIcon },
  { settingKey: 'assignmentReminderOffsets', icon: ListChecksIcon },
  { settingKey: 'examReminderOffsets', icon: ClipboardPenIcon },
] as const;

function DefaultRow({ settingKey, icon }: (typeof DEFAULT_ROWS)[number]) {
  const { t, joinParts } = useFormatters();
  const offsets = useSettings()[settingKey];
  const { mutate: saveSettings } = useAppMutation(updateSettings);
  const { mutate: requestPermission } = useAppMutation(requestNotificationPermission);
  const [isOpen, setIsOpen] = useState(false);
  const [selectedOffsets, setSelectedOffsets] = useState(offsets);
  const title = t(`settings.defaults.${settingKey}`);
  const offsetList = joinParts(offsets.map((offset) => t(`common.reminderOffsetShort.${offset}`)));

  function openSheet(): void {
    setSelectedOffsets(offsets);
    setIsOpen(true);
  }

  function closeSheet(): void {
    setIsOpen(false);
    saveSettings({ [settingKey]: selectedOffsets });
    if (selectedOffsets.length > 0) requestPermission();
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={
          offsets.length > 0
            ? t('settings.defaults.summary', { offsets: offsetList })
            : t('common.none')
        }
        onPress={openSheet}
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={title}
        message={t('settings.defaults.footnote')}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <ReminderOffsetPicker value={selectedOffsets} onChange={setSelectedOffsets} />
      </Sheet>
    </>
  );
}

export function DefaultRemindersSection() {
  const { t } = useFormatters();
  return (
    <Section title={t('settings.defaults.title')}>
      <ListGroup>
        {DEFAULT_ROWS.map((row) => (
          <DefaultRow key={row.settingKey} {...row} />
        ))}
      </ListGroup>
    </Section>
  );
}
