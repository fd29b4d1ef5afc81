import { LMS_USER_ID_PATTERN, normalizeLmsUserId } from '@campus/domain/lms/lms-user-id';
import { yupResolver } from '@hookform/resolvers/yup';
import EyeIcon from 'lucide-react-native/icons/eye';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import LockKeyholeIcon from 'lucide-react-native/icons/lock-keyhole';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { object, string } from 'yup';

import type { LmsCredentials } from '../../data/lms/lms-source';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { ListGroup } from '../../ui/list-group';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { Footnote } from './footnote';

const CREDENTIALS_SCHEMA = object({
  userId: string().transform(normalizeLmsUserId).required().matches(LMS_USER_ID_PATTERN),
  password: string().required(),
});

type CredentialsFormProps = {
  initialUserId: string;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit: (credentials: LmsCredentials) => void;
  /** Shown between the fields and the button. */
  banner: ReactNode;
};

export function CredentialsForm(props: CredentialsFormProps) {
  const { initialUserId, submitLabel, isSubmitting, onSubmit, banner } = props;
  const { t } = useTranslation();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: yupResolver(CREDENTIALS_SCHEMA),
    values: { userId: initialUserId, password: '' },
    resetOptions: { keepDirtyValues: true },
  });
  const { field: userId, fieldState: userIdState } = useController({ control, name: 'userId' });
  const { field: password, fieldState: passwordState } = useController({
    control,
    name: 'password',
  });
  const submit = handleSubmit((credentials) => {
    Keyboard.dismiss();
    onSubmit(credentials);
  });

  return (
    <>
      <ListGroup>
        <TextField
          ref={userId.ref}
          value={userId.value}
          onChangeText={userId.onChange}
          error={userIdState.invalid ? t('lms.userIdInvalid') : undefined}
          label={t('lms.userId')}
          placeholder={t('lms.userIdPlaceholder')}
          isLabelVisible
          icon={UserRoundIcon}
          editable={!isSubmitting}
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          keyboardType="ascii-capable"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <TextField
          ref={password.ref}
          value={password.value}
          onChangeText={password.onChange}
          error={passwordState.invalid ? t('lms.passwordRequired') : undefined}
          label={t('lms.password')}
          isLabelVisible
          icon={LockKeyholeIcon}
          editable={!isSubmitting}
          secureTextEntry={!isPasswordVisible}
          autoComplete="current-password"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => submit()}
          trailing={
            <IconButton
              variant="plain"
              color="textSecondary"
              icon={isPasswordVisible ? EyeOffIcon : EyeIcon}
              label={t(isPasswordVisible ? 'lms.hidePassword' : 'lms.showPassword')}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
        />
      </ListGroup>
      <Footnote text={t('lms.userIdHint')} />
      {banner}
      <Button label={submitLabel} isLoading={isSubmitting} onPress={() => submit()} />
      {isSubmitting && (
        <Text variant="caption" color="textSecondary" align="center" aria-live="polite">
          {t('lms.signingIn')}
        </Text>
      )}
    </>
  );
}
