import { View } from 'react-native';

import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADII } from '../../ui/tokens';

export function StepNumber({ number }: { number: number }) {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <Text variant="label" weight="bold" color="accent" maxScale={1.3}>
        {number}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
    backgroundColor: colors.accentBackground,
  },
}));
