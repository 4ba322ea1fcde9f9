import { groupPackingItems } from '@daybyday/core';
import Backpack from 'lucide-react-native/icons/backpack';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, EmptyState, Screen, ScreenList } from '../../components';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useTripPlan } from '../../hooks/open-trip-hooks';
import type { RouteProps } from '../../routes/routes';
import { SPACING } from '../../theme';
import { ItemSourceButtons } from './ItemSourceButtons';
import { PackingEntry } from './PackingEntry';
import { PackingProgress } from './PackingProgress';
import { PackingSection } from './PackingSection';
import { SharingSheet } from './SharingSheet';
import { usePackingItems } from './usePackingItems';

export function PackingScreen({ route }: RouteProps<'Packing'>): ReactElement {
  const { tripId } = route.params;
  const { title } = useTripPlan(tripId);
  const canEdit = useCanEdit(tripId);
  const items = usePackingItems(tripId);
  const groups = useMemo(() => groupPackingItems(items), [items]);
  // A user who is made a viewer while typing keeps their text, and is told when they add it.
  const [couldEditAtFirst] = useState(canEdit);
  const [sharingItemId, setSharingItemId] = useState<string | null>(null);
  const sharingItem = items.find(({ id }) => id === sharingItemId);
  const sourceButtons = canEdit && <ItemSourceButtons tripId={tripId} />;
  return (
    <Screen
      title="Packing"
      subtitle={title}
      body="fixed"
      footer={(canEdit || couldEditAtFirst) && <PackingEntry tripId={tripId} />}
    >
      <ScreenList
        data={groups}
        keyExtractor={(group) => group.category}
        renderItem={({ item }) => (
          <PackingSection
            tripId={tripId}
            group={item}
            onChooseSharing={({ id }) => setSharingItemId(id)}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          items.length > 0 ? (
            <Card gap="md" style={styles.progress}>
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

const styles = StyleSheet.create({ progress: { marginBottom: SPACING.md } });
