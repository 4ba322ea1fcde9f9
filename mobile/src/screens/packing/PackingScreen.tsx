import {
  countPackedItems,
  groupPackingItems,
  type PackingGroup,
  type PackingItem,
} from '@daybyday/core';
import Backpack from 'lucide-react-native/icons/backpack';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  CardSegment,
  EmptyState,
  Screen,
  ScreenList,
  SectionHeader,
  SHORT_ROW_PROPS,
} from '../../components';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useTripPlan } from '../../hooks/open-trip-hooks';
import type { RouteProps } from '../../routes/routes';
import { SPACING } from '../../theme';
import { ItemSourceButtons } from './ItemSourceButtons';
import { PackingEntry } from './PackingEntry';
import { PackingProgress } from './PackingProgress';
import { PackingRow } from './PackingRow';
import { SharingSheet } from './SharingSheet';
import { usePackingItems } from './usePackingItems';

/** A category's heading, or one of its rows. */
interface ListItem {
  group: PackingGroup;
  item?: PackingItem;
}

/** Each row is a list item of its own, because one category can hold the whole list. */
function buildListItems(items: readonly PackingItem[]): ListItem[] {
  return groupPackingItems(items).flatMap((group) => [
    { group },
    ...group.items.map((item) => ({ group, item })),
  ]);
}

export function PackingScreen({ route }: RouteProps<'Packing'>): ReactElement {
  const { tripId } = route.params;
  const { title } = useTripPlan(tripId);
  const canEdit = useCanEdit(tripId);
  const items = usePackingItems(tripId);
  const listItems = useMemo(() => buildListItems(items), [items]);
  // A user who is made a viewer while typing keeps their text, and is told when they add it.
  const [couldEditAtFirst] = useState(canEdit);
  const [sharingItemId, setSharingItemId] = useState<string | null>(null);
  const sharingItem = items.find(({ id }) => id === sharingItemId);
  const sourceButtons = canEdit && <ItemSourceButtons tripId={tripId} />;

  function renderItem({ group, item }: ListItem): ReactElement {
    return item ? (
      <CardSegment isFirst={item === group.items[0]} isLast={item === group.items.at(-1)}>
        <PackingRow item={item} onChooseSharing={setSharingItemId} />
      </CardSegment>
    ) : (
      <View style={styles.heading}>
        <SectionHeader
          title={group.category}
          detail={`${countPackedItems(group.items)} of ${group.items.length}`}
        />
      </View>
    );
  }

  return (
    <Screen
      title="Packing"
      subtitle={title}
      body="fixed"
      footer={(canEdit || couldEditAtFirst) && <PackingEntry tripId={tripId} />}
    >
      <ScreenList
        data={listItems}
        overrideProps={SHORT_ROW_PROPS}
        keyExtractor={({ group, item }) => item?.id ?? group.category}
        getItemType={({ item }) => (item ? 'row' : 'heading')}
        renderItem={({ item }) => renderItem(item)}
        ItemSeparatorComponent={null}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          items.length > 0 ? (
            <Card gap="md">
              <PackingProgress items={items} />
              {sourceButtons}
            </Card>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={Backpack}
            title="Nothing to pack yet"
            message={
              canEdit
                ? 'Type a few things below, with commas between them.'
                : 'Items that your companions add will show here.'
            }
          >
            {sourceButtons}
          </EmptyState>
        }
      />
      {sharingItem && <SharingSheet item={sharingItem} onClose={() => setSharingItemId(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
