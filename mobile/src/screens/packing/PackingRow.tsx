import { isPersonalItem, type PackingItem } from '@daybyday/core';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactElement } from 'react';
import {
  Badge,
  Checkbox,
  IconButton,
  ListRow,
  SwipeToDelete,
  useRunAction,
} from '../../components';
import { useHasCompanions } from '../../hooks/open-trip-hooks';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { usePackingActions } from './usePackingActions';

interface PackingRowProps {
  item: PackingItem;
  onChooseSharing: (itemId: string) => void;
}

export const PackingRow = memo(function PackingRow(props: PackingRowProps): ReactElement {
  const { item, onChooseSharing } = props;
  const canEdit = useCanEdit(item.tripId);
  const hasCompanions = useHasCompanions(item.tripId);
  const { setItemPacked, deleteItem } = usePackingActions(item.tripId);
  const runAction = useRunAction();
  const isPersonal = isPersonalItem(item);

  if (!canEdit) {
    return (
      <ListRow
        title={item.text}
        subtitle={isPersonal ? 'Personal' : undefined}
        trailing={item.checked && <Badge tone="accent" label="Packed" />}
      />
    );
  }
  const sharingButton = hasCompanions && (
    <IconButton
      icon={isPersonal ? Lock : Users}
      label={`${isPersonal ? 'Personal' : 'Shared'}: ${item.text}`}
      variant="plain"
      onPress={() => onChooseSharing(item.id)}
    />
  );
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
          action={sharingButton}
          onChange={(isPacked) => runAction(() => setItemPacked(item, isPacked))}
        />
      )}
    </SwipeToDelete>
  );
});
