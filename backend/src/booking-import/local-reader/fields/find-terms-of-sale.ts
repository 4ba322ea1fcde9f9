import { addDaysToDate } from '@daybyday/core';
import type { ExtractedBooking } from '../../booking-reader.ts';
import { completeDate } from '../../proposals/resolve-dates.ts';
import { findTokens, type BookingDocument } from '../document/document.ts';
import { includesConcept, listLabelTerms, slicePhrase } from '../document/labels.ts';

/** A dollar sign does not say which dollar. */
const CURRENCY_BY_SYMBOL: Record<string, string> = {
  '€': 'EUR',
  '£': 'GBP',
  US$: 'USD',
  R$: 'BRL',
};
const CURRENCY = String.raw`[€£]|US\$|R\$|${Intl.supportedValuesOf('currency').join('|')}`;
const AMOUNT = String.raw`(?<![\d.,])(?:\d{1,3}(?:[.,' ]\d{3})+|\d{1,7})(?:[.,]\d\d)?(?![.,]?\d)`;
const PRICE = new RegExp(`(?:${CURRENCY}) ?${AMOUNT}|${AMOUNT} ?(?:${CURRENCY})`, 'g');
const END_OF_DAY = '23:59';

/** Finds the total. Of several amounts with such a label, it is the largest. */
export function findPrice({
  lines,
}: BookingDocument): Pick<ExtractedBooking, 'price' | 'currency'> {
  const prices = lines
    .flatMap((line) => findTokens(line, PRICE))
    .filter((token) => {
      const terms = listLabelTerms(lines, token);
      const isPerUnit = /^ ?(?:\/|p(?:er|ro|ar|or) )/.test(
        lines[token.lineIndex].text.slice(token.endIndex),
      );
      return (
        includesConcept(terms, 'total') &&
        !includesConcept(terms, 'cancellation', 'carHint') &&
        !isPerUnit
      );
    })
    .map(({ value }) => {
      const symbol = value.replace(/[\d.,' ]/g, '');
      const amount = value.replace(symbol, '').trim();
      const price = amount.replace(/[.,' ](?=\d{3})/g, '').replace(',', '.');
      return { price, currency: CURRENCY_BY_SYMBOL[symbol] ?? symbol };
    });
  return prices.sort((first, second) => Number(second.price) - Number(first.price)).at(0) ?? {};
}

/** Finds the last whole day on which cancelling is free. */
export function findFreeCancellationDate({ lines, trip }: BookingDocument): string | undefined {
  for (const line of lines) {
    const [first, second] = line.values;
    const [dateValue, timeValue] = first?.kind === 'time' ? [second, first] : [first, second];
    const { terms } = slicePhrase(line, 0, first?.index);
    const isDeadline =
      dateValue?.kind === 'date' &&
      !dateValue.isOrderAmbiguous &&
      dateValue.label === 'cancellation' &&
      includesConcept(terms, 'free');
    const date = isDeadline && completeDate(dateValue.value, trip);
    if (date) {
      const isWholeDay =
        timeValue?.kind === 'time'
          ? timeValue.value === END_OF_DAY
          : !includesConcept(terms, 'relativeTo');
      return isWholeDay ? date : addDaysToDate(date, -1);
    }
  }
  return undefined;
}
