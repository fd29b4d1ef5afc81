import type { Instant } from '@campus/domain/time';

import { FakeDateTimePicker } from './fakes/fake-date-time-picker';
import { FakeMapView } from './fakes/fake-map-view';
import { createHeadlessServices } from './headless-services';

export type TestServices = ReturnType<typeof createTestServices>;

export function createTestServices(options: { now?: Instant } = {}) {
  return {
    ...createHeadlessServices(options),
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
  };
}
