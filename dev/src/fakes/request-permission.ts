import type { PermissionStatus } from '@campus/mobile/src/platform/permission';

import type { Conditions } from '../conditions';
import type { Store } from '../store';

export type PermissionName = 'notificationPermission' | 'locationPermission' | 'photoPermission';

/** Simulates a student who accepts the system's permission prompt. */
export function requestPermission(
  conditions: Store<Conditions>,
  name: PermissionName,
): PermissionStatus {
  if (conditions.getState()[name] === 'undetermined') conditions.update({ [name]: 'granted' });
  return conditions.getState()[name];
}
