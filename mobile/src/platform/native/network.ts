import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from '../device-services';

export function createNetworkService(): NetworkService {
  // By default iOS polls a Google server. Sync requests already show whether ours is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the status is unknown, which must not block requests.
    subscribeToStatus: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
