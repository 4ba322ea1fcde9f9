import { AxiosError, isAxiosError, type AxiosInstance } from 'axios';
import type { NetworkService } from '../platform/device-services';

/**
 * Corrects the status of `systemNetwork`, which can stay offline after airplane mode ends in the
 * background. Any response to `apiClient` means online, until a request gets none or the system
 * reports a status again.
 */
export function createConnectionMonitor(
  systemNetwork: NetworkService,
  apiClient: AxiosInstance,
): NetworkService {
  const outcomeListeners = new Set<(hasResponse: boolean) => void>();

  function publishOutcome(hasResponse: boolean): void {
    outcomeListeners.forEach((listener) => listener(hasResponse));
  }

  apiClient.interceptors.response.use(
    (response) => {
      publishOutcome(true);
      return response;
    },
    (error: unknown) => {
      if (isAxiosError(error) && error.code !== AxiosError.ERR_CANCELED) {
        publishOutcome(error.response !== undefined);
      }
      throw error;
    },
  );

  return {
    subscribeToStatus(listener) {
      let isSystemOnline = true;
      const handleOutcome = (hasResponse: boolean): void => listener(hasResponse || isSystemOnline);
      outcomeListeners.add(handleOutcome);
      const unsubscribeFromSystem = systemNetwork.subscribeToStatus((isOnline) => {
        isSystemOnline = isOnline;
        listener(isOnline);
      });
      return () => {
        outcomeListeners.delete(handleOutcome);
        unsubscribeFromSystem();
      };
    },
  };
}
