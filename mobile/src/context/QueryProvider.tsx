import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useAppServices } from './AppServicesContext';

const STALE_TIME_MS = 5 * 60_000;

/** Offline, a request fails at once instead of pausing, so that the screen can say why. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Caches data that only the server has, such as place searches. Trips are in the local store. */
export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const { network } = useAppServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () => network.subscribeToStatus((isOnline) => onlineManager.setOnline(isOnline)),
    [network],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
