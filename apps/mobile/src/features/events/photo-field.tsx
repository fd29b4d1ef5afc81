import CameraIcon from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import ImagesIcon from 'lucide-react-native/icons/images';
import LockIcon from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../data/app-context-hooks';
import { useDeniedPhotoSources } from '../../data/events/event-photos';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FieldRow } from '../../ui/field-row';
import { SPACING } from '../../ui/tokens';
import { PhotoPreview } from './photo-preview';
import { usePickPhotoMutation } from './use-pick-photo-mutation';

const SOURCE_BUTTONS = [
  { source: 'camera', icon: CameraIcon },
  { source: 'library', icon: ImagesIcon },
] as const;

type PhotoFieldProps = { photoPath: string | null; onChange: (photoPath: string | null) => void };

export function PhotoField({ photoPath, onChange }: PhotoFieldProps) {
  const { t } = useTranslation();
  const { photos, device } = useServices();
  const deniedSources = useDeniedPhotoSources();
  const pickMutation = usePickPhotoMutation(onChange);
  const denial = deniedSources.length > 1 ? 'both' : deniedSources[0];

  return (
    <View>
      <FieldRow icon={ImageIcon} label={t('events.photo.label')}>
        {SOURCE_BUTTONS.map(({ source, icon }) => (
          <Button
            key={source}
            variant="secondary"
            size="small"
            icon={icon}
            label={t(`events.photo.${source}`)}
            accessibilityLabel={t(`events.photo.${source}Label`)}
            isDisabled={deniedSources.includes(source) || pickMutation.isPending}
            onPress={() => pickMutation.mutate(source)}
          />
        ))}
      </FieldRow>
      {denial && (
        <View style={styles.hint}>
          <Banner
            icon={LockIcon}
            title={t(`events.photo.denied.${denial}`)}
            onPress={() => void device.openSystemSettings()}
          />
        </View>
      )}
      {photoPath !== null && (
        <PhotoPreview uri={photos.getPhotoUri(photoPath)} onRemove={() => onChange(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
