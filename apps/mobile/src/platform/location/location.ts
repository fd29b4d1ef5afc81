import type { Coordinates } from '@campus/domain/geography';

import type { PermissionStatus } from '../permission';

export type PositionResult =
  | { kind: 'found'; coordinates: Coordinates }
  | { kind: 'permission_denied' }
  | { kind: 'unavailable' };

export type DeviceLocation = {
  getPermission: () => Promise<PermissionStatus>;
  /** Asks for permission if needed. */
  getPosition: () => Promise<PositionResult>;
};
