import { data as iso4217Currencies } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  countryNames: string[];
}

/** Funds, metals and test codes, which nobody pays with. */
const NON_CIRCULATING_CODE = /^(X(?!AF|CD|CG|OF|PF)..|BOV|CH[EW]|CLF|COU|MXV|USN|UY[IW])$/;
const DEFAULT_EXPONENT = 2;
const exponentByCode = new Map(iso4217Currencies.map(({ code, digits }) => [code, digits]));

export function listCurrencies(): Currency[] {
  return iso4217Currencies
    .filter(({ code }) => !NON_CIRCULATING_CODE.test(code))
    .map(({ code, currency, countries }) => ({ code, name: currency, countryNames: countries }));
}

/** Returns the ISO 4217 number of decimals: 2 for EUR, 0 for JPY. */
export function getCurrencyExponent(currency: string): number {
  return exponentByCode.get(currency) ?? DEFAULT_EXPONENT;
}

export function convertToMajorUnits(amountMinor: number, currency: string): number {
  return amountMinor / 10 ** getCurrencyExponent(currency);
}

/**
 * Rounds half away from zero, so that a refund cancels its expense. `toPrecision` removes the binary
 * error that would round 1.005 down.
 */
export function convertToMinorUnits(amountMajor: number, currency: string): number {
  const amountMinor = Number((amountMajor * 10 ** getCurrencyExponent(currency)).toPrecision(15));
  const magnitude = Math.round(Math.abs(amountMinor));
  return amountMinor < 0 && magnitude > 0 ? -magnitude : magnitude;
}
