import { createPhoneNetworkStatus } from './phone-network-status';

const mockConfigure = jest.fn();
const mockAddEventListener = jest.fn();

jest.mock('@react-native-community/netinfo', () => ({
  configure: (options: unknown) => mockConfigure(options),
  addEventListener: (listener: unknown) => mockAddEventListener(listener),
}));

function reportConnection(isConnected: boolean | null): void {
  mockAddEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });
}

it("disables NetInfo's probe of a third-party host", () => {
  createPhoneNetworkStatus();

  expect(mockConfigure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s', (isConnected, expectedIsOnline) => {
  const network = createPhoneNetworkStatus();

  reportConnection(isConnected);

  expect(network.isOnline()).toBe(expectedIsOnline);
});

it('notifies a subscriber of changes only', () => {
  const listener = jest.fn();
  createPhoneNetworkStatus().subscribe(listener);

  [true, false, false, true].forEach(reportConnection);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
