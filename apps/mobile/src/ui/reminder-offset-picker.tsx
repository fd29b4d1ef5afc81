import {
  MAX_REMINDER_OFFSET_COUNT,
  normalizeReminderOffsets,
  REMINDER_OFFSETS,
  type ReminderOffset,
} from '@campus/domain/reminders/reminder-offset';
import { useTranslation } from 'react-i18next';

import { Card } from './card';
import { Chip, ChipWrap } from './chip';
import { Section } from './section';
import { useUiServices } from './ui-context';

type ReminderOffsetPickerProps = {
  title?: string;
  value: readonly ReminderOffset[];
  onChange: (offsets: ReminderOffset[]) => void;
};

export function ReminderOffsetPicker({ title, value, onChange }: ReminderOffsetPickerProps) {
  const { t } = useTranslation();
  const { playHaptic } = useUiServices();
  const isAtLimit = value.length >= MAX_REMINDER_OFFSET_COUNT;

  function toggleOffset(offset: ReminderOffset) {
    const offsets = value.includes(offset)
      ? value.filter((selectedOffset) => selectedOffset !== offset)
      : [...value, offset];
    playHaptic('selection');
    onChange(normalizeReminderOffsets(offsets));
  }

  return (
    <Section
      title={title ?? t('common.reminderPickerTitle')}
      detail={`${value.length} / ${MAX_REMINDER_OFFSET_COUNT}`}
      footnote={
        isAtLimit ? t('common.reminderLimit', { maxCount: MAX_REMINDER_OFFSET_COUNT }) : undefined
      }
    >
      <Card>
        <ChipWrap>
          {REMINDER_OFFSETS.map((offset) => {
            const isSelected = value.includes(offset);
            return (
              <Chip
                key={offset}
                label={t(`common.reminderOffsetShort.${offset}`)}
                accessibilityLabel={t(`common.reminderOffset.${offset}`)}
                hasCheckMark
                isSelected={isSelected}
                isDisabled={isAtLimit && !isSelected}
                isOnCard
                onPress={() => toggleOffset(offset)}
              />
            );
          })}
        </ChipWrap>
      </Card>
    </Section>
  );
}
