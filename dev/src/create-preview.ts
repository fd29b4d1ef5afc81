import { createApiClient } from '@campus/mobile/src/data/api/api-client';
import { getAppContext } from '@campus/mobile/src/data/app-context';
import { createHttpBusSource } from '@campus/mobile/src/data/bus/http-bus-source';
import { createHttpSharedDataSource } from '@campus/mobile/src/data/content/http-shared-data-source';
import { createEmitter } from '@campus/mobile/src/platform/subscription';
import type { Services } from '@campus/mobile/src/services';

import { STARTER_BUILDINGS } from '../sample-data/starter-content';
import { createPreviewBusSource } from './bus/preview-bus-source';
import { DEFAULT_CONDITIONS } from './conditions';
import { BrowserDateTimePicker } from './fakes/browser-date-time-picker';
import { browserFiles } from './fakes/browser-files';
import { createFakeClock } from './fakes/fake-clock';
import { createFakeDevice, type DeviceActivity } from './fakes/fake-device';
import { createFakeLocation } from './fakes/fake-location';
import { createFakeNetworkStatus } from './fakes/fake-network-status';
import { createFakeNotifications } from './fakes/fake-notifications';
import { createFakePhotos } from './fakes/fake-photos';
import { createFakeSecureStorage } from './fakes/fake-secure-storage';
import { injectSourceFaults } from './fakes/faults';
import { createSampleSharedDataSource } from './fakes/sample-shared-data-source';
import { createWasmSqlDriver } from './fakes/wasm-sql-driver';
import { createBridgedLms } from './lms/bridged-lms';
import { createInMemoryLms } from './lms/in-memory-lms';
import { createPreviewMapView } from './map/create-preview-map-view';
import { createPersistedStore, type Persistence } from './persistence';
import type { Preview, WidgetState } from './preview';
import { loadTypicalWeek } from './scenario/load-typical-week';
import type { Scenario } from './scenario/scenario';
import { createStore } from './store';

export async function createPreview(
  scenario: Scenario,
  persistence: Persistence,
): Promise<Preview> {
  const initialConditions = { ...DEFAULT_CONDITIONS, now: scenario.now ?? null };
  const conditions = createPersistedStore('conditions', initialConditions, persistence);
  const deviceActivity = createStore<DeviceActivity>({
    isSplashScreenVisible: true,
    externalRequest: null,
  });
  const widget = createStore<WidgetState>({ snapshot: null });
  const statementEmitter = createEmitter();
  const clock = createFakeClock(conditions);
  const notifications = createFakeNotifications(conditions, clock);

  const { apiUrl, lmsBridgeUrl, tileServerUrl = null } = scenario.servers ?? {};
  const apiClient = apiUrl ? createApiClient(apiUrl) : null;
  const lms = lmsBridgeUrl
    ? createBridgedLms(lmsBridgeUrl)
    : createInMemoryLms(clock, scenario.lms);
  const sources = {
    sharedData: apiClient
      ? createHttpSharedDataSource(apiClient)
      : createSampleSharedDataSource(scenario.content),
    bus: apiClient ? createHttpBusSource(apiClient) : createPreviewBusSource(clock, scenario.bus),
    lms: lms.source,
  };

  const services: Services = {
    ...injectSourceFaults(sources, conditions),
    sql: await createWasmSqlDriver(conditions, persistence, statementEmitter.emit),
    clock,
    device: createFakeDevice(conditions, deviceActivity),
    // The app logs failures that it has handled, so they are not console errors.
    logger: { logError: (message) => console.warn(message) },
    network: createFakeNetworkStatus(conditions),
    notifications,
    secureStorage: createFakeSecureStorage(persistence),
    photos: createFakePhotos(conditions, persistence),
    files: browserFiles,
    location: createFakeLocation(conditions),
    widget: { setSnapshot: async (snapshot) => widget.update({ snapshot }) },
    MapView: createPreviewMapView({
      tileServerUrl,
      buildings: STARTER_BUILDINGS,
      scenario: scenario.map,
    }),
    DateTimePicker: BrowserDateTimePicker,
    textScale: scenario.textScale,
  };

  return {
    services,
    conditions,
    deviceActivity,
    widget,
    notifications,
    lms,
    subscribeToStatements: statementEmitter.subscribe,
    loadTypicalWeek: async () => loadTypicalWeek(await getAppContext(services)),
  };
}
