import { buildRebookOps, hasBookingDateMismatch, type LocalDate } from '@daybyday/core';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import {
  Badge,
  Banner,
  Card,
  ConfirmationCode,
  Stack,
  Text,
  useRunAction,
  Columns,
} from '../../../components';
import { listBookingFacts, useFormatters } from '../../../format';
import { useCanEdit } from '../../../hooks/trip-list-hooks';
import { useCommitChangeSet } from '../../../hooks/edit-hooks';
import type { EventProps } from './event-props';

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

export function BookingCard({ event }: EventProps): ReactElement | null {
  const formatters = useFormatters();
  const { booking } = event;
  if (!booking) {
    return null;
  }
  const facts = listBookingFacts(event, booking, formatters);
  return (
    <Card gap="md">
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
              <Text variant="bodyStrong">{text}</Text>
            </Stack>
          ))}
        </Columns>
      )}
      {booking.bookedDate && hasBookingDateMismatch(event) && (
        <MismatchBanner event={event} bookedDate={booking.bookedDate} />
      )}
    </Card>
  );
}
