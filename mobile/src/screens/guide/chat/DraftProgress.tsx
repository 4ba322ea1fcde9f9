import type { ReactElement } from 'react';
import { Button, Card, ProgressBar, Row, Stack, Text } from '../../../components';
import { useConversation } from '../../../hooks/guide-hooks';
import { useIsOnline } from '../../../hooks/sync-hooks';
import { useTripPlan } from '../../../hooks/open-trip-hooks';

interface DraftProgressProps {
  tripId: string;
  /** The first day that the draft lacks. */
  dayIndex: number;
  isRunning?: boolean;
}

/** Renders nothing if the trip has been shortened to the days that are already drafted. */
export function DraftProgress({
  tripId,
  dayIndex,
  isRunning,
}: DraftProgressProps): ReactElement | null {
  const conversation = useConversation(tripId);
  const isOnline = useIsOnline();
  const dayCount = useTripPlan(tripId).days.length;
  if (dayIndex >= dayCount) {
    return null;
  }
  // The first request plans every day, and the later ones only fetch them.
  const runningText =
    dayIndex === 0 ? 'Planning your trip' : `Loading day ${dayIndex + 1} of ${dayCount}`;
  const text = isRunning ? runningText : `${dayIndex} of ${dayCount} days drafted`;
  return (
    <Card padding="rows">
      <Row gap="lg">
        <Stack gap="xs" isFlexible>
          <Text variant="captionStrong">{text}</Text>
          <ProgressBar label="Draft" value={dayIndex} max={dayCount} valueText={text} />
        </Stack>
        {isRunning ? (
          <Button label="Cancel" variant="outline" onPress={() => conversation.cancelTask()} />
        ) : (
          <Button
            label="Resume"
            variant="tonal"
            isDisabled={!isOnline}
            onPress={() => conversation.startTask({ kind: 'draft', dayIndex })}
          />
        )}
      </Row>
    </Card>
  );
}
