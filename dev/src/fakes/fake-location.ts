import type { DeviceLocation } from '@campus/mobile/src/platform/location/location';

import type { Conditions } from '../conditions';
import type { Store } from '../store';
import { requestPermission } from './request-permission';

const CENTRAL_CAMPUS_COORDINATES = { lat: 36.1076, lng: 140.1007 };

export function createFakeLocation(conditions: Store<Conditions>): DeviceLocation {
  return {
    getPermission: async () => conditions.getState().locationPermission,
    getPosition: async () =>
      requestPermission(conditions, 'locationPermission') === 'granted'
        ? { kind: 'found', coordinates: CENTRAL_CAMPUS_COORDINATES }
        : { kind: 'permission_denied' },
  };
}
