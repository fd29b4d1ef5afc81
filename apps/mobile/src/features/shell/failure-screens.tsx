import { router, type ErrorBoundaryProps } from 'expo-router';
import CompassIcon from 'lucide-react-native/icons/compass';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../data/app-context-hooks';
import { EmptyState } from '../../ui/empty-state';
import { ErrorState } from '../../ui/error-state';
import { ScreenFrame } from '../../ui/screen-frame';

function BareScreen({ children }: { children: ReactNode }) {
  return (
    <ScreenFrame header={null} bottomInset={0}>
      {children}
    </ScreenFrame>
  );
}

export function UnknownRouteScreen() {
  const { t } = useTranslation();
  return (
    <BareScreen>
      <EmptyState
        icon={CompassIcon}
        title={t('app.unknownRouteTitle')}
        hint={t('app.unknownRouteHint')}
        action={{ label: t('app.openTimetable'), onPress: () => router.dismissTo('/') }}
      />
    </BareScreen>
  );
}

export function StartupFailureScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <BareScreen>
      <ErrorState
        title={t('app.startupFailedTitle')}
        hint={t('app.startupFailedHint')}
        onRetry={onRetry}
      />
    </BareScreen>
  );
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { logger } = useServices();
  useEffect(() => logger.logError(`Render failed: ${error.message}`), [logger, error]);

  return (
    <BareScreen>
      <ErrorState title={t('app.crashTitle')} hint={t('app.crashHint')} onRetry={retry} />
    </BareScreen>
  );
}
