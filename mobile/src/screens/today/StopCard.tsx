import { getNightCount, isJourney, type TimelineEntry, type TripPlan } from '@daybyday/core';
import { useNavigation } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import Ticket from 'lucide-react-native/icons/ticket';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import {
  Badge,
  Button,
  Card,
  ConfirmationCode,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../components';
import { describeEntry } from '../../format/describe-entry';
import { describeBoardingDetails, joinDetails, useFormatters } from '../../format';
import { NoteExcerpt } from '../../components/event/NoteExcerpt';
import { useOpenDirections } from '../../components/event/useOpenDirections';
import { useEventTicket } from '../tickets/useEventTicket';
import type { StopDescription } from './describe-stop';

export interface StopCardProps extends StopDescription {
  plan: TripPlan;
  /** Marks the one card that matters most now. */
  isPrimary?: boolean;
}

/** A check-in's or check-out's row subtitle would repeat the card's timing, so it is left out. */
function describeLocation({ kind, event }: TimelineEntry, rowSubtitle: string): string {
  if (isJourney(event)) {
    return rowSubtitle;
  }
  const { place, title } = event;
  return joinDetails(
    kind === 'stay' && getNightCount(event) > 1 && rowSubtitle,
    place && !title.includes(place.name) && place.name,
    place?.address,
  );
}

function StopActions({ plan, entry, destination, isPrimary }: StopCardProps): ReactElement | null {
  const openDirections = useOpenDirections();
  const { ticketCount, openTicket, isOpening } = useEventTicket(plan.id, entry.event.id);
  if (!destination && ticketCount === 0) {
    return null;
  }
  return (
    <Row>
      {destination && (
        <Button
          label="Directions"
          accessibilityHint={`Opens a route to ${destination.name}`}
          icon={Navigation}
          variant={isPrimary ? 'primary' : 'tonal'}
          isFlexible
          onPress={() => openDirections(destination)}
        />
      )}
      {ticketCount > 0 && (
        <Button
          label={ticketCount === 1 ? 'Ticket' : 'Tickets'}
          icon={Ticket}
          variant={isPrimary ? 'surface' : 'outline'}
          isFlexible
          isBusy={isOpening}
          onPress={openTicket}
        />
      )}
    </Row>
  );
}

/** An event with what the traveller needs on the way: its time, place, code and ticket. */
export function StopCard(props: StopCardProps): ReactElement {
  const { plan, entry, label, timing, isPrimary } = props;
  const navigation = useNavigation();
  const { id: eventId, title, booking, note } = entry.event;
  const text = describeEntry(entry, plan.timezone, useFormatters());
  const boardingDetails = describeBoardingDetails(entry.event);
  const location = describeLocation(entry, text.subtitle);
  return (
    <Card role="group" aria-label={title} gap="md" isTinted={isPrimary}>
      <Touchable onPress={() => navigation.navigate('EventDetail', { tripId: plan.id, eventId })}>
        <Stack gap="xs">
          <Text variant="mono" color="accent">
            {label}
          </Text>
          <Text variant={isPrimary ? 'title' : 'heading'} numberOfLines={3}>
            {title}
          </Text>
          {timing ? <Text>{timing}</Text> : null}
          {location ? <Text variant="caption">{location}</Text> : null}
          {text.zoneLabel ? <Text variant="meta">{text.zoneLabel}</Text> : null}
          {note ? <NoteExcerpt note={note} /> : null}
          {boardingDetails ? <Text variant="bodyStrong">{boardingDetails}</Text> : null}
        </Stack>
      </Touchable>
      {text.bookedDateWarning ? (
        <Row>
          <Badge label={text.bookedDateWarning} tone="warning" icon={TriangleAlert} />
        </Row>
      ) : null}
      {booking?.confirmationCode ? <ConfirmationCode code={booking.confirmationCode} /> : null}
      <StopActions {...props} />
    </Card>
  );
}
