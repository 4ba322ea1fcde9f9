import { commentFieldsSchema, findPlanEvent, getPlanDay, type PlanEvent } from '@daybyday/core';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, IconButton, Screen, useDiscardPrompt, useZodForm } from '../../components';
import { getEventLabels } from '../../format';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useConfirm } from '../../hooks/useConfirm';
import { useTripPlan } from '../../hooks/open-trip-hooks';
import type { RouteProps } from '../../routes/routes';
import { SPACING } from '../../theme';
import { useEventActions } from '../itinerary/useEventActions';
import { EventTickets } from '../tickets/EventTickets';
import { BookingCard } from './detail/BookingCard';
import { CommentComposer } from './detail/CommentComposer';
import { CommentList } from './detail/CommentList';
import { EventIssues } from './detail/EventIssues';
import { NoteCard } from './detail/NoteCard';
import { PlaceCards } from './detail/PlaceCards';
import { SummaryCard } from './detail/SummaryCard';
import { MissingEventScreen } from './MissingEventScreen';

/** With less width per unit of text size, a labelled Edit button would split the title's word. */
const MIN_WIDTH_WITH_EDIT_LABEL = 300;

const commentFormSchema = commentFieldsSchema.pick({ text: true });

const EventCards = memo(function EventCards({ event }: { event: PlanEvent }): ReactElement {
  return (
    <>
      <SummaryCard event={event} />
      <BookingCard event={event} />
      <EventIssues event={event} />
      <PlaceCards event={event} />
      {event.note !== '' && <NoteCard label="Note" text={event.note} />}
      <EventTickets tripId={event.tripId} eventId={event.id} />
      <CommentList event={event} />
    </>
  );
});

export function EventDetailScreen({ route, navigation }: RouteProps<'EventDetail'>): ReactElement {
  const { tripId, eventId } = route.params;
  const plan = useTripPlan(tripId);
  const canEdit = useCanEdit(tripId);
  const confirmAction = useConfirm();
  const { deleteEvent } = useEventActions(tripId);
  // The screen holds the comment, so that its text outlives a deletion of the event.
  const commentForm = useZodForm(commentFormSchema, { text: '' });
  const hasUnsentComment = commentForm.formState.isDirty;
  const allowLeaving = useDiscardPrompt(hasUnsentComment);
  const event = findPlanEvent(plan, eventId);
  const { width, fontScale } = useWindowDimensions();

  async function confirmDeletion(deletedEvent: PlanEvent): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete “${deletedEvent.title}”?`,
      message: deletedEvent.booking
        ? "It's removed for everyone on the trip. This doesn't cancel the booking."
        : "It's removed for everyone on the trip.",
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      allowLeaving();
      navigation.goBack();
      await deleteEvent(deletedEvent);
    }
  }

  if (!event) {
    return (
      <MissingEventScreen tripId={tripId}>
        {hasUnsentComment && (
          <NoteCard label="Your unsent comment" text={commentForm.getValues('text')} />
        )}
      </MissingEventScreen>
    );
  }
  const EditButton = width / fontScale >= MIN_WIDTH_WITH_EDIT_LABEL ? Button : IconButton;
  const editButton = (
    <EditButton
      variant="primary"
      label="Edit"
      icon={Pencil}
      onPress={() => navigation.navigate('EventEditor', { tripId, eventId })}
    />
  );
  return (
    <Screen
      title={event.type === 'other' ? 'Event' : getEventLabels(event).type}
      subtitle={`Day ${getPlanDay(plan, event.dayId).index + 1} of ${plan.days.length}`}
      action={canEdit && editButton}
    >
      <EventCards event={event} />
      {(canEdit || commentForm.formState.isDirty) && (
        <CommentComposer event={event} form={commentForm} />
      )}
      {canEdit && (
        <Button
          label="Delete event"
          icon={Trash}
          variant="destructive"
          style={styles.deleteButton}
          onPress={() => confirmDeletion(event)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginTop: SPACING.xl },
});
