import { router } from 'expo-router';
import LinkIcon from 'lucide-react-native/icons/link';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../data/device-hooks';
import { Button } from '../../ui/button';
import type { DeadlineSync } from './use-deadline-sync';

/** Offers a guest the link screen, and a linked student the equivalent of pull to refresh. */
export function SyncButton({ sync: { link, isSyncing, startSync } }: { sync: DeadlineSync }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (link === null) {
    return (
      <Button
        variant="plain"
        size="medium"
        icon={LinkIcon}
        label={t('assignments.sync.link')}
        onPress={() => router.navigate('/lms-link')}
      />
    );
  }
  if (link === undefined || link.syncState === 'auth_failed' || !isOnline) return null;
  return (
    <Button
      variant="plain"
      size="medium"
      icon={RefreshCwIcon}
      label={t('assignments.sync.syncNow')}
      isLoading={isSyncing}
      onPress={startSync}
    />
  );
}
