import type { NetworkService } from '../../../mobile/src/platform/device-services';

export const network: NetworkService = {
  subscribeToStatus(listener) {
    const reportStatus = (): void => listener(navigator.onLine);
    const subscription = new AbortController();
    window.addEventListener('online', reportStatus, { signal: subscription.signal });
    window.addEventListener('offline', reportStatus, { signal: subscription.signal });
    reportStatus();
    return () => subscription.abort();
  },
};
