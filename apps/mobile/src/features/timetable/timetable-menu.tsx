import { getAgendaPath } from '@campus/domain/item-paths';
import { router } from 'expo-router';
import BusFrontIcon from 'lucide-react-native/icons/bus-front';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import DoorOpenIcon from 'lucide-react-native/icons/door-open';
import DownloadIcon from 'lucide-react-native/icons/download';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import ListIcon from 'lucide-react-native/icons/list';
import PencilLineIcon from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../data/device-hooks';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { IconButton } from '../../ui/icon-button';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';

export function TimetableMenu({ onShiftWeek }: { onShiftWeek: (weekCount: number) => void }) {
  const { t } = useTranslation();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  const links = [
    { title: t('timetable.agenda.title'), icon: ListIcon, path: getAgendaPath(today) },
    { title: t('timetable.addEvent'), icon: CalendarPlusIcon, path: `/event/new?date=${today}` },
    { title: t('timetable.importCourses'), icon: DownloadIcon, path: '/import-courses' },
    { title: t('timetable.importRooms'), icon: DoorOpenIcon, path: '/import-rooms' },
    { title: t('timetable.createCourse'), icon: PencilLineIcon, path: '/course-editor' },
    { title: t('travel.chooseHomeStop'), icon: BusFrontIcon, path: '/home-stop' },
  ];

  function shiftWeek(weekCount: number): void {
    setIsOpen(false);
    onShiftWeek(weekCount);
  }

  function openLink(path: string): void {
    setIsOpen(false);
    router.navigate(path);
  }

  return (
    <>
      <IconButton icon={EllipsisIcon} label={t('timetable.menu')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('timetable.menuTitle')}>
        <ButtonRow>
          <Button
            label={t('timetable.previousWeek')}
            variant="surface"
            size="medium"
            onPress={() => shiftWeek(-1)}
          />
          <Button
            label={t('timetable.nextWeek')}
            variant="surface"
            size="medium"
            onPress={() => shiftWeek(1)}
          />
        </ButtonRow>
        <ListGroup>
          {links.map(({ path, ...row }) => (
            <ListRow key={path} {...row} onPress={() => openLink(path)} />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
