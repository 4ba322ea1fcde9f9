import type { EventMove } from '@daybyday/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { joinDetails, useFormatters } from '../../format';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

function MoveRow({ event, before, after }: EventMove): ReactElement {
  const { formatShortDay, formatTime } = useFormatters();
  const [beforeText, afterText] = [before, after].map(({ date, startTime }) =>
    joinDetails(
      before.date !== after.date && formatShortDay(date),
      startTime && formatTime(startTime),
    ),
  );
  return (
    <Row
      accessible
      aria-label={`${event.title} moves from ${beforeText} to ${afterText}`}
      shouldWrap
      gap="xs"
      justify="space-between"
    >
      <Text variant="captionStrong" style={styles.title}>
        {event.title}
      </Text>
      <Text variant="mono">
        <Text variant="mono" color="textSecondary" style={styles.before}>
          {beforeText}
        </Text>
        {` → ${afterText}`}
      </Text>
    </Row>
  );
}

/** The times before and after a change that the user has yet to accept. */
export function MoveList({ moves }: { moves: EventMove[] }): ReactElement {
  return (
    <Stack gap="md">
      {moves.map((move) => (
        <MoveRow key={move.event.id} {...move} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  before: { textDecorationLine: 'line-through' },
});
