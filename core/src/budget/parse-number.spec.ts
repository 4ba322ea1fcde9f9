import { describe, expect, it } from 'vitest';
import {
  parseAmount,
  parseExactShare,
  parseSignedAmount,
  parseExchangeRate,
} from './parse-number.ts';

describe.each(['.', ','])(
  'parseAmount on a device whose decimal separator is "%s"',
  (separator) => {
    it.each([
      ['39,99', 'EUR', 3999],
      ['39.99', 'EUR', 3999],
      [' 39.99 ', 'EUR', 3999],
      ['1.234,56', 'EUR', 123456],
      ['1,234.56', 'EUR', 123456],
      ['1 234,56', 'EUR', 123456],
      ['1\u202f234,56\u00a0€', 'EUR', 123456],
      ["1'234.50", 'CHF', 123450],
      ['1,23,456.5', 'INR', 12345650],
      ['1,000', 'EUR', 100000],
      ['.5', 'EUR', 50],
      ['12.', 'EUR', 1200],
      ['€ 1.200,-', 'EUR', 120000],
      ['100.–', 'CHF', 10000],
      ['eur 12', 'EUR', 1200],
      ['$45', 'CAD', 4500],
      ['1,500', 'JPY', 1500],
      ['1500.00', 'JPY', 1500],
      ['１，５００', 'JPY', 1500],
      ['١٢٫٥', 'AED', 1250],
      ['0.125', 'KWD', 125],
    ])('reads %j in %s as %i minor units', (text, currency, value) => {
      expect(parseAmount(text, currency, separator)).toEqual({ status: 'ok', value });
    });

    it.each([
      ['', 'EUR', 'unreadable_amount'],
      ['ten', 'EUR', 'unreadable_amount'],
      ['-5', 'EUR', 'number_not_positive'],
      ['-€5', 'EUR', 'number_not_positive'],
      ['1e3', 'EUR', 'unreadable_amount'],
      ['1.2.3', 'EUR', 'unreadable_amount'],
      ['$45', 'EUR', 'unreadable_amount'],
      ['0', 'EUR', 'number_not_positive'],
      ['12.3456', 'EUR', 'too_many_decimals'],
      ['15.5', 'JPY', 'too_many_decimals'],
      ['99999999999999', 'EUR', 'amount_too_large'],
    ])('refuses %j in %s', (text, currency, expectedCode) => {
      expect(parseAmount(text, currency, separator).error.code).toBe(expectedCode);
    });
  },
);

describe('parseExchangeRate', () => {
  it.each([
    ['150', '.', 150],
    ['1.085', '.', 1.085],
    ['1,085', ',', 1.085],
    ['0,006', '.', 0.006],
    ['1,2', '.', 1.2],
  ])('reads %j where the separator is "%s"', (text, separator, value) => {
    expect(parseExchangeRate(text, separator)).toEqual({ status: 'ok', value });
  });

  it('names both readings of an ambiguous rate', () => {
    expect(parseExchangeRate('1,085', '.').error).toEqual({
      code: 'ambiguous_number',
      integerText: '1085',
      fractionText: '1.085',
    });
  });

  it('refuses zero', () => {
    expect(parseExchangeRate('0', '.').status).toBe('invalid');
  });
});

describe('parseSignedAmount', () => {
  it.each(['-90', '−90,00', '– 90', '-€90', '€-90', '-90 EUR'])('reads %j as a refund', (text) => {
    expect(parseSignedAmount(text, 'EUR', '.')).toEqual({ status: 'ok', value: -9000 });
  });

  it.each(['-', '--90', '9-0', '-0'])('refuses %j', (text) => {
    expect(parseSignedAmount(text, 'EUR', '.').status).toBe('invalid');
  });
});

describe('parseExactShare', () => {
  const expense = { amountMinor: 9000, currency: 'EUR' };

  it.each(['', ' ', '0', '€0,00'])('reads %j as no share', (text) => {
    expect(parseExactShare(text, expense, '.')).toEqual({ status: 'ok', value: 0 });
  });

  it('refuses a negative part of an expense', () => {
    expect(parseExactShare('-50', expense, '.').status).toBe('invalid');
  });

  it.each(['50', '-50'])('reads %j as 50.00 of a refund', (text) => {
    expect(parseExactShare(text, { ...expense, amountMinor: -9000 }, '.').value).toBe(5000);
  });
});
