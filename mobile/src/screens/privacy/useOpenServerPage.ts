import { useRunAction } from '../../components';
import { usePlatform } from '../../platform/PlatformContext';

/** Returns a function that opens one of the server's public pages in the browser. */
export function useOpenServerPage(): (path: '/privacy' | '/contact') => void {
  const { config, device } = usePlatform();
  const runAction = useRunAction();
  return (path) => runAction(() => device.openUrl(config.apiUrl + path));
}
