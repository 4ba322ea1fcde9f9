import { useQuery } from '@tanstack/react-query';
import { useAppServices } from '../context/AppServicesContext';
import { useUser } from './session-hooks';

const UNCONFIRMED_POLL_INTERVAL_MS = 30_000;

/** Updates `useUser` from the server, and polls while the address's holder may still disown it. */
export function useUserRefresh(): void {
  const { session } = useAppServices();
  const { emailStatus } = useUser();
  useQuery({
    queryKey: ['user'],
    queryFn: () => session.refreshUser(),
    refetchInterval: emailStatus === 'unconfirmed' && UNCONFIRMED_POLL_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}
