import { use, type Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputInstance,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import type { TextVariant } from './text';
import { TextScaleContext } from './text-scale';
import { useTheme } from './theme';
import { MAX_TEXT_SCALE, TEXT_VARIANTS } from './tokens';

// A native maxLength truncates uncommitted IME text, so validation enforces lengths instead.
export type TextInputProps = Omit<NativeTextInputProps, 'maxLength'> & {
  variant?: TextVariant;
  ref?: Ref<TextInputInstance>;
};

/** Sets no line height, which would make iOS restyle the text and end an IME composition. */
export function TextInput({ variant = 'body', style, ...inputProps }: TextInputProps) {
  const { colors, colorScheme } = useTheme();
  const { fontSize, fontWeight } = TEXT_VARIANTS[variant];
  const textScale = use(TextScaleContext);

  return (
    <NativeTextInput
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      style={[
        styles.input,
        { color: colors.text, fontSize: fontSize * textScale, fontWeight },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, paddingHorizontal: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
