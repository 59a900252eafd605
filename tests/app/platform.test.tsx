import DateTimePicker from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render } from '@testing-library/react-native';
import { reloadAppAsync, requireOptionalNativeModule } from 'expo';
import { CameraView } from 'expo-camera';
import Constants from 'expo-constants';
import { getCalendars } from 'expo-localization';
import { AppState, Platform } from 'react-native';

import { phoneCamera } from '@/platform/camera';
import { installCommitTimeout } from '@/platform/commitTimeout';
import { readFirebaseOptions } from '@/platform/configuration';
import { createConnectivity } from '@/platform/connectivity';
import { DatePicker } from '@/platform/DatePicker';
import { createPermission } from '@/platform/permissions';
import { createTextRecognizer } from '@/platform/textRecognizer';
import { createTimeZoneReload } from '@/platform/timeZone';

import {
  createDevice,
  fillField,
  findControl,
  press,
  renderApp,
  screen,
  waitForPath,
} from '../support/app';

// These packages are the native side of the adapters under test.
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));
jest.mock('expo-camera', () => ({
  CameraView: () => null,
  Camera: { requestCameraPermissionsAsync: async () => ({ status: 'denied' }) },
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: {} },
}));
jest.mock('expo-text-extractor', () => ({
  extractTextFromImage: async () => ['Dakko\n1234 5678', '9012'],
}));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  reloadAppAsync: jest.fn(),
  requireOptionalNativeModule: jest.fn(jest.requireActual('expo').requireOptionalNativeModule),
}));

describe('camera', () => {
  it('reports the payload of a scanned QR code', () => {
    const onQrCode = jest.fn();
    render(<phoneCamera.View isTorchOn={false} onQrCode={onQrCode} onError={jest.fn()} />);

    fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { data: 'payload' });

    expect(onQrCode).toHaveBeenCalledWith('payload');
  });

  it('lights the torch of the back camera', () => {
    render(<phoneCamera.View isTorchOn onQrCode={jest.fn()} onError={jest.fn()} />);

    const { props } = screen.UNSAFE_getByType(CameraView);
    expect(props).toMatchObject({ facing: 'back', enableTorch: true });
  });

  it('returns the answer to a permission request', async () => {
    expect(await phoneCamera.requestPermission()).toBe('denied');
  });
});

describe('permission', () => {
  const PROMPTABLE_DENIAL = { granted: false, canAskAgain: true, status: 'denied' };

  function createFixedPermission(response) {
    const fetchResponse = async () => response;
    return createPermission(fetchResponse, fetchResponse);
  }

  it('can be requested again after a one-time grant has expired', async () => {
    expect(await createFixedPermission(PROMPTABLE_DENIAL).getPermission()).toBe('undetermined');
  });

  it('is not requested twice in one launch', async () => {
    const permission = createFixedPermission(PROMPTABLE_DENIAL);

    void permission.requestPermission();

    expect(await permission.getPermission()).toBe('denied');
  });

  it('is denied when the system no longer prompts', async () => {
    const permission = createFixedPermission({ ...PROMPTABLE_DENIAL, canAskAgain: false });

    expect(await permission.getPermission()).toBe('denied');
  });
});

describe('connectivity', () => {
  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reads isConnected=%s as isOnline=%s', (isConnected, expected) => {
    const listener = jest.fn();
    createConnectivity().subscribe(listener);

    jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected });

    expect(listener.mock.calls).toEqual([[expected]]);
  });
});

