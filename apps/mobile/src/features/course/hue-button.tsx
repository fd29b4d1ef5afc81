import type { Registration } from '@campus/domain/courses/registration';
import PaletteIcon from 'lucide-react-native/icons/palette';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppMutation } from '../../data/app-context-hooks';
import { updateRegistration } from '../../data/registrations/registration-mutations';
import { Card } from '../../ui/card';
import { HuePicker } from '../../ui/hue-picker';
import { IconButton } from '../../ui/icon-button';
import { Sheet } from '../../ui/sheet';

export function HueButton({ registration }: { registration: Registration }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { mutate: update } = useAppMutation(updateRegistration);

  return (
    <>
      <IconButton
        icon={PaletteIcon}
        label={t('course.changeColor')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('common.color')}>
        <Card>
          <HuePicker
            value={registration.hue}
            onChange={(hue) => {
              setIsOpen(false);
              update({ courseId: registration.courseId, changes: { hue } });
            }}
          />
        </Card>
      </Sheet>
    </>
  );
}
