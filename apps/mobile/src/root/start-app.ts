import type { QueryClient } from '@tanstack/react-query';

import { getAppContext, type AppContext } from '../data/app-context';
import { getCalendarsQueryOptions } from '../data/calendar/calendar-hooks';
import { getEventsQueryOptions } from '../data/events/event-hooks';
import { createQueryClient } from '../data/query-client';
import { getRegistrationsQueryOptions } from '../data/registrations/registration-hooks';
import { getSettingsQueryOptions } from '../data/settings/settings-hooks';
import { createDeviceFormatters } from '../i18n/formatters';
import { getErrorMessage } from '../platform/logger/logger';
import type { Services } from '../services';
import { showErrorToast } from '../ui/toast';

export type StartupResult =
  { kind: 'ready'; context: AppContext; queryClient: QueryClient } | { kind: 'failed' };

/** Opens the databases and loads what the timetable's first frame needs. */
export async function startApp(services: Services): Promise<StartupResult> {
  try {
    const context = await getAppContext(services);
    const settingsOptions = getSettingsQueryOptions(context);
    const queryClient: QueryClient = createQueryClient(context, () => {
      const settings = queryClient.getQueryData(settingsOptions.queryKey) ?? { language: 'system' };
      showErrorToast(createDeviceFormatters(settings, services.device).t('common.saveFailed'));
    });
    await Promise.all([
      queryClient.fetchQuery(settingsOptions),
      queryClient.fetchQuery(getRegistrationsQueryOptions(context)),
      queryClient.fetchQuery(getEventsQueryOptions(context)),
      queryClient.fetchQuery(getCalendarsQueryOptions(context)),
    ]);
    return { kind: 'ready', context, queryClient };
  } catch (error) {
    services.logger.logError(`Startup failed: ${getErrorMessage(error)}`);
    return { kind: 'failed' };
  }
}
