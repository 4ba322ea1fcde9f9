import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button, type ButtonProps } from '../Button';
import { MAX_TEXT_SCALE } from '../Text';

/** Fits an icon and one word at the default text size. */
const MIN_WIDTH = 108;

/** Shares a wrapping `Row` equally, or takes a whole line when the text is too large for that. */
export function CardButton(props: Omit<ButtonProps, 'style'>): ReactElement {
  const textScale = Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
  return <Button isFlexible style={{ minWidth: MIN_WIDTH * textScale }} {...props} />;
}
