import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from './permission';

/**
 * Android reports `denied` before the first request for notifications and after a first refusal.
 * `canAskAgain` tells those states from one that only the system settings can change.
 */
export function toPermissionStatus(response: PermissionResponse): PermissionStatus {
  if (response.status === 'granted') return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}
