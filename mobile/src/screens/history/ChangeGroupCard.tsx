import type { ChangeGroup, HistoryChange } from '@daybyday/core';
import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Avatar, Button, Card, Row, Stack, Text } from '../../components';
import { formatCount } from '../../format';
import type { ChangeText } from './useChangeText';

export interface ChangeGroupCardProps {
  group: ChangeGroup;
  text: ChangeText;
}

const INITIAL_CHANGE_COUNT = 4;
const PAGE_SIZE = 30;

function isPhotoAddition({ entity, kind }: HistoryChange): boolean {
  return entity === 'photo' && kind === 'created';
}

/** Shows one line per change, and one for all the added photos. */
export function ChangeGroupCard({ group, text }: ChangeGroupCardProps): ReactElement {
  const [shownCount, setShownCount] = useRecyclingState(INITIAL_CHANGE_COUNT, [group.id]);
  const author = text.getAuthor(group.authorId);
  const photoAdditions = group.changes.filter(isPhotoAddition);
  const changes = group.changes.filter(
    (change) => !isPhotoAddition(change) || change === photoAdditions[0],
  );
  const hiddenCount = changes.length - shownCount;

  function renderChange(change: HistoryChange, index: number): ReactElement {
    if (isPhotoAddition(change) && photoAdditions.length > 1) {
      return <Text key={index}>Added {formatCount(photoAdditions.length, 'photo')}</Text>;
    }
    const values = text.describeValues(change);
    return (
      <Stack key={index} accessible>
        <Text>{text.describeAction(change)}</Text>
        {values !== '' && (
          <Text variant="caption" numberOfLines={3}>
            {values}
          </Text>
        )}
      </Stack>
    );
  }

  return (
    <Card gap="md">
      <Row gap="md" accessible>
        <Avatar name={author.name} tone={author.isUser ? 'neutral' : 'accent'} />
        <Stack isFlexible>
          <Text variant="bodyStrong">{author.isUser ? 'You' : author.name}</Text>
          <Text variant="meta">{text.describeTime(group.time)}</Text>
        </Stack>
      </Row>
      {changes.slice(0, shownCount).map(renderChange)}
      {hiddenCount > 0 && (
        <Button
          label={
            hiddenCount > PAGE_SIZE ? `Show more (${hiddenCount})` : `Show ${hiddenCount} more`
          }
          variant="tonal"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
