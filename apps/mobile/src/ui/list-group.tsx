import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from './theme';
import { RADII } from './tokens';

/** A card with a separator between its children. */
export function ListGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

type ListGroupItemProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a `ListGroup`, for a virtualized list that renders its rows separately. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst ? styles.first : styles.separated, isLast && styles.last]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  separated: { borderTopWidth: 1, borderTopColor: colors.border },
}));
