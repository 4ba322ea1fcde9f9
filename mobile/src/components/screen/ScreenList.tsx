import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { useScreenContentStyle } from './useScreenContentStyle';

export interface ScreenListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** `overrideProps` for short rows. By default, a list mounts two items per layout pass. */
export const SHORT_ROW_PROPS = { initialDrawBatchSize: 16 };

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A `FlashList` with a screen's margins, for a `Screen` whose `body` is `fixed`. */
export function ScreenList<Item>(props: ScreenListProps<Item>): ReactElement {
  return (
    <FlashList
      contentContainerStyle={useScreenContentStyle()}
      ItemSeparatorComponent={Separator}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: SPACING.md },
});
