import TrashIcon from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../ui/icon-button';
import { Pressable } from '../../ui/pressable';
import { Sheet } from '../../ui/sheet';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';

const ENLARGED_HEIGHT_RATIO = 0.65;

export function PhotoPreview({ uri, onRemove }: { uri: string; onRemove: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height: windowHeight } = useWindowDimensions();
  const [isEnlarged, setIsEnlarged] = useState(false);

  return (
    <View style={styles.preview}>
      <Pressable aria-label={t('events.photo.enlarge')} onPress={() => setIsEnlarged(true)}>
        <Image source={{ uri }} alt={t('events.photo.attached')} style={styles.thumbnail} />
      </Pressable>
      <View style={styles.removeButton}>
        <IconButton
          icon={TrashIcon}
          variant="dangerSurface"
          label={t('events.photo.remove')}
          isFloating
          onPress={onRemove}
        />
      </View>
      <Sheet
        isOpen={isEnlarged}
        onClose={() => setIsEnlarged(false)}
        title={t('events.photo.label')}
      >
        <Image
          source={{ uri }}
          alt={t('events.photo.attached')}
          resizeMode="contain"
          style={{ height: windowHeight * ENLARGED_HEIGHT_RATIO }}
        />
      </Sheet>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
  thumbnail: { height: 180, borderRadius: RADII.tile, backgroundColor: colors.surfaceMuted },
  removeButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
}));
