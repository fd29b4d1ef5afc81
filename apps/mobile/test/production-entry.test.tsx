import { buildAssignment } from '@campus/domain/test/builders';
import { DAY_MS, HOUR_MS } from '@campus/domain/time';
import { render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { getAppContext } from '../src/data/app-context';
import { runOpenJobs } from '../src/jobs/open-jobs';
import { installNativeModules } from './fakes/native-modules';
import './real-timers';
import { routeContext } from './route-context';
import { seedContext } from './seed';

// The map's JavaScript is covered by its own test, and needs a dozen native modules to load.
jest.mock('@maplibre/maplibre-react-native', () => ({}));

/** Only Metro provides `require.context`, so each module's `require` inherits it while loading. */
function loadEntry(): void {
  const requirePrototype = Object.getPrototypeOf(require);
  requirePrototype.context = () => routeContext;
  try {
    jest.requireActual('../index');
  } finally {
    delete requirePrototype.context;
  }
}

const nativeCalls = installNativeModules();
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const defineTask = jest.spyOn(jest.requireActual('expo-task-manager'), 'defineTask');
const createPhoneServices = jest.spyOn(
  jest.requireActual('../phone-services'),
  'createPhoneServices',
);
process.env.EXPO_PUBLIC_API_URL = 'https://api.example/';
loadEntry();
const services = createPhoneServices.mock.results[0]?.value;
const logError = jest.spyOn(services.logger, 'logError');

const dueAt = Date.now() + DAY_MS;

beforeAll(() =>
  seedContext(services, {
    settings: { language: 'en' },
    assignments: [buildAssignment({ dueAt, reminderOffsets: [60] })],
  }),
);

async function launchEntry(): Promise<void> {
  const Root = registerComponent.mock.lastCall[1]();
  await render(<Root />);
  await screen.findByRole('tab', { name: 'Timetable', selected: true });
}

it('registers the background task without mounting a component', () => {
  expect(nativeCalls.registerTask).toHaveBeenCalledWith('background-jobs', expect.anything());
});

it('schedules a stored reminder in a background launch', async () => {
  const runTask = defineTask.mock.lastCall[1];

  await runTask();

  expect(nativeCalls.scheduleNotification).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining({ data: { path: '/assignment/assignment-1' } }),
    { type: 'date', timestamp: dueAt - HOUR_MS, channelId: 'reminders' },
  );
});

it('hides the splash screen for the timetable', async () => {
  await launchEntry();

  expect(nativeCalls.hideSplashScreen).toHaveBeenCalled();
});

it('draws the widget', async () => {
  await launchEntry();

  await waitFor(() => expect(nativeCalls.updateWidget).toHaveBeenCalled());
});

it('runs the jobs of an offline launch without an error', async () => {
  await runOpenJobs(await getAppContext(services));

  expect(logError.mock.calls).toEqual([]);
});
