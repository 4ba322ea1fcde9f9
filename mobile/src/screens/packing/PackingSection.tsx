import {
  countPackedItems,
  isPersonalItem,
  type PackingGroup,
  type PackingItem,
} from '@daybyday/core';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import {
  Badge,
  Card,
  Checkbox,
  IconButton,
  ListRow,
  SectionHeader,
  Stack,
  SwipeToDelete,
  useRunAction,
} from '../../components';
import { useHasCompanions } from '../../hooks/open-trip-hooks';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { usePackingActions } from './usePackingActions';

export interface PackingSectionProps {
  tripId: string;
  group: PackingGroup;
  onChooseSharing: (item: PackingItem) => void;
}

export function PackingSection({
  tripId,
  group: { category, items },
  onChooseSharing,
}: PackingSectionProps): ReactElement {
  const canEdit = useCanEdit(tripId);
  const hasCompanions = useHasCompanions(tripId);
  const { setItemPacked, deleteItem } = usePackingActions(tripId);
  const runAction = useRunAction();

  function renderReadOnlyItem(item: PackingItem): ReactElement {
    return (
      <ListRow
        key={item.id}
        title={item.text}
        subtitle={isPersonalItem(item) ? 'Personal' : undefined}
        trailing={item.checked && <Badge tone="accent" label="Packed" />}
      />
    );
  }

  function renderSharingButton(item: PackingItem): ReactElement {
    const isPersonal = isPersonalItem(item);
    return (
      <IconButton
        icon={isPersonal ? Lock : Users}
        label={`${isPersonal ? 'Personal' : 'Shared'}: ${item.text}`}
        variant="plain"
        onPress={() => onChooseSharing(item)}
      />
    );
  }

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
            action={hasCompanions && renderSharingButton(item)}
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
