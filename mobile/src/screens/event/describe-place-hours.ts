import { getWeekday, type LocalDate, type PlaceInput } from '@daybyday/core';
import { describeDayHours, type Formatters } from '../../format';

/** Returns undefined if the hours on `date` are unknown. */
export function describePlaceHours(
  place: PlaceInput,
  date: LocalDate,
  formatters: Formatters,
): string | undefined {
  const dayHours = place.openingHours?.[getWeekday(date)];
  return dayHours && describeDayHours(dayHours, formatters);
}
