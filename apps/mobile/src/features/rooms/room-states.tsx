import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppContext } from '../../data/app-context-hooks';
import { refreshBuildings } from '../../jobs/content-refresh/refresh-collections';
import { FirstDownloadState } from '../../shared/first-download-state';
import { EmptyState } from '../../ui/empty-state';
import { goBack } from '../../ui/go-back';
import { ListSkeleton, Skeleton } from '../../ui/skeleton';
import { RADII, SPACING } from '../../ui/tokens';

const MAP_SKELETON_HEIGHT = 460;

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

export function RoomSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton height={MAP_SKELETON_HEIGHT} radius={RADII.card} />
      <ListSkeleton rowCount={2} />
    </View>
  );
}

/** Until the buildings are downloaded, no room can be called unknown. */
export function BuildingDownloadState() {
  const { t } = useTranslation();
  const context = useAppContext();
  return (
    <FirstDownloadState
      refreshKey="buildings"
      skeleton={<RoomSkeleton />}
      failureTitle={t('rooms.downloadFailed')}
      failureHint={t('rooms.downloadHint')}
      onRetry={() => void refreshBuildings(context)}
    />
  );
}

const styles = StyleSheet.create({ skeleton: { gap: SPACING.md } });
