import { useMemo } from 'react';
import { usePlatform } from '../platform/PlatformContext';
import { createMoneyFormatter, type MoneyFormatter } from './money-formatter';

export function useMoneyFormatter(): MoneyFormatter {
  const { device } = usePlatform();
  return useMemo(() => createMoneyFormatter(device.getRegionalSettings().locale), [device]);
}
