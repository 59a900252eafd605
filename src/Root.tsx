import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProviders } from '@/AppProviders';
import type { Services } from '@/services/types';

// The root layout hides the splash screen, once fonts and stored state are loaded.
void preventAutoHideAsync();

const routeContext = require.context('../app');

export function Root({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
