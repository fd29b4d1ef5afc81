import { useServices } from '../data/app-context-hooks';
import { useNotificationPermission } from '../data/notifications/notification-permission';
import { NotificationsOffBanner } from '../ui/notifications-off-banner';

export function PermissionBanner() {
  const { device } = useServices();
  if (useNotificationPermission()?.status !== 'denied') return null;
  return <NotificationsOffBanner onOpenSettings={() => void device.openSystemSettings()} />;
}
