import { buildDailyHours, buildRestaurant } from '@campus/domain/test/map-builders';
import { screen } from '@testing-library/react-native';

import { renderApp } from '../render-app';
import { createTestServices } from '../test-services';

async function renderWithLocationDenied() {
  const services = createTestServices();
  services.location.permission = 'denied';
  services.sharedData.restaurants.publish([
    buildRestaurant({
      name: 'Morning Cafe',
      lat: 36.111,
      hours: buildDailyHours('08:00', '20:00'),
    }),
    buildRestaurant({ name: 'Night Ramen', lat: 36.109, hours: buildDailyHours('18:00', '02:00') }),
    buildRestaurant({ name: 'Food Truck', lat: 36.107, hours: null }),
  ]);
  const app = await renderApp({ path: '/food', services });
  await screen.findByText('3 places');
  return app;
}

function listPinLabels(): string[] {
  return screen
    .getAllByRole('button', { name: /^Map pin/ })
    .map((pin) => pin.props.accessibilityLabel)
    .sort();
}

it('acceptance check 11: with location denied, the food map shows every pin', async () => {
  await renderWithLocationDenied();

  expect(listPinLabels()).toEqual([
    'Map pin: Food Truck',
    'Map pin: Morning Cafe',
    'Map pin: Night Ramen',
  ]);
});

it('acceptance check 11: with location denied, the list shows every restaurant', async () => {
  await renderWithLocationDenied();

  expect(screen.getAllByText(/^(Morning Cafe|Night Ramen|Food Truck)$/)).toHaveLength(3);
});

it('acceptance check 11: with location denied, "open now" keeps only the open restaurant', async () => {
  const { user } = await renderWithLocationDenied();

  await user.press(screen.getByRole('checkbox', { name: 'Open now' }));

  expect(await screen.findByText('1 place open now')).toBeOnTheScreen();
  expect(screen.getByText(/^(Morning Cafe|Night Ramen|Food Truck)$/)).toHaveTextContent(
    'Morning Cafe',
  );
  expect(listPinLabels()).toEqual(['Map pin: Morning Cafe']);
});
