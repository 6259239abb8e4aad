import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createStore } from 'zustand';

import { NativeMap } from './native-map';

const mockMap = { fitToCoordinates: jest.fn(), setCamera: jest.fn(), getCamera: jest.fn(), onRender: jest.fn() };

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }) {
    mockMap.onRender();
    useImperativeHandle(ref, () => mockMap);
    return <View testID="map" {...props} />;
  }
  return { __esModule: true, default: MapView, Marker: View, Polyline: View, Circle: View };
});

const PICKUP = { lat: 38.9, lng: -77 };
const DROPOFF = { lat: 38.98, lng: -77.03 };
const CAMERA = { center: PICKUP, zoom: 15 };
const PADDING = { top: 0, right: 0, bottom: 300, left: 0 };

function renderReadyMap(scene) {
  render(<NativeMap {...scene} />);
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
  fireEvent(screen.getByTestId('map'), 'mapReady');
}

function dragMap() {
  fireEvent(screen.getByTestId('map'), 'regionChangeStart', {}, { isGesture: true });
}

beforeEach(() => jest.clearAllMocks());

it('does not fit or pad the map before it is ready', () => {
  render(<NativeMap camera={{ fit: [PICKUP, DROPOFF] }} padding={PADDING} />);

  expect(mockMap.fitToCoordinates).not.toHaveBeenCalled();
  expect(screen.getByTestId('map').props.mapPadding).toBeUndefined();
});

it('fits both stops once the map is ready', () => {
  renderReadyMap({ camera: { fit: [PICKUP, DROPOFF] } });

  expect(mockMap.fitToCoordinates.mock.lastCall[0]).toEqual([
    { latitude: 38.9, longitude: -77.03 },
    { latitude: 38.98, longitude: -77 },
  ]);
});

it('moves the truck marker without re-rendering the map', () => {
  const truck = createStore(() => ({ position: { ...PICKUP, heading: 0 } }));
  renderReadyMap({ camera: CAMERA, truck });
  mockMap.onRender.mockClear();

  act(() => truck.setState({ position: { ...DROPOFF, heading: 90 } }));

  expect(screen.getByLabelText('Truck marker').props).toMatchObject({
    coordinate: { latitude: 38.98, longitude: -77.03 },
    rotation: 90,
  });
  expect(mockMap.onRender).not.toHaveBeenCalled();
});

it('follows the truck', () => {
  const truck = createStore(() => ({ position: null }));
  renderReadyMap({ camera: CAMERA, truck, isFollowingTruck: true });

  act(() => truck.setState({ position: { ...DROPOFF, heading: 0 } }));

  expect(mockMap.setCamera.mock.lastCall[0].center).toEqual({ latitude: 38.98, longitude: -77.03 });
});

it('stays where the user dragged it when the padding changes', () => {
  renderReadyMap({ camera: CAMERA });
  dragMap();

  screen.rerender(<NativeMap camera={{ ...CAMERA }} padding={PADDING} />);

  expect(mockMap.setCamera).toHaveBeenCalledTimes(1);
});

it('returns to the camera after a drag when cameraKey changes', () => {
  renderReadyMap({ camera: CAMERA, cameraKey: 0 });
  dragMap();

  screen.rerender(<NativeMap camera={CAMERA} cameraKey={1} />);

  expect(mockMap.setCamera).toHaveBeenCalledTimes(2);
});

it.each([
  { isGesture: true, expectedCalls: [[DROPOFF]] },
  { isGesture: false, expectedCalls: [] },
])('reports the center only for a gesture: isGesture=$isGesture', async ({ isGesture, expectedCalls }) => {
  const onCenterChange = jest.fn();
  mockMap.getCamera.mockResolvedValue({ center: { latitude: 38.98, longitude: -77.03 } });
  renderReadyMap({ camera: CAMERA, onCenterChange });

  await act(async () => fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {}, { isGesture }));

  expect(onCenterChange.mock.calls).toEqual(expectedCalls);
});
