import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../render-app';
import { createTestServices } from '../test-services';

function createServicesWithDelay() {
  const services = createTestServices();
  // This trip is due at Area 3, the default stop, at 10:00.
  services.bus.setTripDelay('clockwise-weekday-0950', 240);
  return services;
}

it('acceptance check 1: a guest on a fresh install sees departures and delays without signing in', async () => {
  const { user } = await renderApp({
    services: createServicesWithDelay(),
    settings: { isOnboarded: false },
  });

  await user.press(await screen.findByRole('button', { name: 'Continue as guest' }));
  await user.press(await screen.findByRole('tab', { name: 'Bus' }));

  expect(await screen.findByRole('button', { name: /10:04.*4 min late/ })).toBeVisible();
  expect(screen.queryByText(/sign in|link/i)).toBeNull();
});

it('acceptance check 10: airplane mode shows the offline banner and the last-updated time', async () => {
  const { services } = await renderApp({ path: '/bus', services: createServicesWithDelay() });
  await screen.findByText('4 min late');

  await act(() => {
    services.network.setOnline(false);
    services.clock.advanceMinutes(11);
  });

  expect(await screen.findByText('You’re offline')).toBeVisible();
  expect(screen.getByText('Last updated 9:52')).toBeVisible();
  expect(screen.getByRole('button', { name: /10:10.*Scheduled/ })).toBeVisible();
});
