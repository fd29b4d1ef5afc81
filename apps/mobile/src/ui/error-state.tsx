import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty-state';

type ErrorStateProps = { title?: string; hint?: string; onRetry: () => void };

export function ErrorState({ title, hint, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlertIcon}
      tint="danger"
      title={title ?? t('common.loadFailedTitle')}
      hint={hint ?? t('common.loadFailedHint')}
      action={{ label: t('common.retry'), icon: RotateCwIcon, onPress: onRetry }}
    />
  );
}
