import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { useLmsUserId } from '../../data/lms/lms-link-queries';
import { Text } from '../../ui/text';
import { CredentialsForm } from './credentials-form';
import { LinkHeader } from './link-header';
import { PrivacyNotes } from './privacy-notes';
import { ProblemBanner } from './problem-banner';
import { UnlinkButton } from './unlink-button';
import type { LinkAccountAction } from './use-link-account';

export function SignInView({ isRelink, action }: { isRelink: boolean; action: LinkAccountAction }) {
  const { t } = useTranslation();
  const storedUserId = useLmsUserId();

  return (
    <>
      <LinkHeader
        icon={isRelink ? KeyRoundIcon : RefreshCwIcon}
        title={t(isRelink ? 'lms.relinkHeadline' : 'lms.headline')}
      >
        <Text variant="label" weight="regular" color="textSecondary" align="center">
          {t(isRelink ? 'lms.relinkIntroduction' : 'lms.introduction')}
        </Text>
      </LinkHeader>
      <CredentialsForm
        initialUserId={(isRelink && storedUserId) || ''}
        submitLabel={t(isRelink ? 'lms.relink' : 'lms.link')}
        isSubmitting={action.isPending}
        onSubmit={action.submit}
        banner={action.problem && <ProblemBanner problem={action.problem} />}
      />
      {isRelink && <UnlinkButton />}
      <PrivacyNotes />
    </>
  );
}
