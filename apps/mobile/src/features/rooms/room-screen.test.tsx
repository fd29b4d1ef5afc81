import { BUILDING_3A, BUILDING_7A } from '@campus/domain/test/map-builders';
import { screen } from '@testing-library/react-native';

import { FailingMapView } from '../../../test/fakes/fake-map-view';
import { renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/test-services';
import { readSettings } from '../../data/settings/settings';

function renderRoom(room: string, services = createTestServices()) {
  services.sharedData.buildings.publish([BUILDING_3A, BUILDING_7A]);
  return renderApp({ path: `/room?name=${encodeURIComponent(room)}`, services });
}

it('marks the building on the map', async () => {
  await renderRoom('3A204');

  expect(await screen.findByRole('img', { name: 'Building 3A' })).toBeOnTheScreen();
});

it('names the floor', async () => {
  await renderRoom('３Ａ４０２');

  expect(await screen.findByText('Floor 4')).toBeOnTheScreen();
});

it('names the nearest stop with its walking time', async () => {
  await renderRoom('3A204');

  expect(await screen.findByRole('button', { name: /Area 3.*4 min walk/ })).toBeOnTheScreen();
});

it('opens the nearest stop in the Bus tab', async () => {
  const { user, context } = await renderRoom('3A204');

  await user.press(await screen.findByRole('button', { name: /Nearest stop/ }));

  expect(await screen.findByRole('tab', { name: 'Bus', selected: true })).toBeOnTheScreen();
  expect((await readSettings(context.personalDatabase)).selectedStopName).toBe('第三エリア前');
});

it('opens directions to the building', async () => {
  const { user, services } = await renderRoom('3A204');

  await user.press(await screen.findByRole('button', { name: 'Directions' }));

  expect(services.device.openedDirections).toEqual([{ lat: 36.11053, lng: 140.10072 }]);
});

it('switches between the rooms of a list', async () => {
  const { user } = await renderRoom('3A204,7A106');

  await user.press(await screen.findByRole('radio', { name: '7A106' }));

  expect(await screen.findByText('Building 7A')).toBeOnTheScreen();
});

it('reports an unknown room as it was written', async () => {
  await renderRoom('Main hall');

  expect(await screen.findByText('“Main hall” isn’t on the map')).toBeOnTheScreen();
});

it('keeps the floor when the tiles fail', async () => {
  await renderRoom('3A204', { ...createTestServices(), MapView: FailingMapView });

  await screen.findByText('The map couldn’t load');

  expect(screen.getByText('Floor 2')).toBeOnTheScreen();
});

it('reports a failed download instead of an unknown room', async () => {
  const services = createTestServices();
  services.sharedData.setFailure({ kind: 'network' });

  await renderRoom('3A204', services);

  expect(await screen.findByText('Couldn’t load the buildings')).toBeOnTheScreen();
});
