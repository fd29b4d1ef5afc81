import { AppRegistry, Platform } from 'react-native';

import { createPhoneServices } from '../phone-services';

jest.mock('@maplibre/maplibre-react-native', () => ({}));
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

beforeEach(() => {
  jest.clearAllMocks();
  createPhoneServices('https://api.example');
});

it('registers the WidgetKit layout on iOS only', () => {
  const { createWidget } = jest.requireMock('expo-widgets');

  expect(createWidget).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

it("registers the widget's headless task on Android only", () => {
  expect(registerHeadlessTask).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('opens no database, which a headless widget update does not need', () => {
  expect(jest.requireMock('@op-engineering/op-sqlite').open).not.toHaveBeenCalled();
});
