import { countPackedItems, type PackingGroup, type PackingItem } from '@daybyday/core';
import type { ReactElement } from 'react';
import {
  Badge,
  Card,
  Checkbox,
  ListRow,
  SectionHeader,
  Stack,
  SwipeToDelete,
  useRunAction,
} from '../../components';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { usePackingActions } from './usePackingActions';

export interface PackingSectionProps {
  tripId: string;
  group: PackingGroup;
}

function renderReadOnlyItem(item: PackingItem): ReactElement {
  return (
    <ListRow
      key={item.id}
      title={item.text}
      trailing={item.checked && <Badge tone="accent" label="Packed" />}
    />
  );
}

export function PackingSection({
  tripId,
  group: { category, items },
}: PackingSectionProps): ReactElement {
  const canEdit = useCanEdit(tripId);
  const { setItemPacked, deleteItem } = usePackingActions(tripId);
  const runAction = useRunAction();

  function renderEditableItem(item: PackingItem): ReactElement {
    return (
      <SwipeToDelete
        key={item.id}
        itemName={item.text}
        onDelete={() => runAction(() => deleteItem(item))}
      >
        {(accessibilityProps) => (
          <Checkbox
            {...accessibilityProps}
            title={item.text}
            value={item.checked}
            onChange={(isPacked) => runAction(() => setItemPacked(item, isPacked))}
          />
        )}
      </SwipeToDelete>
    );
  }

  return (
    <Stack gap="sm">
      <SectionHeader title={category} detail={`${countPackedItems(items)} of ${items.length}`} />
      <Card padding="rows">{items.map(canEdit ? renderEditableItem : renderReadOnlyItem)}</Card>
    </Stack>
  );
}
