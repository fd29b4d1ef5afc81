import type { LmsLink } from '@campus/domain/lms/lms-link';
import { router } from 'expo-router';
import CirclePauseIcon from 'lucide-react-native/icons/circle-pause';
import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../data/device-hooks';
import { Banner } from '../../ui/banner';

function openLinkScreen(): void {
  router.navigate('/lms-link');
}

export function SyncBanner({ link, onRetry }: { link: LmsLink; onRetry: () => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (link.syncState === 'auth_failed') {
    return (
      <Banner
        tone="danger"
        icon={KeyRoundIcon}
        title={t('assignments.sync.relinkTitle')}
        message={t('assignments.sync.relinkMessage')}
        action={{ label: t('assignments.sync.relink'), onPress: openLinkScreen }}
      />
    );
  }
  if (link.syncState === 'consent_required' || link.syncState === 'unsupported_page') {
    return (
      <Banner
        tone="warning"
        icon={CirclePauseIcon}
        title={t('assignments.sync.pausedTitle')}
        message={t('assignments.sync.pausedMessage')}
        action={{ label: t('assignments.sync.review'), onPress: openLinkScreen }}
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        icon={WifiOffIcon}
        title={t('assignments.sync.offlineTitle')}
        message={t('assignments.sync.offlineMessage')}
      />
    );
  }
  if (link.syncState === 'ok') return null;
  return (
    <Banner
      tone="warning"
      icon={CloudAlertIcon}
      title={t('assignments.sync.errorTitle')}
      message={t('assignments.sync.errorMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
