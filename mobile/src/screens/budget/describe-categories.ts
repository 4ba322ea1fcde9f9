import type { CategoryTotal } from '@daybyday/core';
import { capitalizeText, joinDetails } from '../../format';

/** "Stay €300 · Food €90". A line never breaks between a category and its amount. */
export function describeCategoryTotals(
  totals: CategoryTotal[],
  formatAmount: (amountMinor: number) => string,
): string {
  return joinDetails(
    ...totals.map(
      ({ category, totalMinor }) => `${capitalizeText(category)}\u00a0${formatAmount(totalMinor)}`,
    ),
  );
}
