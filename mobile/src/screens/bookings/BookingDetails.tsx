import {
  buildRebookOps,
  hasBookingDateMismatch,
  type Booking,
  type LocalDate,
  type PlanEvent,
} from '@daybyday/core';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import {
  Badge,
  Banner,
  ConfirmationCode,
  Stack,
  Text,
  useRunAction,
  Columns,
} from '../../components';
import { listBookingFacts, useFormatters } from '../../format';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useCommitChangeSet } from '../../hooks/edit-hooks';
import { PriceRow } from './PriceRow';

interface EventProps {
  event: PlanEvent;
}

function MismatchBanner({
  event,
  bookedDate,
}: EventProps & { bookedDate: LocalDate }): ReactElement {
  const { formatDayAndDate } = useFormatters();
  const canEdit = useCanEdit(event.tripId);
  const commitChangeSet = useCommitChangeSet(event.tripId);
  const runAction = useRunAction();

  function recordRebooking(): Promise<void> {
    return runAction(() =>
      commitChangeSet({
        description: { code: 'booking_updated', name: event.title },
        buildOps: (state) => buildRebookOps(state, event.id),
      }),
    );
  }

  return (
    <Banner
      title={`Booked for ${formatDayAndDate(bookedDate)}`}
      message={`It's now planned for ${formatDayAndDate(event.date)}. Moving it here doesn't change the booking.`}
      action={canEdit ? { label: "I've rebooked it", onPress: recordRebooking } : undefined}
    />
  );
}

/** The content of a `Card` with a gap. */
export function BookingDetails({
  event,
  booking,
}: EventProps & { booking: Booking }): ReactElement {
  const formatters = useFormatters();
  const facts = listBookingFacts(event, booking, formatters);
  return (
    <>
      {booking.confirmationCode === '' ? (
        <Badge label="Booked" icon={Ticket} />
      ) : (
        <ConfirmationCode code={booking.confirmationCode} />
      )}
      {facts.length > 0 && (
        <Columns>
          {facts.map(({ label, text }) => (
            <Stack key={label} accessible>
              <Text variant="meta">{label}</Text>
              <Text variant="bodyStrong" selectable>
                {text}
              </Text>
            </Stack>
          ))}
        </Columns>
      )}
      <PriceRow event={event} booking={booking} />
      {booking.bookedDate && hasBookingDateMismatch(event) && (
        <MismatchBanner event={event} bookedDate={booking.bookedDate} />
      )}
    </>
  );
}
