import type { BookingWarning } from '@daybyday/core';
import { listDistinct } from './list-distinct.ts';

export function mergeWarnings(
  first: readonly BookingWarning[],
  second: readonly BookingWarning[],
): BookingWarning[] {
  return listDistinct([...first, ...second]);
}
