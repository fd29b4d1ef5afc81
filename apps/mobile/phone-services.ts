import { fetch } from 'expo/fetch';

import { createWidget, DateTimePicker } from './os-services';
import { createApiClient } from './src/data/api/api-client';
import { createHttpBusSource } from './src/data/bus/http-bus-source';
import { createHttpSharedDataSource } from './src/data/content/http-shared-data-source';
import { createManabaClient } from './src/data/lms/manaba/manaba-client';
import { systemClock } from './src/platform/clock/system-clock';
import { createPhoneDevice } from './src/platform/device/phone-device';
import { phoneFiles } from './src/platform/files/phone-files';
import { createPhoneLocation } from './src/platform/location/phone-location';
import { createPhoneLogger } from './src/platform/logger/phone-logger';
import { createPhoneMapView } from './src/platform/map/phone-map-view';
import { createPhoneNetworkStatus } from './src/platform/network/phone-network-status';
import { createPhoneNotifications } from './src/platform/notifications/phone-notifications';
import { phonePhotos } from './src/platform/photos/phone-photos';
import { phoneSecureStorage } from './src/platform/secure-storage/phone-secure-storage';
import { phoneSqlDriver } from './src/platform/sql/phone-sql-driver';
import type { Services } from './src/services';

export function createPhoneServices(apiUrl: string): Services {
  const clock = systemClock;
  const logger = createPhoneLogger(clock);
  const apiClient = createApiClient(apiUrl);

  return {
    sql: phoneSqlDriver,
    clock,
    device: createPhoneDevice(clock, logger),
    logger,
    network: createPhoneNetworkStatus(),
    notifications: createPhoneNotifications(),
    secureStorage: phoneSecureStorage,
    photos: phonePhotos,
    files: phoneFiles,
    location: createPhoneLocation(logger),
    widget: createWidget(clock),
    sharedData: createHttpSharedDataSource(apiClient),
    bus: createHttpBusSource(apiClient),
    lms: createManabaClient({
      manabaOrigin: 'https://manaba.tsukuba.ac.jp',
      idpOrigin: 'https://idp.account.tsukuba.ac.jp',
      fetch,
      getNow: clock.getNow,
    }),
    MapView: createPhoneMapView(apiUrl),
    DateTimePicker,
  };
}
