import {
  listNamedStops,
  listRouteStops,
  searchStops,
  type StopGroup,
} from '@campus/domain/bus/stop-groups';
import { FlashList } from '@shopify/flash-list';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LoadedBusSchedule } from '../../data/bus/bus-schedule';
import { useSettings } from '../../data/settings/settings-hooks';
import { Chip, ChipRow } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { ListGroup, ListGroupItem } from '../../ui/list-group';
import { RecycledCell } from '../../ui/recycled-cell';
import { Section, SectionHeader } from '../../ui/section';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { useBusFormatters } from './bus-formatters';
import { HomeStopCard } from './home-stop-card';
import { getRouteIcon } from './route-appearance';
import { HomeStopRow, StopRow } from './stop-row';

type StopListProps = {
  schedule: LoadedBusSchedule;
  /** An empty query lists the favourites and one route's stops. */
  query: string;
  isPickingHome: boolean;
  onSelect: (stop: StopGroup) => void;
};

export function StopList({ schedule, query, isPickingHome, onSelect }: StopListProps) {
  const { t, formatName } = useBusFormatters();
  const insets = useSafeAreaInsets();
  const { favoriteStopNames, homeStopName } = useSettings();
  const { index, stopGroups } = schedule;
  const routes = [...new Set(index.patterns.map((pattern) => pattern.route))];
  const [routeId, setRouteId] = useState(routes[0]?.id ?? '');

  // The section keeps its rows while the screen is open, so that a star never moves the list.
  const [initialFavoriteNames] = useState(favoriteStopNames);

  const isSearching = query !== '';
  const favorites = listNamedStops(stopGroups, initialFavoriteNames);
  const stops = isSearching
    ? searchStops(stopGroups, query)
    : listRouteStops(index, stopGroups, routeId);

  function renderStop(stop: StopGroup) {
    const rowProps = { stop, onSelect };
    return isPickingHome ? (
      <HomeStopRow key={stop.name} {...rowProps} isHome={stop.name === homeStopName} />
    ) : (
      <StopRow key={stop.name} {...rowProps} isFavorite={favoriteStopNames.includes(stop.name)} />
    );
  }

  const browseHeader = (
    <View style={styles.header}>
      <HomeStopCard stopGroups={stopGroups} isPickingHome={isPickingHome} />
      {favorites.length > 0 && (
        <Section title={t('bus.picker.favorites')}>
          <ListGroup>{favorites.map(renderStop)}</ListGroup>
        </Section>
      )}
      <View>
        <SectionHeader title={t('bus.picker.routes')} />
        <ChipRow>
          {routes.map((route) => (
            <Chip
              key={route.id}
              kind="radio"
              label={formatName(route)}
              icon={getRouteIcon(index, route)}
              isSelected={route.id === routeId}
              onPress={() => setRouteId(route.id)}
            />
          ))}
        </ChipRow>
      </View>
    </View>
  );

  return (
    <FlashList
      key={isSearching ? 'search' : 'browse'}
      data={stops}
      CellRendererComponent={RecycledCell}
      keyExtractor={(stop) => stop.name}
      renderItem={({ item, index: stopIndex }) => (
        <ListGroupItem isFirst={stopIndex === 0} isLast={stopIndex === stops.length - 1}>
          {renderStop(item)}
        </ListGroupItem>
      )}
      ListHeaderComponent={isSearching ? null : browseHeader}
      ListEmptyComponent={
        <EmptyState
          isCompact
          icon={SearchXIcon}
          title={t('bus.picker.noMatch')}
          hint={t('bus.picker.noMatchHint')}
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: insets.bottom + SPACING.lg,
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
