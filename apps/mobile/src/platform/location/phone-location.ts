import * as Location from 'expo-location';

import { getErrorMessage, type Logger } from '../logger/logger';
import { toPermissionStatus } from '../phone-permission';
import type { DeviceLocation, PositionResult } from './location';

// The system sets no limit of its own, and indoors a position may never arrive.
const POSITION_TIMEOUT_MS = 15_000;

function getPositionWithTimeout(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms.`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export function createPhoneLocation(logger: Logger): DeviceLocation {
  async function getPosition(): Promise<PositionResult> {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { kind: 'permission_denied' };
    try {
      const { coords } = await getPositionWithTimeout();
      return { kind: 'found', coordinates: { lat: coords.latitude, lng: coords.longitude } };
    } catch (error) {
      logger.logError(`Reading the position failed: ${getErrorMessage(error)}`);
      return { kind: 'unavailable' };
    }
  }

  return {
    getPermission: async () => toPermissionStatus(await Location.getForegroundPermissionsAsync()),
    getPosition,
  };
}
