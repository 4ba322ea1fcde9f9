import type { ReactElement } from 'react';
import { Card, SectionHeader, Text } from '../../components';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useMediaItems } from '../media/useMediaItems';
import { AddTicketButton } from './AddTicketButton';
import { TicketRow } from './TicketRow';

export interface EventTicketsProps {
  tripId: string;
  eventId: string;
}

/** The Tickets section of an event's screen. A viewer sees it only if it has a ticket. */
export function EventTickets(target: EventTicketsProps): ReactElement | null {
  const canEdit = useCanEdit(target.tripId);
  const tickets = useMediaItems(target);
  if (!tickets || (tickets.length === 0 && !canEdit)) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title="Tickets"
        action={canEdit && <AddTicketButton target={target} ticketCount={tickets.length} />}
      />
      {tickets.length === 0 ? (
        <Card>
          <Text variant="caption">
            Add a PDF or a picture. Everyone on the trip can then open it with no signal.
          </Text>
        </Card>
      ) : (
        <Card padding="rows">
          {tickets.map((ticket) => (
            <TicketRow key={ticket.id} ticket={ticket} canEdit={canEdit} />
          ))}
        </Card>
      )}
    </>
  );
}
