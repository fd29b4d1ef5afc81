import { Platform } from 'react-native';

import { createPhoneNotifications } from './phone-notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const nativeModule = jest.requireMock('expo-notifications');
const CONTENT = { title: 'Report 4', body: 'Due in 1 hour', path: '/assignment/42' };

function buildResponse(data: object) {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => jest.resetAllMocks());

it.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('reports the permission response %j as %s', async (response, expectedStatus) => {
  nativeModule.getPermissionsAsync.mockResolvedValue(response);

  expect(await createPhoneNotifications().getPermission()).toBe(expectedStatus);
});

it('shows a banner in the foreground', async () => {
  createPhoneNotifications();

  const [handler] = nativeModule.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('schedules a reminder under its own identifier', async () => {
  await createPhoneNotifications().schedule({
    ...CONTENT,
    id: 'reminder-1',
    fireAt: 1_800_000_000_000,
  });

  expect(nativeModule.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder-1',
    content: {
      title: 'Report 4',
      body: 'Due in 1 hour',
      data: { path: '/assignment/42' },
      sound: 'default',
    },
    trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'reminders' },
  });
});

it('presents an update at once on its own channel', async () => {
  await createPhoneNotifications().present(CONTENT);

  expect(nativeModule.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
    channelId: 'updates',
  });
});

it('lists the identifiers of pending notifications', async () => {
  nativeModule.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'reminder-1' }]);

  expect(await createPhoneNotifications().listScheduledIds()).toEqual(['reminder-1']);
});

it('creates channels on Android only', async () => {
  await createPhoneNotifications().setChannelNames({ reminders: 'Reminders', updates: 'Updates' });

  expect(nativeModule.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({
      ios: [],
      android: [
        ['reminders', { name: 'Reminders', importance: 6 }],
        ['updates', { name: 'Updates', importance: 5 }],
      ],
    }),
  );
});

it('reports the tap that launched the app to the first subscriber only', () => {
  nativeModule.getLastNotificationResponse.mockReturnValue(buildResponse({ path: '/event/7' }));
  nativeModule.clearLastNotificationResponse.mockImplementation(() =>
    nativeModule.getLastNotificationResponse.mockReturnValue(null),
  );
  const notifications = createPhoneNotifications();
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['/event/7']]);
});

it.each([
  [{ path: '/event/7' }, [['/event/7']]],
  [{}, []],
])('reports a later tap with the data %j as %j', (data, expectedCalls) => {
  const listener = jest.fn();
  createPhoneNotifications().subscribeToTaps(listener);

  nativeModule.addNotificationResponseReceivedListener.mock.lastCall[0](buildResponse(data));

  expect(listener.mock.calls).toEqual(expectedCalls);
});
