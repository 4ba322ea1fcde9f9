import {
  groupChanges,
  hasCompanions,
  listRecentChanges,
  listRestorableDeletions,
  RETENTION_DAYS,
  type ChangeGroup,
  type HistoryChange,
} from '@daybyday/core';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  Screen,
  ScreenList,
  SegmentedControl,
  Stack,
  Text,
  type SelectOption,
} from '../../components';
import { useTripPlan, useTripState } from '../../hooks/open-trip-hooks';
import { useUser } from '../../hooks/session-hooks';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useNow } from '../../hooks/useNow';
import type { RouteProps } from '../../routes/routes';
import { SPACING } from '../../theme';
import { ChangeGroupCard } from './ChangeGroupCard';
import { DeletionCard } from './DeletionCard';
import { useChangeText } from './useChangeText';

type ListName = 'changes' | 'deletions';

const LIST_OPTIONS: SelectOption<ListName>[] = [
  { value: 'changes', label: 'All changes' },
  { value: 'deletions', label: 'Recently deleted' },
];

const EMPTY_STATES = {
  changes: {
    icon: RotateCcwClock,
    title: 'No recent changes',
    message: `What you and your companions change shows here for ${RETENTION_DAYS} days.`,
  },
  deletions: {
    icon: Trash,
    title: 'Nothing to restore',
    message: `What is deleted from this trip stays here for ${RETENTION_DAYS} days.`,
  },
};

/** A solo traveller sees only the deletions. */
export function RecentChangesScreen({ route }: RouteProps<'RecentChanges'>): ReactElement {
  const { tripId } = route.params;
  const userId = useUser().id;
  const state = useTripState(tripId);
  const { title } = useTripPlan(tripId);
  const canEdit = useCanEdit(tripId);
  const now = useNow();
  const text = useChangeText(state, now);
  const isGroup = hasCompanions(state);
  const [selectedName, setSelectedName] = useState<ListName>('changes');
  const listName = isGroup ? selectedName : 'deletions';
  const items = useMemo(
    (): (ChangeGroup | HistoryChange)[] =>
      listName === 'changes'
        ? groupChanges(listRecentChanges(state, userId, now))
        : listRestorableDeletions(state, userId, now),
    [state, userId, now, listName],
  );

  const header = (
    <Stack gap="md" style={styles.header}>
      {isGroup && (
        <SegmentedControl
          label="Show"
          isLabelHidden
          options={LIST_OPTIONS}
          value={listName}
          onChange={setSelectedName}
        />
      )}
      {listName === 'deletions' && items.length > 0 && (
        <Text variant="caption" align="center">
          {canEdit ? 'You' : 'An editor'} can restore these for {RETENTION_DAYS} days.
        </Text>
      )}
    </Stack>
  );
  return (
    <Screen title={isGroup ? 'Recent changes' : 'Recently deleted'} subtitle={title} body="fixed">
      <ScreenList
        data={items}
        keyExtractor={(item) => ('changes' in item ? item.id : `${item.entity}/${item.record.id}`)}
        renderItem={({ item }) =>
          'changes' in item ? (
            <ChangeGroupCard group={item} text={text} />
          ) : (
            <DeletionCard deletion={item} text={text} />
          )
        }
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyState {...EMPTY_STATES[listName]} />}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
});
