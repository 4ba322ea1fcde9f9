import { useMemo } from 'react';
import { usePlatform } from '../platform/PlatformContext';
import { createMoneyFormatter, type MoneyFormatter } from './money-formatter';

/** Shared by all components, because an `Intl.NumberFormat` is slow to create. */
const formatterByLocale = new Map<string, MoneyFormatter>();

function getMoneyFormatter(locale: string): MoneyFormatter {
  const formatter = formatterByLocale.get(locale) ?? createMoneyFormatter(locale);
  formatterByLocale.set(locale, formatter);
  return formatter;
}

export function useMoneyFormatter(): MoneyFormatter {
  const { device } = usePlatform();
  return useMemo(() => getMoneyFormatter(device.getRegionalSettings().locale), [device]);
}
