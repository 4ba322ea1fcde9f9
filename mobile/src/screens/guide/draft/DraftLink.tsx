import type { ReactElement } from 'react';
import { Button, Card, Stack, Text } from '../../../components';
import type { DraftDayCards } from '../../../guide/drafts';
import { describeDraftSize } from './describe-draft';

interface DraftLinkProps {
  days: readonly DraftDayCards[];
  onOpen: () => void;
}

/** Stands for a draft's cards in the chat. */
export function DraftLink({ days, onOpen }: DraftLinkProps): ReactElement {
  return (
    <Card gap="sm">
      <Stack gap="xs">
        <Text variant="heading">Your draft</Text>
        <Text variant="meta">{describeDraftSize(days)}</Text>
      </Stack>
      <Button label="Review the draft" variant="tonal" onPress={onOpen} />
    </Card>
  );
}
