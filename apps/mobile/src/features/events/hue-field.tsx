import type { Hue } from '@campus/domain/hue';
import PaletteIcon from 'lucide-react-native/icons/palette';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { HuePicker } from '../../ui/hue-picker';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';

export function HueField({ hue, onChange }: { hue: Hue; onChange: (hue: Hue) => void }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectHue(selectedHue: Hue) {
    onChange(selectedHue);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon={PaletteIcon}
        title={t('common.color')}
        trailing={<Badge label={t(`common.hue.${hue}`)} tint={hue} />}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('common.color')}>
        <Card>
          <HuePicker value={hue} onChange={selectHue} />
        </Card>
      </Sheet>
    </>
  );
}
