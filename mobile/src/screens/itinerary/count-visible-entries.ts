import type { TimelineEntry } from '@daybyday/core';

/** The least heights of a row and of its optional parts, in points. */
const ROW_HEIGHT = 52;
const NOTE_HEIGHT = 18;
const TRAVEL_LINE_HEIGHT = 28;

function getMinHeight({ kind, event, travel }: TimelineEntry): number {
  const hasThirdLine = kind === 'event' && event.note !== '' && Boolean(event.place?.address);
  return ROW_HEIGHT + (hasThirdLine ? NOTE_HEIGHT : 0) + (travel ? TRAVEL_LINE_HEIGHT : 0);
}

/** Returns how many of `entries` are sure to fill `height` points. */
export function countVisibleEntries(entries: readonly TimelineEntry[], height: number): number {
  let count = 0;
  for (let top = 0; top < height && count < entries.length; count++) {
    top += getMinHeight(entries[count]);
  }
  return count;
}
