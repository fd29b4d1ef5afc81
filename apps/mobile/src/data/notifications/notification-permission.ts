import { useQuery } from '@tanstack/react-query';

import type { PermissionStatus } from '../../platform/permission';
import type { AppContext } from '../app-context';
import { useAppContext } from '../app-context-hooks';

export type NotificationPermission = { status: PermissionStatus; canScheduleExactAlarms: boolean };

/** Returns undefined until the system has answered. It is read again on each app open. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = useAppContext().services;
  return useQuery({
    queryKey: ['permissions', 'notifications'],
    queryFn: async () => ({
      status: await notifications.getPermission(),
      canScheduleExactAlarms: await notifications.canScheduleExactAlarms(),
    }),
  }).data;
}

/** Shows the system's prompt, unless the student has already answered it. */
export async function requestNotificationPermission(context: AppContext): Promise<void> {
  const { notifications } = context.services;
  if ((await notifications.getPermission()) !== 'undetermined') return;
  await notifications.requestPermission();
  context.changes.emit(['permissions']);
}
