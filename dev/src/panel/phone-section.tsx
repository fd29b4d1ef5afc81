import type { PermissionStatus } from '@campus/mobile/src/platform/permission';

import type { Preview } from '../preview';
import { PanelSection } from './panel-section';
import { useStoreState } from './use-store-state';

const PERMISSION_STATUSES: PermissionStatus[] = ['undetermined', 'granted', 'denied'];

const PERMISSIONS = [
  { name: 'notificationPermission', label: 'Notification permission' },
  { name: 'locationPermission', label: 'Location permission' },
  { name: 'photoPermission', label: 'Photo permission' },
] as const;

export function PhoneSection({ preview: { conditions, deviceActivity } }: { preview: Preview }) {
  const state = useStoreState(conditions);
  const { externalRequest } = useStoreState(deviceActivity);

  // A student leaves the app to change a permission, and the app reads it again on return.
  function changeSystemSetting(name: string, value: string) {
    conditions.update({ isInForeground: false });
    conditions.update({ [name]: value, isInForeground: true });
  }

  return (
    <PanelSection title="Phone">
      <label>
        Online
        <input
          type="checkbox"
          checked={state.isOnline}
          onChange={({ target }) => conditions.update({ isOnline: target.checked })}
        />
      </label>
      {PERMISSIONS.map(({ name, label }) => (
        <label key={name}>
          {label}
          <select
            value={state[name]}
            onChange={({ target }) => changeSystemSetting(name, target.value)}
          >
            {PERMISSION_STATUSES.map((status) => (
              <option key={status}>{status}</option>
            ))}
          </select>
        </label>
      ))}
      {externalRequest && (
        <p>
          Last opened: {externalRequest.description}{' '}
          {externalRequest.url && (
            <a href={externalRequest.url} target="_blank" rel="noreferrer">
              {externalRequest.url}
            </a>
          )}
        </p>
      )}
    </PanelSection>
  );
}
