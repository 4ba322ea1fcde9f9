import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { BannerProps } from '../Banner';
import { useIsOnline } from '../../hooks/sync-hooks';
import { usePlatform } from '../../platform/PlatformContext';

/** Returns why the map cannot be shown, or null. Without an API key its native view would crash. */
export function useMapUnavailableNotice(): BannerProps | null {
  const { config } = usePlatform();
  const isOnline = useIsOnline();
  const message = 'Here are your places as a list.';
  if (!isOnline) {
    return { title: 'Map unavailable offline', message, icon: CloudOff };
  }
  return config.hasMapsKey ? null : { title: 'Map unavailable', message, tone: 'neutral' };
}
