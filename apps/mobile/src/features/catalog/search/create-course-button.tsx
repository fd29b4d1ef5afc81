import { router } from 'expo-router';
import PencilLineIcon from 'lucide-react-native/icons/pencil-line';

import { useFormatters } from '../../../i18n/i18n-provider';
import { Button } from '../../../ui/button';

export function CreateCourseButton() {
  const { t } = useFormatters();
  return (
    <Button
      variant="plain"
      size="medium"
      icon={PencilLineIcon}
      label={t('catalog.start.create')}
      onPress={() => router.navigate('/course-editor')}
    />
  );
}
