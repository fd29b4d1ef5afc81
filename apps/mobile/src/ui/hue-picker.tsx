import type { Hue } from '@campus/domain/hue';
import CheckIcon from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Pressable } from './pressable';
import { useTheme } from './theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from './tokens';

const SPECTRUM: readonly Hue[] = [
  'red',
  'orange',
  'amber',
  'lime',
  'green',
  'teal',
  'sky',
  'blue',
  'violet',
  'pink',
];

export function HuePicker({ value, onChange }: { value: Hue; onChange: (hue: Hue) => void }) {
  const { t } = useTranslation();
  const { tints } = useTheme();

  return (
    <View role="radiogroup" aria-label={t('common.color')} style={styles.grid}>
      {SPECTRUM.map((hue) => (
        <Pressable
          key={hue}
          role="radio"
          aria-checked={hue === value}
          aria-label={t(`common.hue.${hue}`)}
          onPress={() => onChange(hue)}
          style={styles.cell}
        >
          <View style={[styles.swatch, { backgroundColor: tints[hue].base }]}>
            {hue === value && <Icon icon={CheckIcon} color="white" strokeWidth={3} />}
          </View>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: { width: '20%', alignItems: 'center' },
  swatch: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
  },
});
