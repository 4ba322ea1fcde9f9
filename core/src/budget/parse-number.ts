import { MAX_AMOUNT_MINOR } from '../limits.ts';
import { expenseFieldsSchema, type InputError, type InvalidInput } from '../schemas/index.ts';
import { convertToMinorUnits, convertToMajorUnits, getCurrencyExponent } from './currencies.ts';
import type { Money } from './expense-amounts.ts';

export type ParsedNumber = { status: 'ok'; value: number } | InvalidInput;

export type DecimalSeparator = '.' | ',';

/** Per decimal separator: the integer part, grouped by thousands or lakhs, and the fraction. */
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?$/,
};

interface Reading {
  decimalSeparator: DecimalSeparator;
  value: number;
  decimalCount: number;
}

/** Converts full-width, Arabic-Indic and Persian digits, and non-breaking spaces, to ASCII. */
function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('٫', '.')
    .trim();
}

/** Reads `text` with each decimal separator, and returns the readings that are well formed. */
function listReadings(text: string): Reading[] {
  return (['.', ','] as const).flatMap((decimalSeparator) => {
    const [, integerPart = '', fraction = ''] = NUMBER_PATTERNS[decimalSeparator].exec(text) ?? [];
    const value = Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
    return Number.isNaN(value) ? [] : [{ decimalSeparator, value, decimalCount: fraction.length }];
  });
}

function createInvalidResult(error: InputError): ParsedNumber {
  return { status: 'invalid', error };
}

/** "1,500" has two readings. It is a fraction if it uses the device's separator, else ambiguous. */
function chooseReading(readings: Reading[], deviceSeparator: DecimalSeparator): ParsedNumber {
  const [smallest, largest = smallest] = readings.sort(
    (first, second) => first.value - second.value,
  );
  if (smallest.value !== largest.value && smallest.decimalSeparator !== deviceSeparator) {
    const fractionText = String(smallest.value).replace('.', deviceSeparator);
    return createInvalidResult({
      code: 'ambiguous_number',
      integerText: String(largest.value),
      fractionText,
    });
  }
  return smallest.value > 0
    ? { status: 'ok', value: smallest.value }
    : createInvalidResult({ code: 'number_not_positive' });
}

/** Removes the code or the symbol of `currency`. Another currency's symbol stays, and is refused. */
function removeCurrencyAffix(text: string, currency: string): string {
  const formattedZero = new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(0);
  return text
    .replace(/^[^\d\s.,-]+|[^\d\s.,-]+$/g, (affix) =>
      affix.toUpperCase() === currency || formattedZero.includes(`${affix}0`) ? '' : affix,
    )
    .trim();
}

/** A dash for no cents, as in `100,-` or `100.–`. */
const ZERO_FRACTION = /[.,][-–]+$/;

/** Parses a typed amount into minor units of `currency`. */
export function parseAmount(
  text: string,
  currency: string,
  deviceSeparator: DecimalSeparator,
): ParsedNumber {
  const numberText = removeCurrencyAffix(normalizeDigits(text), currency).replace(
    ZERO_FRACTION,
    '',
  );
  if (/^[-−]/.test(numberText)) {
    return createInvalidResult({ code: 'number_not_positive' });
  }
  const readings = listReadings(numberText);
  if (readings.length === 0) {
    return createInvalidResult({ code: 'unreadable_amount', currency });
  }
  const exponent = getCurrencyExponent(currency);
  const possibleReadings = readings.filter(
    ({ value, decimalCount }) =>
      decimalCount <= exponent || (readings.length === 1 && Number.isInteger(value)),
  );
  if (possibleReadings.length === 0) {
    return createInvalidResult({ code: 'too_many_decimals', currency, maxDecimalCount: exponent });
  }
  const result = chooseReading(possibleReadings, deviceSeparator);
  if (result.status === 'invalid') {
    return result;
  }
  const value = convertToMinorUnits(result.value, currency);
  return value <= MAX_AMOUNT_MINOR
    ? { status: 'ok', value }
    : createInvalidResult({ code: 'amount_too_large' });
}

/** A minus sign before the digits, as in `-€90` or `€-90`. */
const MINUS_SIGN = /^(\D*?)[-−–－]\s*/;

export function hasMinusSign(text: string): boolean {
  return MINUS_SIGN.test(normalizeDigits(text));
}

export function removeMinusSign(text: string): string {
  return hasMinusSign(text) ? text.replace(MINUS_SIGN, '$1') : text;
}

/** Like `parseAmount`, but a minus sign negates the amount. */
export function parseSignedAmount(
  text: string,
  currency: string,
  deviceSeparator: DecimalSeparator,
): ParsedNumber {
  const result = parseAmount(removeMinusSign(text), currency, deviceSeparator);
  return result.status === 'ok' && hasMinusSign(text)
    ? { status: 'ok', value: -result.value }
    : result;
}

/**
 * Parses one person's part of `total` into its magnitude. Empty text is zero, and only a part of a
 * refund may have a minus sign.
 */
export function parseExactShare(
  text: string,
  total: Money,
  deviceSeparator: DecimalSeparator,
): ParsedNumber {
  const result = parseSignedAmount(text.trim() || '0', total.currency, deviceSeparator);
  if (result.status === 'invalid') {
    return result.error.code === 'number_not_positive' ? { status: 'ok', value: 0 } : result;
  }
  return result.value < 0 && total.amountMinor >= 0
    ? createInvalidResult({ code: 'number_not_positive' })
    : { status: 'ok', value: Math.abs(result.value) };
}

export function parseExchangeRate(text: string, deviceSeparator: DecimalSeparator): ParsedNumber {
  const readings = listReadings(normalizeDigits(text)).filter(
    ({ value }) => expenseFieldsSchema.shape.exchangeRate.safeParse(value).success,
  );
  return readings.length > 0
    ? chooseReading(readings, deviceSeparator)
    : createInvalidResult({ code: 'unreadable_rate' });
}

/** Returns an amount as the user would type it: no symbol, no grouping, and no decimals if whole. */
export function formatAmountInput(
  amountMinor: number,
  currency: string,
  separator: DecimalSeparator,
): string {
  const amount = convertToMajorUnits(amountMinor, currency);
  const decimalCount = Number.isInteger(amount) ? 0 : getCurrencyExponent(currency);
  return amount.toFixed(decimalCount).replace('.', separator);
}
