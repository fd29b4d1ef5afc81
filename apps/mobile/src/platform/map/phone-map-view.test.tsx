import type { CameraProps, MapProps, MarkerProps } from '@maplibre/maplibre-react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { MapViewProps } from './map-view';
import { createPhoneMapView } from './phone-map-view';

const mockEaseTo = jest.fn();

jest.mock('@maplibre/maplibre-react-native', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return {
    Map: (props: MapProps) => createElement('Map', { ...props, testID: 'map' }),
    Marker: (props: MarkerProps) => createElement('Marker', { ...props, testID: props.id }),
    Camera({ ref, ...props }: CameraProps) {
      useImperativeHandle(ref, () => ({ easeTo: mockEaseTo }));
      return createElement('Camera', { ...props, testID: 'camera' });
    },
  };
});

const MapView = createPhoneMapView('https://campus.example');

function createProps(overrides: Partial<MapViewProps> = {}): MapViewProps {
  return {
    colorScheme: 'dark',
    language: 'ja',
    camera: { center: { lat: 36.1, lng: 140.1 }, zoom: 15 },
    padding: { top: 100, bottom: 300 },
    markers: [],
    onLoadError: jest.fn(),
    ...overrides,
  };
}

beforeEach(() => mockEaseTo.mockClear());

it("loads the server's style for the theme and language", async () => {
  await render(<MapView {...createProps()} />);

  expect(screen.getByTestId('map')).toHaveProp(
    'mapStyle',
    'https://campus.example/tiles/style.json?theme=dark&language=ja',
  );
});

it('passes the initial center as longitude, then latitude', async () => {
  await render(<MapView {...createProps()} />);

  expect(screen.getByTestId('camera')).toHaveProp('initialViewState', {
    center: [140.1, 36.1],
    zoom: 15,
    padding: { top: 100, bottom: 300 },
  });
});

it('defers a camera movement until the style has loaded', async () => {
  await render(<MapView {...createProps()} />);
  await screen.rerender(
    <MapView {...createProps({ camera: { center: { lat: 36.2, lng: 140.2 }, zoom: 17 } })} />,
  );

  await fireEvent(screen.getByTestId('map'), 'didFinishLoadingStyle');

  expect(mockEaseTo.mock.calls).toMatchObject([[{ center: [140.2, 36.2], zoom: 17 }]]);
});

it('does not move the camera when only other props change', async () => {
  const props = createProps();
  await render(<MapView {...props} />);
  await fireEvent(screen.getByTestId('map'), 'didFinishLoadingStyle');
  mockEaseTo.mockClear();

  await screen.rerender(<MapView {...props} markers={[]} padding={{ top: 0, bottom: 0 }} />);

  expect(mockEaseTo).not.toHaveBeenCalled();
});

it('reports the camera after a gesture', async () => {
  const onCameraChange = jest.fn();
  await render(<MapView {...createProps({ onCameraChange })} />);

  await fireEvent(screen.getByTestId('map'), 'regionDidChange', {
    nativeEvent: { center: [140.2, 36.2], zoom: 16.5 },
  });

  expect(onCameraChange).toHaveBeenCalledWith({ center: { lat: 36.2, lng: 140.2 }, zoom: 16.5 });
});

it('reports a style that fails to load', async () => {
  const props = createProps();
  await render(<MapView {...props} />);

  await fireEvent(screen.getByTestId('map'), 'didFailLoadingMap');

  expect(props.onLoadError).toHaveBeenCalledTimes(1);
});

it('reports a press on a marker', async () => {
  const marker = {
    id: 'cafe',
    coordinates: { lat: 36.1, lng: 140.1 },
    element: <View />,
    accessibilityLabel: 'Cafe',
    zIndex: 1,
    onPress: jest.fn(),
  };
  await render(<MapView {...createProps({ markers: [marker] })} />);

  await fireEvent.press(screen.getByTestId('cafe'));

  expect(marker.onPress).toHaveBeenCalledTimes(1);
});
