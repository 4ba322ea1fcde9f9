import { listMissingItems } from '@daybyday/core';
import { useNavigation } from '@react-navigation/native';
import Backpack from 'lucide-react-native/icons/backpack';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Badge,
  Button,
  Card,
  Checkbox,
  EmptyState,
  Row,
  Screen,
  ScreenList,
  SectionHeader,
  Stack,
  Text,
  toggleItem,
  useBusyAction,
  type ScreenProps,
} from '../../components';
import { formatCount } from '../../format';
import { useHasCompanions, useTripState } from '../../hooks/open-trip-hooks';
import { SPACING } from '../../theme';
import type { ItemOption } from './suggested-items';
import { usePackingActions } from './usePackingActions';

export interface ItemPickerProps extends Pick<ScreenProps, 'title' | 'subtitle' | 'toolbar'> {
  tripId: string;
  options: readonly ItemOption[];
}

/** At the default text size. */
const MIN_HINT_WIDTH = 140;

/** A screen that adds the ticked `options` to the packing list. It omits those that the list has. */
export function ItemPicker({ tripId, options, ...screenProps }: ItemPickerProps): ReactElement {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const hasCompanions = useHasCompanions(tripId);
  const { addMissingItems } = usePackingActions(tripId);
  const { runAction, isBusy } = useBusyAction();
  // The rows stay in place during a sync, and while the screen closes.
  const [initialState] = useState(useTripState(tripId));
  const [excludedTexts, setExcludedTexts] = useState<string[]>([]);
  const items = listMissingItems(initialState, options);
  const selectedItems = items.filter(({ text }) => !excludedTexts.includes(text));
  const hasSelection = selectedItems.length > 0;

  async function addSelectedItems(): Promise<void> {
    await addMissingItems(selectedItems);
    navigation.goBack();
  }

  function renderOption({ text, isPersonal }: ItemOption): ReactElement {
    return (
      <Checkbox
        key={text}
        title={text}
        trailing={hasCompanions && !isPersonal && <Badge tone="neutral" label="Shared" />}
        value={!excludedTexts.includes(text)}
        onChange={() => setExcludedTexts((texts) => toggleItem(texts, text))}
      />
    );
  }

  if (items.length === 0) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon={Backpack}
          title="Nothing to add"
          message={
            options.length > 0
              ? 'Your list already has all of these.'
              : 'That trip has no packing list.'
          }
        >
          <Button label="Back to packing" variant="tonal" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      {...screenProps}
      body="fixed"
      footer={
        <Button
          label={
            hasSelection ? `Add ${formatCount(selectedItems.length, 'item')}` : 'Tick what to add'
          }
          size="large"
          isDisabled={!hasSelection}
          isBusy={isBusy}
          onPress={() => runAction(addSelectedItems)}
        />
      }
    >
      <ScreenList
        data={Array.from(new Set(items.map(({ section }) => section)))}
        keyExtractor={(title) => title}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Row shouldWrap justify="flex-end" style={styles.header}>
            {hasCompanions && (
              <Text
                variant="caption"
                style={[styles.hint, { flexBasis: MIN_HINT_WIDTH * fontScale }]}
              >
                Only you will see these, unless marked Shared.
              </Text>
            )}
            <Button
              label={hasSelection ? 'Select none' : 'Select all'}
              variant="surface"
              onPress={() => setExcludedTexts(hasSelection ? items.map(({ text }) => text) : [])}
            />
          </Row>
        }
        renderItem={({ item: title }) => (
          <Stack gap="sm">
            <SectionHeader title={title} />
            <Card padding="rows">
              {items.filter(({ section }) => section === title).map(renderOption)}
            </Card>
          </Stack>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.sm },
  hint: { flexGrow: 1, flexShrink: 1 },
});
