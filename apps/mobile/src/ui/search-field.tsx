import CircleXIcon from 'lucide-react-native/icons/circle-x';
import SearchIcon from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput } from './text-input';
import { createThemedStyles } from './theme';
import { RADII, SPACING } from './tokens';

type SearchFieldProps = {
  label: string;
  placeholder?: string;
  /** Must be the unmodified text from `onChangeText`: any change ends an IME composition. */
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
};

export function SearchField({ label, placeholder = label, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon icon={SearchIcon} color={isFocused ? 'text' : 'textSecondary'} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        autoCapitalize="none"
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={CircleXIcon}
          label={t('common.clear')}
          variant="plain"
          color="textSecondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADII.banner,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  input: { minHeight: 46, paddingVertical: SPACING.sm },
}));
