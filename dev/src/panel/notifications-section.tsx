import type { ScheduledNotification } from '@campus/mobile/src/platform/notifications/notifications';

import { formatLocalDateTime } from '../fakes/fake-clock';
import type { FakeNotifications } from '../fakes/fake-notifications';
import { PanelSection } from './panel-section';
import { useStoreState } from './use-store-state';

type NotificationListProps = {
  label: string;
  notifications: ScheduledNotification[];
  onTap: (path: string) => void;
};

function NotificationList({ label, notifications, onTap }: NotificationListProps) {
  return (
    <>
      <p>
        {label}: {notifications.length}
      </p>
      {notifications.length > 0 && (
        <div className="notification-list" role="group" aria-label={label}>
          {notifications.map(({ id, title, body, path, fireAt }) => (
            <button key={id} className="notification" onClick={() => onTap(path)}>
              {title}
              <time>{formatLocalDateTime(fireAt).slice(5).replace('T', ' ')}</time>
              <span>{body}</span>
            </button>
          ))}
        </div>
      )}
    </>
  );
}

export function NotificationsSection({ notifications }: { notifications: FakeNotifications }) {
  const { pending, delivered } = useStoreState(notifications.lists);
  return (
    <PanelSection title="Notifications">
      <NotificationList
        label="Delivered"
        notifications={delivered.toReversed()}
        onTap={notifications.tapNotification}
      />
      <NotificationList
        label="Pending"
        notifications={pending.toSorted((left, right) => left.fireAt - right.fireAt)}
        onTap={notifications.tapNotification}
      />
    </PanelSection>
  );
}
