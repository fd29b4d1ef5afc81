import type { ComponentType } from 'react';

import type { BusSource } from './data/bus/bus-source';
import type { SharedDataSource } from './data/content/shared-data-source';
import type { LmsSource } from './data/lms/lms-source';
import type { Clock } from './platform/clock/clock';
import type { DateTimePickerProps } from './platform/date-time-picker/date-time-picker';
import type { Device } from './platform/device/device';
import type { Files } from './platform/files/files';
import type { DeviceLocation } from './platform/location/location';
import type { Logger } from './platform/logger/logger';
import type { MapViewProps } from './platform/map/map-view';
import type { NetworkStatus } from './platform/network/network-status';
import type { Notifications } from './platform/notifications/notifications';
import type { Photos } from './platform/photos/photos';
import type { SecureStorage } from './platform/secure-storage/secure-storage';
import type { SqlDriver } from './platform/sql/sql-driver';
import type { Widget } from './platform/widget/widget';

/** Everything outside the app's own code. Each entry point and each test supplies its own. */
export type Services = {
  sql: SqlDriver;
  clock: Clock;
  device: Device;
  logger: Logger;
  network: NetworkStatus;
  notifications: Notifications;
  secureStorage: SecureStorage;
  photos: Photos;
  files: Files;
  location: DeviceLocation;
  widget: Widget;
  sharedData: SharedDataSource;
  bus: BusSource;
  lms: LmsSource;
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Multiplies every text size, in addition to the system's own font scale. */
  textScale?: number;
};
