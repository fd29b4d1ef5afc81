import type CheckIcon from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { resolveColor, useTheme, type ColorName } from './theme';

export type IconComponent = typeof CheckIcon;

type IconProps = { icon: IconComponent; size?: number; color?: ColorName; strokeWidth?: number };

/** A decorative icon. The adjacent text or the enclosing control carries the label. */
export function Icon({ icon: Glyph, size = 20, color = 'text', strokeWidth = 2 }: IconProps) {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={resolveColor(theme, color)} strokeWidth={strokeWidth} />
    </View>
  );
}
