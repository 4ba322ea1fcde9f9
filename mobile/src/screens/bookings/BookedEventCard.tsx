import { listBoundaryLines, type Booking, type PlanEvent } from '@daybyday/core';
import { useNavigation } from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import { memo, type ReactElement } from 'react';
import { Card, ListRow, Row } from '../../components';
import { CardButton, getEventIcon } from '../../components/event';
import { useFormatters } from '../../format';
import { useEventTicket } from '../tickets/useEventTicket';
import { BookingDetails } from './BookingDetails';
import { CallButton } from './CallButton';

export interface BookedEventCardProps {
  event: PlanEvent;
  booking: Booking;
}

export const BookedEventCard = memo(function BookedEventCard({
  event,
  booking,
}: BookedEventCardProps): ReactElement {
  const { tripId, id: eventId, title } = event;
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { ticketCount, openTicket, isOpening } = useEventTicket(tripId, eventId);
  const ticketLabel = ticketCount === 1 ? 'Ticket' : 'Tickets';
  return (
    <Card gap="md">
      <ListRow
        icon={getEventIcon(event)}
        title={title}
        subtitle={listBoundaryLines(event, formatters).join('\n')}
        hasChevron
        onPress={() => navigation.navigate('EventDetail', { tripId, eventId })}
      />
      <BookingDetails event={event} booking={booking} />
      {(ticketCount > 0 || booking.phone !== null) && (
        <Row shouldWrap align="stretch">
          {ticketCount > 0 && (
            <CardButton
              label={ticketLabel}
              aria-label={`${ticketLabel} for ${title}`}
              icon={Ticket}
              variant="tonal"
              isBusy={isOpening}
              onPress={openTicket}
            />
          )}
          <CallButton phone={booking.phone} />
        </Row>
      )}
    </Card>
  );
});
