import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';

import { createRuntime, type Runtime } from '@/services/runtime';
import type { Services } from '@/services/types';

const RuntimeContext = createContext<Runtime | null>(null);

/** Renders `children` once stored state is restored. It never waits for the network. */
export function RuntimeProvider({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}) {
  const [runtime] = useState(() => createRuntime(services));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void runtime.restore().then(() => setIsRestored(true));
  }, [runtime]);

  useEffect(() => (isRestored ? runtime.start() : undefined), [runtime, isRestored]);

  if (!isRestored) return null;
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
