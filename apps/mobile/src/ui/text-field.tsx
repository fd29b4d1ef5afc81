import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from './field-error';
import { FieldIcon } from './field-icon';
import type { IconComponent } from './icon';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';
import { SPACING } from './tokens';

const ROW_HEIGHT = 52;

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  /** The accessibility label and the default placeholder. */
  label: string;
  isLabelVisible?: boolean;
  icon?: IconComponent;
  leading?: ReactNode;
  trailing?: ReactNode;
  error?: string;
  /** Shows the character count against this limit. */
  lengthLimit?: number;
};

/** A row of a `ListGroup`. */
export function TextField({
  label,
  isLabelVisible = false,
  icon,
  leading,
  trailing,
  error,
  lengthLimit,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const length = inputProps.value?.length ?? 0;
  const iconColor = isFocused ? 'accent' : 'textSecondary';

  return (
    <View style={styles.field}>
      {icon && (
        <FieldIcon
          icon={icon}
          color={error === undefined ? iconColor : 'danger'}
          topOffset={isLabelVisible ? 22 : 15}
        />
      )}
      {leading && <View style={styles.leading}>{leading}</View>}
      <View style={styles.column}>
        {isLabelVisible && (
          <Text variant="caption" weight="semibold" color={iconColor} style={styles.label}>
            {label}
          </Text>
        )}
        <View style={[styles.inputLine, error !== undefined && styles.lineAboveError]}>
          <TextInput
            aria-label={label}
            placeholder={isLabelVisible ? undefined : label}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, inputProps.multiline && styles.multilineInput]}
            {...inputProps}
          />
          {lengthLimit !== undefined && (
            <Text
              variant="caption"
              color={length > lengthLimit ? 'danger' : 'textSecondary'}
              maxScale={1.3}
              isTabular
            >
              {`${length}/${lengthLimit}`}
            </Text>
          )}
          {trailing}
        </View>
        <FieldError message={error} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  leading: { flexDirection: 'row', paddingVertical: SPACING.md },
  column: { flex: 1 },
  label: { marginTop: 10, marginBottom: -SPACING.md },
  inputLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  input: { minHeight: ROW_HEIGHT, paddingVertical: SPACING.md },
  multilineInput: {
    minHeight: 88,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.lg,
    textAlignVertical: 'top',
  },
  lineAboveError: { marginBottom: -SPACING.md },
});
