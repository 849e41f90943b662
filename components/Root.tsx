import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { type ComponentProps, useEffect, useState } from 'react';

import { DeviceServicesContext } from '@/contexts/DeviceServicesContext';
import { queuedMutations } from '@/hooks/queuedMutations';
import { configureApiClient } from '@/lib/api/client';
import { monitorReachability } from '@/lib/api/reachability';
import { registerQueuedMutations } from '@/lib/mutationQueue';
import { createQueryClient, monitorAppFocus } from '@/lib/queryClient';
import type { DeviceServices } from '@/services/types';

interface RootProps {
  services: DeviceServices;
  apiUrl: string;
  /** `require.context` over `app/`. */
  routeContext: ComponentProps<typeof ExpoRoot>['context'];
  /** The initial route. Defaults to the URL that launched the app. */
  location?: string;
}

/** The component that every entry point renders. */
export function Root({ services, apiUrl, routeContext, location }: RootProps) {
  const [queryClient] = useState(() => {
    configureApiClient(apiUrl);
    const newClient = createQueryClient();
    registerQueuedMutations(newClient, queuedMutations);
    return newClient;
  });
  useEffect(() => monitorAppFocus(), []);
  useEffect(() => monitorReachability(services.network), [services]);

  return (
    <DeviceServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ExpoRoot context={routeContext} location={location} />
      </QueryClientProvider>
    </DeviceServicesContext>
  );
}
