import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row } from './Stack';

const MIN_COLUMN_WIDTH = 124;

/** Gives its children equal widths, or a line each when the text is too large for that. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH * fontScale };
  return (
    <Row shouldWrap align="flex-start">
      {Children.map(children, (child) => child && <View style={columnStyle}>{child}</View>)}
    </Row>
  );
}
