import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { OutlineMapView } from '@/components/map/OutlineMapView';
import { Root } from '@/Root';
import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/types';

import { connectEmulators } from './connectEmulators';
import { createVideoServices } from './createVideoServices';
import { DEV_PORTS, FIREBASE_OPTIONS, TEST_PORTS } from './emulatorConfig';
import { createFakePushService, createFakeReminderScheduler } from './fakes';

const ports = process.env.EXPO_PUBLIC_EMULATOR_SET === 'test' ? TEST_PORTS : DEV_PORTS;

/* eslint-disable @typescript-eslint/no-require-imports --
   Native modules throw on import in a browser, so each platform evaluates only its own. */
function createServices(): Services {
  if (process.env.EXPO_OS === 'web') {
    const standIns: typeof import('./standins') = require('./standins');
    const services = standIns.createBrowserServices();
    connectEmulators(services.firebase, window.location.hostname, ports);
    return services;
  }

  const platform: typeof import('@/platform') = require('@/platform');
  const platformFirebase: typeof import('@/platform/firebase') = require('@/platform/firebase');
  const firebase = platformFirebase.createFirebaseHandles(FIREBASE_OPTIONS);
  // The emulators run on the computer that serves the bundle.
  const serverUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? '127.0.0.1:8081'}`);
  connectEmulators(firebase, serverUrl.hostname, ports);
  const phoneServices = platform.createPhoneServices(OutlineMapView);
  return {
    ...createDeviceServices(),
    ...phoneServices,
    ...createVideoServices(phoneServices.VideoView, serverUrl.origin),
    firebase,
    push: createFakePushService(),
    reminders: createFakeReminderScheduler(),
  };
}
/* eslint-enable @typescript-eslint/no-require-imports */

// As in the production entry, `Root` is evaluated before the first render.
const app = <Root services={createServices()} />;

registerRootComponent(() => app);
