import { findConfirmedBooking } from '@daybyday/core';
import type { ReactElement } from 'react';
import { Card, Row } from '../../../components';
import { BookingDetails } from '../../bookings/BookingDetails';
import { CallButton } from '../../bookings/CallButton';
import type { EventProps } from './event-props';

export function BookingCard({ event }: EventProps): ReactElement | null {
  const booking = findConfirmedBooking(event);
  return (
    booking && (
      <Card gap="md">
        <BookingDetails event={event} booking={booking} />
        {booking.phone !== null && (
          <Row>
            <CallButton phone={booking.phone} />
          </Row>
        )}
      </Card>
    )
  );
}
