import { randomUUID } from 'node:crypto';

import { OutlineMapView } from '@/components/map/OutlineMapView';
import type { Coordinates } from '@/domain/map/schemas';
import type { PermissionState, Services } from '@/services/types';

import { createTestCamera } from './camera';
import { createTestClipboard } from './clipboard';
import { createTestClock } from './clock';
import { TestDatePicker } from './datePicker';
import { createTestLocation } from './location';
import { createTestNetwork } from './network';
import { createTestPush, createTestReminders } from './notifications';
import { createTestStorage } from './storage';
import { TestVideoView } from './video';

interface DeviceOptions {
  cameraPermission?: PermissionState;
  locationPermission?: PermissionState;
  /** Defaults to Tokyo Station. */
  position?: Coordinates;
  pushPermission?: PermissionState;
  /** What the text recognizer reads in every picture. Without it, the device has no recognizer. */
  recognizedLines?: string[];
}

/** One phone: a controllable stand-in for each of `Services` but Firebase. It outlives a restart. */
export function createDevice({
  cameraPermission = 'granted',
  locationPermission = 'undetermined',
  position,
  pushPermission = 'undetermined',
  recognizedLines,
}: DeviceOptions = {}) {
  const DatePicker: Services['DatePicker'] = TestDatePicker;
  const allowedMediaOrigins: string[] = [];
  return {
    id: randomUUID(),
    storage: createTestStorage(),
    clock: createTestClock(),
    connectivity: createTestNetwork(),
    createId: () => randomUUID(),
    camera: createTestCamera(cameraPermission),
    textRecognizer: recognizedLines ? { recognizeLines: async () => recognizedLines } : null,
    DatePicker,
    location: createTestLocation(locationPermission, position),
    MapView: OutlineMapView,
    openSystemSettings: jest.fn(async () => {}),
    reloadIfTimeZoneChanged: jest.fn(),
    shareText: jest.fn(async (_content: { title: string; message: string }) => true),
    printHtml: jest.fn(async (_html: string) => {}),
    clipboard: createTestClipboard(),
    push: createTestPush(pushPermission),
    reminders: createTestReminders(),
    VideoView: TestVideoView,
    allowedMediaOrigins,
  };
}

export type Device = ReturnType<typeof createDevice>;
