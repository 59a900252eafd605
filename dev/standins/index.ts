import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { OutlineMapView } from '@/components/map/OutlineMapView';
import { FUNCTIONS_REGION } from '@/domain/region';
import { createDeviceServices } from '@/services/deviceServices';
import type { Connectivity, FirebaseHandles, Services } from '@/services/types';

import { createVideoServices } from '../createVideoServices';
import { FIREBASE_OPTIONS } from '../emulatorConfig';
import { createFakePushService, createFakeReminderScheduler } from '../fakes';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserVideoView } from './BrowserVideoView';
import { camera, textRecognizer } from './camera';
import { location } from './location';
import { applyPhoneLayout } from './phoneLayout';
import { readSettings, writeSetting } from './settings';
import { clipboard, printHtml, shareText } from './sharing';

const connectivity: Connectivity = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

function createBrowserFirebaseHandles(): FirebaseHandles {
  const app = initializeApp(FIREBASE_OPTIONS);
  return {
    // getAuth() would add the popup and redirect resolver, which loads a script from Google.
    auth: initializeAuth(app, { persistence: browserLocalPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

export function createBrowserServices(): Services {
  applyPhoneLayout();
  const deviceServices = createDeviceServices();
  const { clockOffsetMs } = readSettings();
  return {
    ...deviceServices,
    clock: { ...deviceServices.clock, getNow: () => deviceServices.clock.getNow() + clockOffsetMs },
    firebase: createBrowserFirebaseHandles(),
    connectivity,
    camera,
    textRecognizer,
    location,
    MapView: OutlineMapView,
    DatePicker: BrowserDatePicker,
    ...createVideoServices(BrowserVideoView, window.location.origin),
    shareText,
    printHtml,
    clipboard,
    push: createFakePushService(),
    reminders: createFakeReminderScheduler(),
    // A browser follows the system's time zone without a reload.
    reloadIfTimeZoneChanged() {},
    // A browser has no settings app, so this has the effect of granting the permissions there.
    async openSystemSettings() {
      writeSetting('cameraPermission', 'granted');
      writeSetting('locationPermission', 'granted');
    },
  };
}
