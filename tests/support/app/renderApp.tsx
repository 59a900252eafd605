import { cleanupAsync, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { signInWithEmailAndPassword } from 'firebase/auth';

import { AppProviders } from '@/AppProviders';
import { createSession } from '@/services/session';
import type { Services } from '@/services/types';

import { createDevice, type Device } from './device';
import { connectFirebase, disconnectFirebase } from './firebase';
import { realFetch } from './network';

export interface Login {
  email: string;
  password: string;
}

interface AppOptions {
  /** Signed in during an earlier run of the app. The default is a guest. */
  member?: Login;
  /** The deep link that opens the app. */
  path?: string;
  device?: Device;
  /** Runs after the member's sign-in. */
  beforeLaunch?(device: Device): Promise<unknown>;
}

let runningApp: { device: Device; services: Services } | null = null;

/** Leaves in storage what a sign-in leaves there: the Auth user and the session with its profile. */
async function storeSignIn(services: Services, { email, password }: Login): Promise<void> {
  await signInWithEmailAndPassword(services.firebase.auth, email, password);
  const session = createSession(services);
  const stopSession = session.start();
  await new Promise<void>((resolve) =>
    session.store.subscribe(({ profile, isProfileMissing }) => {
      if (profile || isProfileMissing) resolve();
    }),
  );
  stopSession();
}

async function stopApp(): Promise<void> {
  await cleanupAsync();
  if (runningApp) await disconnectFirebase(runningApp.services.firebase);
  runningApp = null;
  globalThis.fetch = realFetch;
}

/** Starts the real routes against the emulators, and resolves once the first screen is shown. */
export async function renderApp({
  member,
  path = '/',
  device = createDevice(),
  beforeLaunch,
}: AppOptions = {}) {
  globalThis.fetch = device.connectivity.fetch;
  const services: Services = { ...device, firebase: connectFirebase(device) };
  runningApp = { device, services };
  if (member) await storeSignIn(services, member);
  await beforeLaunch?.(device);

  renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  // renderRouter installs fake timers, which would stall the Firebase SDK.
  jest.useRealTimers();
  await waitFor(() => screen.getAllByText(/./));
  return device;
}

/** Kills the app and starts it again on the same device. Only what is in storage survives. */
export async function restartApp({ path }: Pick<AppOptions, 'path'> = {}): Promise<void> {
  if (!runningApp) throw new Error('restartApp was called before renderApp');
  const { device } = runningApp;
  await stopApp();
  await renderApp({ device, path });
}

afterEach(stopApp);
