import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { OutlineMapView } from '@/components/map/OutlineMapView';
import { createPhoneServices } from '@/platform';
import { readFirebaseOptions, readRequiredSetting } from '@/platform/configuration';
import { createFirebaseHandles } from '@/platform/firebase';
import { createPushService, createReminderScheduler } from '@/platform/notifications';
import { Root } from '@/Root';
import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/types';

// Settings and the legal texts show these, so a build without one fails at launch instead.
readRequiredSetting('SUPPORT_URL');
readRequiredSetting('OPERATOR_NAME');
readRequiredSetting('OPERATOR_ADDRESS');
readRequiredSetting('OPERATOR_REPRESENTATIVE');

const services: Services = {
  firebase: createFirebaseHandles(readFirebaseOptions()),
  ...createDeviceServices(),
  ...createPhoneServices(OutlineMapView),
  push: createPushService(),
  reminders: createReminderScheduler(),
  allowedMediaOrigins: [],
};

// Evaluates `Root` now, so that it holds the splash screen before the first render.
const app = createElement(Root, { services });

registerRootComponent(() => app);
