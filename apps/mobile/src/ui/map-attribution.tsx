import { Pressable } from './pressable';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { RADII, SPACING } from './tokens';

// The licence of the map data requires this wording and a link to its terms.
const ATTRIBUTION = '© OpenStreetMap contributors';
const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function MapAttribution({ onOpenUrl }: { onOpenUrl: (url: string) => void }) {
  const styles = useStyles();
  return (
    <Pressable
      role="link"
      hitSlop={SPACING.md}
      onPress={() => onOpenUrl(COPYRIGHT_URL)}
      style={styles.link}
    >
      <Text variant="badge" weight="regular" color="textSecondary" maxScale={1.2}>
        {ATTRIBUTION}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  link: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.capsule,
    backgroundColor: colors.background,
  },
}));
