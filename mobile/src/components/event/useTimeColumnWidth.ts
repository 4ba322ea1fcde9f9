import { useWindowDimensions } from 'react-native';
import { useFormatters } from '../../format';

/** The advance width of the `mono` text variant in points, rounded up. */
const MONO_CHARACTER_WIDTH = 8;
/** The screen's margins, the card's padding, the icon tile and the gaps of an `EventRow`. */
const RESERVED_WIDTH = 128;
const MIN_TITLE_WIDTH = 145;

/**
 * Returns the width of an `EventRow`'s time column, or null if a narrow window or large text leaves
 * no room for one. The time then goes above the title.
 */
export function useTimeColumnWidth(): number | null {
  const { width, fontScale } = useWindowDimensions();
  const timeWidth = useFormatters().formatTime('22:00').length * MONO_CHARACTER_WIDTH * fontScale;
  return width - RESERVED_WIDTH - timeWidth >= MIN_TITLE_WIDTH * fontScale ? timeWidth : null;
}
