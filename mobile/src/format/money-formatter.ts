import {
  convertToMajorUnits,
  formatAmountInput,
  getCurrencyExponent,
  type DecimalSeparator,
} from '@daybyday/core';

export interface MoneyFormatter {
  decimalSeparator: DecimalSeparator;
  /** "€550" or "€39.99": a whole amount has no decimals. */
  formatMoney(amountMinor: number, currency: string): string;
  /** An amount as the user would type it: no symbol and no grouping. */
  formatAmountInput(amountMinor: number, currency: string): string;
  formatRate(exchangeRate: number): string;
}

const MAX_RATE_DECIMALS = 12;

export function createMoneyFormatter(locale: string): MoneyFormatter {
  const decimalSeparator = new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';
  const numberFormatByKey = new Map<string, Intl.NumberFormat>();

  function countDecimals(amountMinor: number, currency: string): number {
    return Number.isInteger(convertToMajorUnits(amountMinor, currency))
      ? 0
      : getCurrencyExponent(currency);
  }

  return {
    decimalSeparator,
    formatMoney: (amountMinor, currency) => {
      const decimalCount = countDecimals(amountMinor, currency);
      const key = `${currency}/${decimalCount}`;
      const numberFormat =
        numberFormatByKey.get(key) ??
        new Intl.NumberFormat(locale, {
          style: 'currency',
          currency,
          minimumFractionDigits: decimalCount,
          maximumFractionDigits: decimalCount,
        });
      numberFormatByKey.set(key, numberFormat);
      return numberFormat.format(convertToMajorUnits(amountMinor, currency));
    },
    formatAmountInput: (amountMinor, currency) =>
      formatAmountInput(amountMinor, currency, decimalSeparator),
    formatRate: (exchangeRate) =>
      exchangeRate
        .toLocaleString('en-US', { useGrouping: false, maximumFractionDigits: MAX_RATE_DECIMALS })
        .replace('.', decimalSeparator),
  };
}
