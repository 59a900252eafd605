import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createPhoneServices } from '@/platform';
import { readFirebaseOptions } from '@/platform/configuration';
import { createFirebaseHandles } from '@/platform/firebase';
import { Root } from '@/Root';
import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/types';

const services: Services = {
  firebase: createFirebaseHandles(readFirebaseOptions()),
  ...createDeviceServices(),
  ...createPhoneServices(),
};

registerRootComponent(() => createElement(Root, { services }));
