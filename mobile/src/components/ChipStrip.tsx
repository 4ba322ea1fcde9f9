import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { SPACING } from '../theme';

export interface ChipStripProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** One line of radio chips that scrolls from edge to edge, for the end of a `Screen`'s toolbar. */
export function ChipStrip(props: ChipStripProps): ReactElement {
  return (
    <ScrollView
      role="radiogroup"
      horizontal
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.lg, marginBottom: -SPACING.xs },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
