import { LMS_USER_ID_PATTERN, normalizeLmsUserId } from '@campus/domain/lms/lms-user-id';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { object, string } from 'yup';

import type { LmsCredentials } from '../../data/lms/lms-source';
import { Button } from '../../ui/button';
import { ListGroup } from '../../ui/list-group';
import { Text } from '../../ui/text';
import { PasswordField, UserIdField } from './credential-fields';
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
  const { control, handleSubmit, setFocus } = useForm({
    resolver: standardSchemaResolver(CREDENTIALS_SCHEMA),
    values: { userId: initialUserId, password: '' },
    resetOptions: { keepDirtyValues: true },
  });
  const submit = handleSubmit((credentials) => {
    Keyboard.dismiss();
    onSubmit(credentials);
  });

  return (
    <>
      <ListGroup>
        <UserIdField
          control={control}
          isEditable={!isSubmitting}
          onSubmit={() => setFocus('password')}
        />
        <PasswordField control={control} isEditable={!isSubmitting} onSubmit={() => submit()} />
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
