import UserIcon from 'lucide-react-native/icons/user';
import UsersIcon from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';

/** `instructor` is the catalog's comma-separated list of names. */
export function InstructorRow({ instructor }: { instructor: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const names = [...new Set(instructor.split(/[,、]/).map((name) => name.trim()))].filter(Boolean);
  const [name = t('course.notSet'), ...otherNames] = names;

  if (otherNames.length === 0) {
    return <ListRow icon={UserIcon} title={t('course.fields.instructor')} value={name} />;
  }
  const title = t('course.instructors');
  return (
    <>
      <ListRow
        icon={UsersIcon}
        title={title}
        value={t('course.moreInstructors', { name, otherCount: String(otherNames.length) })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <ListGroup>
          {names.map((listedName) => (
            <ListRow key={listedName} title={listedName} />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
