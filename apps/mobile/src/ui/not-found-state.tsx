import SearchXIcon from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty-state';
import { goBack } from './go-back';

export function NotFoundState({ title, hint }: { title?: string; hint?: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchXIcon}
      tint="neutral"
      title={title ?? t('common.notFoundTitle')}
      hint={hint ?? t('common.notFoundHint')}
      action={{ label: t('common.goBack'), onPress: goBack }}
    />
  );
}
