import ArrowUpRightIcon from 'lucide-react-native/icons/arrow-up-right';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../ui/badge';
import { Icon, type IconComponent } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { useIsLargeText } from '../../ui/text-scale';
import type { Tint } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useIsNarrow } from '../../ui/use-is-narrow';

type SummaryRowProps = {
  icon: IconComponent;
  tint: Tint;
  title: string;
  summary: string;
  badge?: { label: string; tint: Tint };
  isExternalLink?: boolean;
  onPress: () => void;
};

export function SummaryRow({
  icon,
  tint,
  title,
  summary,
  badge,
  isExternalLink = false,
  onPress,
}: SummaryRowProps) {
  const isLargeText = useIsLargeText();
  const isStacked = useIsNarrow();
  const trailing = isExternalLink ? (
    <Icon icon={ArrowUpRightIcon} size={18} color="textSecondary" />
  ) : (
    badge && !isStacked && <Badge {...badge} />
  );

  return (
    <ListRow
      isTitleBold
      role={isExternalLink ? 'link' : 'button'}
      leading={!isLargeText && <IconTile icon={icon} tint={tint} />}
      title={title}
      subtitle={summary}
      trailing={trailing}
      hasChevron={!isExternalLink}
      onPress={onPress}
    >
      {badge && isStacked && (
        <View style={styles.stackedBadge}>
          <Badge {...badge} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ stackedBadge: { flexDirection: 'row', marginTop: SPACING.xs } });
