import type { DeviceLocation, PositionResult } from '../../src/platform/location/location';
import type { PermissionStatus } from '../../src/platform/permission';

export type FakeLocation = DeviceLocation & {
  permission: PermissionStatus;
  result: PositionResult;
  requestCount: number;
};

export function createFakeLocation(): FakeLocation {
  const location: FakeLocation = {
    permission: 'undetermined',
    result: { kind: 'found', coordinates: { lat: 36.1077, lng: 140.1013 } },
    requestCount: 0,
    getPermission: async () => location.permission,
    async getPosition() {
      location.requestCount += 1;
      return location.permission === 'denied' ? { kind: 'permission_denied' } : location.result;
    },
  };
  return location;
}
