import {
  buildImportPlacesOps,
  listTripCenters,
  type PlaceImportResponse,
  type ReviewItem,
} from '@daybyday/core';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  Screen,
  ScreenList,
  useBusyAction,
  useConfirmedClose,
} from '../../components';
import { formatCount } from '../../format';
import { useCommitChangeSet } from '../../hooks/edit-hooks';
import { useTripPlan } from '../../hooks/open-trip-hooks';
import { SPACING } from '../../theme';
import { PlacePickerSheet } from '../place-picker/PlacePickerSheet';
import { describeNotices } from './describe-notices';
import { ReviewRow } from './ReviewRow';
import { ReviewSectionHeader } from './ReviewSectionHeader';
import { useReviewSelection, type ReviewSection } from './useReviewSelection';

export interface PlaceReviewProps {
  tripId: string;
  response: PlaceImportResponse;
  /** Whether `onEdit` has been called, in which case closing asks first. */
  hasEdits: boolean;
  onEdit: () => void;
  onClose: () => void;
  onSaved: () => void;
}

/** A screen that saves the ticked places of `response` as one change set. */
export function PlaceReview({
  tripId,
  response,
  hasEdits,
  onEdit,
  onClose,
  onSaved,
}: PlaceReviewProps): ReactElement {
  const plan = useTripPlan(tripId);
  const centers = useMemo(() => listTripCenters(plan), [plan]);
  const commitChangeSet = useCommitChangeSet(tripId);
  const { runAction, isBusy } = useBusyAction();
  const closeReview = useConfirmedClose(hasEdits, onClose);
  const { rows, selectedIndexes, listSelectedPlaces, selectItems, resolveItem } =
    useReviewSelection(tripId, response, onEdit);
  const [searchedItem, setSearchedItem] = useState<ReviewItem | null>(null);
  const selectedCount = selectedIndexes.size;
  const noticeText = describeNotices(response.notices);

  async function savePlaces(): Promise<void> {
    await commitChangeSet({
      description: { code: 'places_imported', count: selectedCount },
      buildOps: (state) => buildImportPlacesOps(state, listSelectedPlaces()),
    });
    onSaved();
  }

  function renderRow(row: ReviewSection | ReviewItem): ReactElement {
    return 'items' in row ? (
      <ReviewSectionHeader
        section={row}
        hasSelection={row.items.some(({ index }) => selectedIndexes.has(index))}
        onSelectAll={(isSelected) => selectItems(row.items, isSelected)}
      />
    ) : (
      <ReviewRow
        item={row}
        centers={centers}
        isSelected={selectedIndexes.has(row.index)}
        onSelect={(isSelected) => selectItems([row], isSelected)}
        onSearch={() => setSearchedItem(row)}
      />
    );
  }

  return (
    <Screen
      title="Your list"
      subtitle={`${selectedCount} of ${response.places.length + response.unresolvedNames.length} ticked`}
      body="fixed"
      action={
        <Button
          label="Change"
          aria-label="Change the list"
          variant="surface"
          onPress={closeReview}
        />
      }
      footer={
        <Button
          label={
            selectedCount > 0 ? `Save ${formatCount(selectedCount, 'place')}` : 'Tick what to save'
          }
          size="large"
          isDisabled={selectedCount === 0}
          isBusy={isBusy}
          onPress={() => runAction(savePlaces)}
        />
      }
    >
      <ScreenList
        data={rows}
        keyExtractor={(row) => ('items' in row ? row.group : String(row.index))}
        getItemType={(row) => ('items' in row ? 'section' : 'item')}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={noticeText ? <Banner tone="warning" message={noticeText} /> : null}
        ListHeaderComponentStyle={styles.notice}
        renderItem={({ item }) => renderRow(item)}
      />
      {searchedItem && (
        <PlacePickerSheet
          title="Find this place"
          scope={{ tripId }}
          initialQuery={searchedItem.details.name}
          onSelect={(place) => resolveItem(searchedItem, place)}
          onClose={() => setSearchedItem(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: SPACING.md },
});
