import { toInstant, type Instant } from '@campus/domain/time';

import { createFakeBusSource } from './fakes/fake-bus-source';
import { createFakeClock } from './fakes/fake-clock';
import { createFakeDevice } from './fakes/fake-device';
import { createFakeFiles } from './fakes/fake-files';
import { createFakeLmsSource } from './fakes/fake-lms-source';
import { createFakeLocation } from './fakes/fake-location';
import { createFakeNetworkStatus } from './fakes/fake-network-status';
import { createFakeNotifications } from './fakes/fake-notifications';
import { createFakePhotos } from './fakes/fake-photos';
import { createFakeSecureStorage } from './fakes/fake-secure-storage';
import { createFakeSharedDataSource } from './fakes/fake-shared-data-source';
import { createFakeWidget } from './fakes/fake-widget';
import { createNodeSqlDriver } from './fakes/node-sql-driver';

/** A Tuesday in fall C, between periods 1 and 2. */
const DEFAULT_NOW = toInstant('2027-01-26', '09:52');

export type HeadlessServices = ReturnType<typeof createHeadlessServices>;

/** Imports no React Native module, so that it also runs under Vitest and in benchmarks. */
export function createHeadlessServices({ now = DEFAULT_NOW }: { now?: Instant } = {}) {
  const clock = createFakeClock(now);
  const messages: string[] = [];
  return {
    clock,
    sql: createNodeSqlDriver(),
    device: createFakeDevice(),
    logger: { messages, logError: (message: string) => void messages.push(message) },
    network: createFakeNetworkStatus(),
    notifications: createFakeNotifications(clock),
    secureStorage: createFakeSecureStorage(),
    photos: createFakePhotos(),
    files: createFakeFiles(),
    location: createFakeLocation(),
    widget: createFakeWidget(),
    sharedData: createFakeSharedDataSource(),
    bus: createFakeBusSource(clock),
    lms: createFakeLmsSource(),
    MapView: () => null,
    DateTimePicker: () => null,
  };
}
