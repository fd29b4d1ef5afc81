import { StyleSheet, View } from 'react-native';

import { ListSkeleton, Skeleton } from '../../ui/skeleton';
import { RADII, SPACING } from '../../ui/tokens';

/** Has the layout of the loaded screen: the header, the links and the details. */
export function CourseSkeleton() {
  return (
    <>
      <View style={styles.header}>
        <Skeleton width="35%" />
        <Skeleton width="75%" height={28} />
        <Skeleton width="45%" />
        <Skeleton width="30%" height={26} radius={RADII.capsule} />
      </View>
      <Skeleton height={62} radius={RADII.card} />
      <ListSkeleton rowCount={2} />
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.sm, paddingHorizontal: SPACING.xs } });
