import { listSuggestedPrompts } from '@daybyday/core';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Card, EmptyState, Icon, ListRow } from '../../../components';
import { useConversation } from '../../../hooks/guide-hooks';
import { useIsOnline } from '../../../hooks/sync-hooks';
import { useTripPlan } from '../../../hooks/open-trip-hooks';
import { SPACING } from '../../../theme';

/** The empty chat. */
export function Suggestions({ tripId }: { tripId: string }): ReactElement {
  const conversation = useConversation(tripId);
  const plan = useTripPlan(tripId);
  const isOnline = useIsOnline();
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <EmptyState
        icon={Sparkles}
        title="Ask your guide"
        message="Get ideas, change the plan or attach a booking. Nothing changes until you apply it."
      />
      <Card padding="rows">
        {listSuggestedPrompts(plan).map((prompt) => (
          <ListRow
            key={prompt}
            title={prompt}
            trailing={<Icon icon={ArrowUpRight} color="accent" size={18} />}
            isDisabled={!isOnline}
            onPress={() => conversation.sendPrompt(prompt)}
          />
        ))}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
