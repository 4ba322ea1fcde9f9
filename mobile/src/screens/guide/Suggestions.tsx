import { listSuggestedPrompts } from '@daybyday/core';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, EmptyState, Stack } from '../../components';
import { useConversation } from '../../guide/useConversation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTripPlan } from '../../hooks/useTripPlan';

/** The empty chat. */
export function Suggestions({ tripId }: { tripId: string }): ReactElement {
  const conversation = useConversation(tripId);
  const plan = useTripPlan(tripId);
  const isOnline = useIsOnline();
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <EmptyState
        icon={Sparkles}
        title="What shall we plan?"
        message="Ask for ideas or attach a booking. Nothing changes until you apply it."
      >
        <Stack gap="sm" align="center">
          {listSuggestedPrompts(plan).map((prompt) => (
            <Button
              key={prompt}
              label={prompt}
              variant="surface"
              isDisabled={!isOnline}
              onPress={() => conversation.sendPrompt(prompt)}
            />
          ))}
        </Stack>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
