import { groupPackingItems } from '@daybyday/core';
import Backpack from 'lucide-react-native/icons/backpack';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, EmptyState, Screen, ScreenList, useBusyAction } from '../../components';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useLiveRecords, useTripPlan } from '../../hooks/open-trip-hooks';
import type { RouteProps } from '../../routes/routes';
import { SPACING } from '../../theme';
import { PackingEntry } from './PackingEntry';
import { PackingProgress } from './PackingProgress';
import { PackingSection } from './PackingSection';
import { usePackingActions } from './usePackingActions';

export function PackingScreen({ route }: RouteProps<'Packing'>): ReactElement {
  const { tripId } = route.params;
  const { title } = useTripPlan(tripId);
  const canEdit = useCanEdit(tripId);
  const items = useLiveRecords(tripId, 'packingItem');
  const groups = useMemo(() => groupPackingItems(items), [items]);
  // A user who is made a viewer while typing keeps their text, and is told when they add it.
  const [couldEditAtFirst] = useState(canEdit);
  const { addEssentials } = usePackingActions(tripId);
  const { runAction, isBusy } = useBusyAction();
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
        renderItem={({ item }) => <PackingSection tripId={tripId} group={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          items.length > 0 ? (
            <Card style={styles.progress}>
              <PackingProgress items={items} />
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
            {canEdit && (
              <Button
                label="Add the essentials"
                variant="tonal"
                isBusy={isBusy}
                onPress={() => runAction(addEssentials)}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { marginBottom: SPACING.md } });
