import type { LocatedRoom } from '@campus/domain/buildings/locate-room';
import { findNearestStop, type StopGroup } from '@campus/domain/bus/stop-groups';
import { getTravelMinutes } from '@campus/domain/geography';
import { selectText } from '@campus/domain/language';
import { router } from 'expo-router';
import BusIcon from 'lucide-react-native/icons/bus';
import RouteIcon from 'lucide-react-native/icons/route';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAppMutation, useServices } from '../../data/app-context-hooks';
import { useBusScheduleQuery } from '../../data/bus/bus-schedule';
import { updateSettings } from '../../data/settings/settings';
import { useFormatters } from '../../i18n/i18n-provider';
import { Button } from '../../ui/button';
import { IconTile } from '../../ui/icon-tile';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/text-scale';
import { SPACING } from '../../ui/tokens';
import { RoomMap } from './room-map';

export function LocatedRoomView({ room }: { room: LocatedRoom }) {
  const { building, floor, name } = room;
  const { device } = useServices();
  const { t, language } = useFormatters();
  const isLargeText = useIsLargeText();
  const settingsMutation = useAppMutation(updateSettings);
  const stopGroups = useBusScheduleQuery().data?.stopGroups;
  const stop = stopGroups ? findNearestStop(stopGroups, building) : null;

  function openStop({ name: selectedStopName }: StopGroup): void {
    settingsMutation.mutate({ selectedStopName }, { onSuccess: () => router.dismissTo('/bus') });
  }

  return (
    <>
      <RoomMap key={building.id} building={building} stop={stop} />
      <ScrollView alwaysBounceVertical={false} style={styles.details}>
        <ListGroup>
          <View style={styles.summary}>
            <View style={styles.titles}>
              <Text role="heading" variant="screenTitle" style={styles.name}>
                {name}
              </Text>
              <Text variant="countdown" color="accent">
                {t('rooms.floor', { floor })}
              </Text>
            </View>
            <Text color="textSecondary">
              {selectText(language, building.name, building.nameEn)}
            </Text>
          </View>
          {stop && (
            <ListRow
              isTitleBold
              title={selectText(language, stop.name, stop.nameEn)}
              subtitle={t('rooms.nearestStop', {
                minutes: getTravelMinutes(stop, building, 'walk'),
              })}
              leading={!isLargeText && <IconTile icon={BusIcon} tint="teal" />}
              onPress={() => openStop(stop)}
            />
          )}
        </ListGroup>
      </ScrollView>
      <Button
        icon={RouteIcon}
        label={t('rooms.directions')}
        onPress={() => void device.openDirections({ lat: building.lat, lng: building.lng })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 0 },
  summary: { padding: SPACING.lg },
  titles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.md },
  name: { flexGrow: 1, flexShrink: 1 },
});
