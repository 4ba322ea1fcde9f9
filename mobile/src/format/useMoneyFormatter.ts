import { useMemo } from 'react';
import { usePlatform } from '../context/PlatformContext';
import { createMoneyFormatter, type MoneyFormatter } from './money-formatter';

export function useMoneyFormatter(): MoneyFormatter {
  const { device } = usePlatform();
  return useMemo(() => createMoneyFormatter(device.getRegionalSettings().locale), [device]);
}
