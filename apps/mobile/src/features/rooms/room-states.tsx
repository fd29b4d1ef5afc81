import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { useAppContext } from '../../data/app-context-hooks';
import { useRefreshStatus } from '../../data/content/use-refresh-status';
import { useIsOnline } from '../../data/device-hooks';
import { refreshBuildings } from '../../jobs/content-refresh/refresh-collections';
import { EmptyState } from '../../ui/empty-state';
import { ErrorState } from '../../ui/error-state';
import { goBack } from '../../ui/go-back';
import { ListSkeleton } from '../../ui/skeleton';

export function UnknownRoomState({ roomName }: { roomName: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={MapPinOffIcon}
      tint="neutral"
      title={roomName === '' ? t('rooms.noRoom') : t('rooms.unknown', { room: roomName })}
      hint={t('rooms.unknownHint')}
      action={{ label: t('common.goBack'), onPress: goBack }}
    />
  );
}

/** Until the buildings are downloaded, no room can be called unknown. */
export function BuildingDownloadState() {
  const { t } = useTranslation();
  const context = useAppContext();
  const isOnline = useIsOnline();
  const refreshStatus = useRefreshStatus('buildings');
  if (isOnline && refreshStatus.kind !== 'failed') return <ListSkeleton />;

  return (
    <ErrorState
      title={t('rooms.downloadFailed')}
      hint={t('rooms.downloadHint')}
      onRetry={() => void refreshBuildings(context)}
    />
  );
}
