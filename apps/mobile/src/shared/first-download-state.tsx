import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RefreshKey } from '../data/content/refresh-status';
import { useRefreshStatus } from '../data/content/use-refresh-status';
import { useIsOnline } from '../data/device-hooks';
import { EmptyState } from '../ui/empty-state';

type FirstDownloadStateProps = {
  refreshKey: RefreshKey;
  skeleton: ReactNode;
  failureTitle: string;
  failureHint: string;
  isCompact?: boolean;
  onRetry: () => void;
};

/** Replaces content that has never been downloaded. */
export function FirstDownloadState(props: FirstDownloadStateProps) {
  const { refreshKey, skeleton, failureTitle, failureHint, isCompact, onRetry } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const refreshStatus = useRefreshStatus(refreshKey);
  if (isOnline && refreshStatus.kind !== 'failed') return skeleton;

  return (
    <EmptyState
      isCompact={isCompact}
      icon={isOnline ? CloudOffIcon : WifiOffIcon}
      tint={isOnline ? 'danger' : 'neutral'}
      title={failureTitle}
      hint={failureHint}
      action={{ label: t('common.retry'), icon: RotateCwIcon, onPress: onRetry }}
    />
  );
}
