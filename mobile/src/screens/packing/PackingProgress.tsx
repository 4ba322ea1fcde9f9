import { countPackedItems, type PackingItem } from '@daybyday/core';
import type { ReactElement } from 'react';
import { ProgressBar, Stack, Text } from '../../components';

export interface PackingProgressProps {
  items: readonly PackingItem[];
}

export function PackingProgress({ items }: PackingProgressProps): ReactElement {
  const packedCount = countPackedItems(items);
  const progressText =
    packedCount === items.length ? 'All packed' : `${packedCount} of ${items.length} packed`;
  return (
    <Stack gap="sm">
      <Text variant="bodyStrong">{progressText}</Text>
      <ProgressBar
        label="Packing"
        value={packedCount}
        max={items.length}
        valueText={progressText}
      />
    </Stack>
  );
}
