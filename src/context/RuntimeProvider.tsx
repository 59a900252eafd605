import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';

import { createRuntime, type Runtime } from '@/services/runtime';
import type { Services } from '@/services/types';
import { FONT_ASSETS } from '@/theme/fonts';

const RuntimeContext = createContext<Runtime | null>(null);

/**
 * Renders `children` once the stored state and the bundled fonts have loaded, side by side, or have
 * failed to. The network starts only after that first render.
 */
export function RuntimeProvider({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}) {
  const [runtime] = useState(() => createRuntime(services));
  const [isRestored, setIsRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void runtime.restore().then(() => setIsRestored(true));
  }, [runtime]);

  useEffect(() => (isReady ? runtime.start() : undefined), [runtime, isReady]);

  if (!isReady) return null;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeProvider');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}
