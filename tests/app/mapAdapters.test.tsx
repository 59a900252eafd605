import { act, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';
import { Platform } from 'react-native';
import NativeMap from 'react-native-maps';

import { OutlineMapView } from '@/components/map/OutlineMapView';
import { getCameraRegion } from '@/domain/map/camera';
import { phoneLocation } from '@/platform/location';
import { NativeMapView, selectMapView } from '@/platform/MapView';
import { locateCell } from '@/services/map';

import { createDevice } from '../support/app/device';

// These packages are the native side of the adapters under test.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: {} },
}));
jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: class extends jest.requireActual('react').Component {
    animateToRegion = jest.fn();
    render = () => null;
  },
  Marker: () => null,
}));

const TOKYO = { latitude: 35.68, longitude: 139.77 };

describe('selectMapView', () => {
  it('uses the outline without a key only on Android', () => {
    Constants.expoConfig.extra = {};
    expect(selectMapView(OutlineMapView)).toBe(
      Platform.OS === 'android' ? OutlineMapView : NativeMapView,
    );
  });

  it('uses the native map with a key', () => {
    Constants.expoConfig.extra = { GOOGLE_MAPS_ANDROID_KEY: 'key' };
    expect(selectMapView(OutlineMapView)).toBe(NativeMapView);
  });
});

describe('NativeMapView', () => {
  const size = { width: 360, height: 380 };

  function renderReadyMap() {
    const props = { size, markers: [], onCameraChange: jest.fn(), onMarkerPress: jest.fn() };
    render(<NativeMapView {...props} camera={{ ...TOKYO, zoom: 8 }} />);
    const getMap = () => screen.UNSAFE_getByType(NativeMap);
    act(() => getMap().props.onMapReady());
    const setCamera = (camera) => screen.rerender(<NativeMapView {...props} camera={camera} />);
    return { getMap, setCamera, onCameraChange: props.onCameraChange };
  }

  it('animates to a camera that the screen sets', () => {
    const { getMap, setCamera } = renderReadyMap();
    const camera = { ...TOKYO, zoom: 9 };

    setCamera(camera);

    expect(getMap().instance.animateToRegion).toHaveBeenCalledWith(
      getCameraRegion(camera, size),
      expect.any(Number),
    );
  });

  it('does not animate to a camera that it reported', () => {
    const { getMap, setCamera, onCameraChange } = renderReadyMap();
    getMap().props.onRegionChangeComplete(getCameraRegion({ ...TOKYO, zoom: 6 }, size));

    setCamera(onCameraChange.mock.lastCall[0]);

    expect(getMap().instance.animateToRegion).not.toHaveBeenCalled();
  });
});

describe('phoneLocation', () => {
  it('prefers a recent position', async () => {
    getLastKnownPositionAsync.mockResolvedValueOnce({ coords: { ...TOKYO, altitude: 4 } });
    expect(await phoneLocation.getPosition()).toEqual(TOKYO);
  });

  it('otherwise requests low accuracy without a dialog', async () => {
    getLastKnownPositionAsync.mockResolvedValueOnce(null);
    getCurrentPositionAsync.mockResolvedValueOnce({ coords: TOKYO });

    await phoneLocation.getPosition();

    expect(getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: 2,
      mayShowUserSettingsDialog: false,
    });
  });
});

describe('locateCell', () => {
  it('does not request the permission when canPrompt is false', async () => {
    const device = createDevice();
    await locateCell(device, { canPrompt: false });
    expect(device.location.requestPermission).not.toHaveBeenCalled();
  });

  it('reports a failed position as unavailable', async () => {
    const device = createDevice();
    device.location.getPosition.mockRejectedValueOnce(new Error('Location services are off'));
    expect(await locateCell(device, { canPrompt: true })).toEqual({
      cellId: null,
      problem: 'unavailable',
    });
  });
});
