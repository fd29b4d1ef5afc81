import type { Slot } from '@campus/domain/courses/course';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';

import { useFormatters } from '../../i18n/i18n-provider';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { SlotPicker } from '../../ui/slot-picker';

const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function SlotField({ slot, onChange }: { slot: Slot; onChange: (slot: Slot) => void }) {
  const { t, formatWeekday, formatPeriods } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <ListRow
        icon={CalendarDaysIcon}
        title={t('events.slot')}
        value={t('events.slotValue', {
          weekday: formatWeekday(slot.day, 'long'),
          period: formatPeriods({ firstPeriod: slot.period, lastPeriod: slot.period }),
        })}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={t('events.slot')}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <SlotPicker days={ALL_WEEKDAYS} value={slot} onChange={onChange} />
      </Sheet>
    </>
  );
}
