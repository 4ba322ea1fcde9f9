import { parseAmount } from '../budget/index.ts';
import { getTripPlan } from '../plan/index.ts';
import type { Booking, InvalidInput } from '../schemas/index.ts';
import type { EventFormContext, EventFormValues } from './form-values.ts';

type PriceResult =
  { status: 'ok'; price: Pick<Booking, 'priceMinor' | 'priceCurrency'> } | InvalidInput;

export function parsePrice(context: EventFormContext, values: EventFormValues): PriceResult {
  if (values.priceText.trim() === '') {
    return { status: 'ok', price: { priceMinor: null, priceCurrency: null } };
  }
  const priceCurrency = values.priceCurrency ?? getTripPlan(context.state).currency;
  const result = parseAmount(values.priceText, priceCurrency, context.decimalSeparator);
  return result.status === 'ok'
    ? { status: 'ok', price: { priceMinor: result.value, priceCurrency } }
    : result;
}
