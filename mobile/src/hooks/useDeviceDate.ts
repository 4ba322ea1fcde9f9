import { convertToWallClock, type LocalDate } from '@daybyday/core';
import { usePlatform } from '../platform/PlatformContext';
import { useNow } from './useNow';

/** Returns today's date on the phone's clock. */
export function useDeviceDate(): LocalDate {
  const { timezone } = usePlatform().device.getRegionalSettings();
  return convertToWallClock(useNow(), timezone).date;
}