describe('time zone', () => {
  /** Launches in Tokyo. */
  async function launch(path: string) {
    jest.mocked(reloadAppAsync).mockClear();
    jest.mocked(AppState.addEventListener).mockClear();
    jest.mocked(getCalendars).mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);
    const device = { ...createDevice(), reloadIfTimeZoneChanged: createTimeZoneReload() };
    await renderApp({ path, device });
  }

  function emitAppStates(timeZone: string, states: string[]): void {
    jest.mocked(getCalendars).mockReturnValue([{ timeZone }]);
    const { calls } = jest.mocked(AppState.addEventListener).mock;
    for (const state of states) act(() => calls.forEach(([, listener]) => listener(state)));
  }

  it.each([
    ['Pacific/Honolulu', ['inactive', 'background', 'active'], 1],
    ['Pacific/Honolulu', ['inactive', 'active'], 0],
    ['Asia/Tokyo', ['background', 'active'], 0],
  ])(
    'from Asia/Tokyo to %s over the states %j reloads a tab %i times',
    async (timeZone, states, expectedCount) => {
      await launch('/');

      emitAppStates(timeZone, states);

      expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('defers the reload from a form until a return to a tab', async () => {
    await launch('/');
    await press('Sign in');
    await fillField('Password', 'unsaved');
    emitAppStates('Pacific/Honolulu', ['background', 'active']);
    expect(reloadAppAsync).not.toHaveBeenCalled();

    await press('Close');
    await waitForPath('/');
    emitAppStates('Pacific/Honolulu', ['background', 'active']);

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });
});

describe('commit timeout', () => {
  const originalClass = XMLHttpRequest;
  beforeAll(installCommitTimeout);
  afterAll(() => Object.assign(globalThis, { XMLHttpRequest: originalClass }));

  it.each([
    ['v1/projects/p/databases/(default)/documents:commit', 15_000],
    ['google.firestore.v1.Firestore/Write/channel', 0],
  ])('gives a request for %s timeoutMs=%i', (path, expectedTimeoutMs) => {
    const request = new XMLHttpRequest();

    request.open('POST', `https://firestore.example/${path}`);

    expect(request.timeout).toBe(expectedTimeoutMs);
  });
});

describe('text recognizer', () => {
  it('is null without its native module', () => {
    jest.mocked(requireOptionalNativeModule).mockReturnValueOnce(null);

    expect(createTextRecognizer()).toBeNull();
  });

  it('splits text blocks into lines', async () => {
    jest.mocked(requireOptionalNativeModule).mockReturnValueOnce({});

    const lines = await createTextRecognizer()?.recognizeLines('file:///picture.jpg');

    expect(lines).toEqual(['Dakko', '1234 5678', '9012']);
  });
});

describe('date picker', () => {
  async function openBirthDatePicker() {
    await renderApp({ path: '/join', device: { ...createDevice(), DatePicker } });
    await press('Born', 'tab');
    await press('Birth date: Choose a date');
    return screen.UNSAFE_getByType(DateTimePicker);
  }

  it('confirms the selected date', async () => {
    const picker = await openBirthDatePicker();

    fireEvent(picker, 'valueChange', {}, new Date(2026, 8, 1));
    if (Platform.OS === 'ios') await press('Done');

    expect(await findControl('Birth date: Sep 1, 2026')).toBeVisible();
  });

  it('closes without a date when dismissed', async () => {
    const picker = await openBirthDatePicker();

    if (Platform.OS === 'ios') await press('Close');
    else fireEvent(picker, 'dismiss');

    expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull();
    expect(await findControl('Birth date: Choose a date')).toBeVisible();
  });
});

describe('text', () => {
  it('resolves the line height ratio to points', async () => {
    await renderApp({ path: '/legal/terms' });

    expect(screen.getAllByRole('heading')[0]).toHaveStyle({ fontSize: 20, lineHeight: 26 });
  });
});

describe('configuration', () => {
  const SETTINGS = {
    FIREBASE_API_KEY: 'key',
    FIREBASE_PROJECT_ID: 'project',
    FIREBASE_APP_ID: 'app',
  };

  function setSettings(extra: Record<string, string>): void {
    Object.assign(Constants, { expoConfig: { extra } });
  }

  it('reads the Firebase options', () => {
    setSettings(SETTINGS);

    expect(readFirebaseOptions()).toEqual({ apiKey: 'key', projectId: 'project', appId: 'app' });
  });

  it('names a missing setting', () => {
    setSettings({ ...SETTINGS, FIREBASE_PROJECT_ID: '' });

    expect(readFirebaseOptions).toThrow('FIREBASE_PROJECT_ID is not set');
  });
});
