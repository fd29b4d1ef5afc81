import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import LinkIcon from 'lucide-react-native/icons/link';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../data/app-context-hooks';
import { FormTextField } from '../../ui/form-text-field';
import { IconButton } from '../../ui/icon-button';
import { isWebUrl, type EventFormValues } from './event-form';

export function UrlField({ control }: { control: Control<EventFormValues> }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const url = useWatch({ control, name: 'url' }).trim();

  return (
    <FormTextField
      control={control}
      name="url"
      label={t('events.url')}
      icon={LinkIcon}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      trailing={
        isWebUrl(url) && (
          <IconButton
            icon={ExternalLinkIcon}
            variant="plain"
            label={t('events.openUrl')}
            onPress={() => void device.openInAppBrowser(url)}
          />
        )
      }
    />
  );
}
