import { formatCount, joinDetails } from '../../../format';
import type { DraftDayCards } from '../../../guide/drafts';

/** Returns "13 days · 71 suggestions". */
export function describeDraftSize(days: readonly DraftDayCards[]): string {
  return joinDetails(
    formatCount(days.length, 'day'),
    formatCount(days.flatMap(({ cards }) => cards).length, 'suggestion'),
  );
}
