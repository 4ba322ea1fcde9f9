import type { TodoSuggestion } from '@daybyday/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { memo, type ReactElement } from 'react';
import { Button, Card, ListRow, Row } from '../../components';
import { useFormatters } from '../../format';
import { describeSuggestion } from './describe-todo';
import { useTodoActions } from './useTodoActions';

export interface SuggestionCardProps {
  suggestion: TodoSuggestion;
}

const ICONS = { book_ahead: Ticket, free_cancellation: CalendarClock };

export const SuggestionCard = memo(function SuggestionCard({
  suggestion,
}: SuggestionCardProps): ReactElement {
  const { acceptSuggestion, dismissSuggestion } = useTodoActions(suggestion.event.tripId);
  const { text, reason } = describeSuggestion(suggestion, useFormatters());
  return (
    <Card gap="xs">
      <ListRow icon={ICONS[suggestion.kind]} title={text} subtitle={reason} />
      <Row>
        <Button
          label="Dismiss"
          aria-label={`Dismiss: ${text}`}
          variant="outline"
          isFlexible
          onPress={() => dismissSuggestion(suggestion)}
        />
        <Button
          label="Add"
          aria-label={`Add: ${text}`}
          icon={Plus}
          variant="tonal"
          isFlexible
          onPress={() => acceptSuggestion(suggestion, text)}
        />
      </Row>
    </Card>
  );
});
