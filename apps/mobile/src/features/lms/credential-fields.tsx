import EyeIcon from 'lucide-react-native/icons/eye';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import LockKeyholeIcon from 'lucide-react-native/icons/lock-keyhole';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LmsCredentials } from '../../data/lms/lms-source';
import { IconButton } from '../../ui/icon-button';
import { TextField } from '../../ui/text-field';

type FieldProps = { control: Control<LmsCredentials>; isEditable: boolean; onSubmit: () => void };

export function UserIdField({ control, isEditable, onSubmit }: FieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'userId' });
  const { ref, value, onChange } = field;

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.invalid ? t('lms.userIdInvalid') : undefined}
      label={t('lms.userId')}
      placeholder={t('lms.userIdPlaceholder')}
      isLabelVisible
      icon={UserRoundIcon}
      editable={isEditable}
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      keyboardType="ascii-capable"
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
    />
  );
}

export function PasswordField({ control, isEditable, onSubmit }: FieldProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const { field, fieldState } = useController({ control, name: 'password' });
  const { ref, value, onChange } = field;

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.invalid ? t('lms.passwordRequired') : undefined}
      label={t('lms.password')}
      placeholder={t('lms.passwordPlaceholder')}
      isLabelVisible
      icon={LockKeyholeIcon}
      editable={isEditable}
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      keyboardType="ascii-capable"
      returnKeyType="go"
      onSubmitEditing={onSubmit}
      trailing={
        <IconButton
          variant="plain"
          color="textSecondary"
          icon={isVisible ? EyeOffIcon : EyeIcon}
          label={t(isVisible ? 'lms.hidePassword' : 'lms.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
