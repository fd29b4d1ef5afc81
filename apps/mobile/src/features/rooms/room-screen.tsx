import { listRoomNames, locateRoom } from '@campus/domain/buildings/locate-room';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBuildingsQuery } from '../../data/content/content-queries';
import { Chip, ChipRow } from '../../ui/chip';
import { QueryState } from '../../ui/query-state';
import { StackScreen } from '../../ui/stack-screen';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { LocatedRoomView } from './located-room-view';
import { BuildingDownloadState, RoomSkeleton, UnknownRoomState } from './room-states';

export function RoomScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const roomText = String(useLocalSearchParams().name ?? '').trim();
  const buildingsQuery = useBuildingsQuery();
  const [selectedName, setSelectedName] = useState<string | null>(null);

  // Text in which no room is recognized, such as "Main hall", is one name instead of a list.
  const buildings = buildingsQuery.data?.items ?? [];
  const names = listRoomNames(roomText);
  const firstLocatedName = names.find((name) => locateRoom(name, buildings).kind === 'located');
  const roomName = selectedName ?? firstLocatedName ?? roomText;
  const location = locateRoom(roomName, buildings);

  const roomChips = firstLocatedName !== undefined && names.length > 1 && (
    <ChipRow>
      {names.map((name) => (
        <Chip
          key={name}
          kind="radio"
          label={name}
          isSelected={name === roomName}
          onPress={() => setSelectedName(name)}
        />
      ))}
    </ChipRow>
  );

  return (
    <StackScreen
      title={t('rooms.title')}
      toolbar={roomChips}
      isScrollable={location.kind === 'unknown'}
    >
      <QueryState query={buildingsQuery} skeleton={<RoomSkeleton />}>
        {({ fetchedAt }) => {
          if (fetchedAt === null) return <BuildingDownloadState />;
          if (location.kind === 'unknown') return <UnknownRoomState roomName={roomName} />;
          return (
            <View style={[styles.content, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
              <LocatedRoomView room={location} />
            </View>
          );
        }}
      </QueryState>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
});
