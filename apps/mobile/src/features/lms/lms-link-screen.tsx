import { useTranslation } from 'react-i18next';

import { useLmsLinkQuery } from '../../data/lms/lms-link-queries';
import { QueryState } from '../../ui/query-state';
import { StackScreen } from '../../ui/stack-screen';
import { AccountView } from './account-view';
import { SignInView } from './sign-in-view';
import { useLinkAccount } from './use-link-account';

export function LmsLinkScreen() {
  const { t } = useTranslation();
  const linkQuery = useLmsLinkQuery();
  // The form unmounts when the link is stored, which is before the mutation ends.
  const linkAction = useLinkAccount();

  return (
    <StackScreen title={t('lms.title')} navigation="close">
      <QueryState query={linkQuery}>
        {(link) =>
          link === null || link.syncState === 'auth_failed' ? (
            <SignInView isRelink={link !== null} action={linkAction} />
          ) : (
            <AccountView link={link} />
          )
        }
      </QueryState>
    </StackScreen>
  );
}
