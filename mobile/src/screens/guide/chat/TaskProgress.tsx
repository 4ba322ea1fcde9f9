import type { ReactElement } from 'react';
import { Button, Card, ProgressBar, Row, Stack, Text } from '../../../components';
import type { GuideTask } from '../../../guide/conversation';
import { useConversation } from '../../../hooks/guide-hooks';
import { useIsOnline } from '../../../hooks/sync-hooks';

interface TaskProgressProps {
  tripId: string;
  /** What Resume starts. */
  task: GuideTask;
  label: string;
  text: string;
  value: number;
  max: number;
  isRunning?: boolean;
}

/** The progress of a reply that comes in pages, with Cancel or Resume. */
export function TaskProgress({
  tripId,
  task,
  text,
  isRunning,
  ...barProps
}: TaskProgressProps): ReactElement {
  const conversation = useConversation(tripId);
  const isOnline = useIsOnline();
  return (
    <Card padding="rows">
      <Row gap="lg">
        <Stack gap="xs" isFlexible>
          <Text variant="captionStrong">{text}</Text>
          <ProgressBar {...barProps} valueText={text} />
        </Stack>
        {isRunning ? (
          <Button label="Cancel" variant="outline" onPress={() => conversation.cancelTask()} />
        ) : (
          <Button
            label="Resume"
            variant="tonal"
            isDisabled={!isOnline}
            onPress={() => conversation.startTask(task)}
          />
        )}
      </Row>
    </Card>
  );
}
