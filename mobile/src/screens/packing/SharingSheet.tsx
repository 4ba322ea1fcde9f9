import { isPersonalItem, type PackingItem } from '@daybyday/core';
import type { ReactElement } from 'react';
import { SelectSheet, useRunAction } from '../../components';
import { usePackingActions } from './usePackingActions';

export interface SharingSheetProps {
  item: PackingItem;
  onClose: () => void;
}

const OPTIONS = [
  { value: false, label: 'Shared', description: 'Everyone sees it, and one of you packs it.' },
  { value: true, label: 'Personal', description: "Only you see it. It is on nobody else's list." },
];

export function SharingSheet({ item, onClose }: SharingSheetProps): ReactElement {
  const { toggleSharing } = usePackingActions(item.tripId);
  const runAction = useRunAction();

  function changeSharing(isPersonal: boolean): void {
    if (isPersonal !== isPersonalItem(item)) {
      runAction(() => toggleSharing(item));
    }
  }

  return (
    <SelectSheet
      isOpen
      title={item.text}
      options={OPTIONS}
      value={isPersonalItem(item)}
      onChange={changeSharing}
      onClose={onClose}
    />
  );
}
