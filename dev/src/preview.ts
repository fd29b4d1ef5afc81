import type { WidgetSnapshot } from '@campus/domain/widget/widget-snapshot';
import type { Unsubscribe } from '@campus/mobile/src/platform/subscription';
import type { Services } from '@campus/mobile/src/services';

import type { Conditions } from './conditions';
import type { DeviceActivity } from './fakes/fake-device';
import type { FakeNotifications } from './fakes/fake-notifications';
import type { PreviewLms } from './lms/preview-lms';
import type { Store } from './store';

export type WidgetState = { snapshot: WidgetSnapshot | null };

/** The app's services, and the handles with which the control panel and the tests drive them. */
export type Preview = {
  services: Services;
  conditions: Store<Conditions>;
  deviceActivity: Store<DeviceActivity>;
  widget: Store<WidgetState>;
  notifications: FakeNotifications;
  lms: PreviewLms;
  /** Calls `listener` for each SQL statement, which shows that the app is still working. */
  subscribeToStatements: (listener: () => void) => Unsubscribe;
  loadTypicalWeek: () => Promise<void>;
};
