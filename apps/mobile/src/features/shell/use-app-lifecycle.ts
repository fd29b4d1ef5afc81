import { useEffect } from 'react';

import { useAppContext } from '../../data/app-context-hooks';
import { useToday } from '../../data/device-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import { runOpenJobs } from '../../jobs/open-jobs';
import { runLogged } from '../../jobs/run-logged';
import { useInAppNotices } from './use-in-app-notices';
import { useNotificationTaps } from './use-notification-taps';

/** Connects the running app to the system: foreground, network, midnight and notification taps. */
export function useAppLifecycle(): void {
  const context = useAppContext();
  const { device, network, notifications } = context.services;
  const { t } = useFormatters();
  const today = useToday();
  useInAppNotices();
  useNotificationTaps();

  useEffect(() => {
    void runLogged(context, 'notification channels', () =>
      notifications.setChannelNames({
        reminders: t('reminders.channels.reminders'),
        updates: t('reminders.channels.updates'),
      }),
    );
  }, [context, notifications, t]);

  useEffect(() => {
    // Starting after the first frame keeps the jobs' SQL out of the cold start.
    const frameId = requestAnimationFrame(() => void runOpenJobs(context));
    return () => cancelAnimationFrame(frameId);
  }, [context, today]);

  useEffect(
    () =>
      device.subscribeToForeground((isInForeground) => {
        if (!isInForeground) return;
        // The student may be returning from the system settings.
        context.changes.emit(['permissions']);
        void runOpenJobs(context);
      }),
    [context, device],
  );

  useEffect(
    () =>
      network.subscribe((isOnline) => {
        if (isOnline) void runOpenJobs(context);
      }),
    [context, network],
  );
}
