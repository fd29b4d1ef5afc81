import type { StopGroup } from '@campus/domain/bus/stop-groups';
import CheckIcon from 'lucide-react-native/icons/check';
import StarIcon from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';

import { useAppMutation } from '../../data/app-context-hooks';
import { setStopFavorite } from '../../data/bus/favorite-stops';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Pressable } from '../../ui/pressable';
import { useTheme } from '../../ui/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/tokens';
import { useBusFormatters } from './bus-formatters';

type StopRowProps = { stop: StopGroup; onSelect: (stop: StopGroup) => void };

/** The signs at the stops are in Japanese, so an English name is shown with the Japanese one. */
function useStopTitles(stop: StopGroup) {
  const title = useBusFormatters().formatName(stop);
  return { title, subtitle: title === stop.name ? undefined : stop.name };
}

export function StopRow({ stop, isFavorite, onSelect }: StopRowProps & { isFavorite: boolean }) {
  const { t } = useBusFormatters();
  const { colors } = useTheme();
  const titles = useStopTitles(stop);
  const { mutate: saveFavorite } = useAppMutation(setStopFavorite);
  const labelKey = isFavorite ? 'bus.picker.removeFavorite' : 'bus.picker.addFavorite';

  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <ListRow {...titles} hasChevron={false} onPress={() => onSelect(stop)} />
      </View>
      <Pressable
        aria-label={t(labelKey, { name: titles.title })}
        onPress={() => saveFavorite({ stopName: stop.name, isFavorite: !isFavorite })}
        style={styles.star}
      >
        <StarIcon
          aria-hidden
          size={20}
          color={isFavorite ? colors.accent : colors.textSecondary}
          fill={isFavorite ? colors.accent : 'none'}
        />
      </Pressable>
    </View>
  );
}

export function HomeStopRow({ stop, isHome, onSelect }: StopRowProps & { isHome: boolean }) {
  const titles = useStopTitles(stop);
  return (
    <ListRow
      {...titles}
      role="radio"
      isChecked={isHome}
      hasChevron={false}
      trailing={isHome && <Icon icon={CheckIcon} color="accent" strokeWidth={2.6} />}
      onPress={() => onSelect(stop)}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  titles: { flex: 1 },
  star: { width: MIN_TOUCH_SIZE + SPACING.sm, alignItems: 'center', justifyContent: 'center' },
});
