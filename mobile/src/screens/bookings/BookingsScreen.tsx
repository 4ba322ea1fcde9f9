import { findConfirmedBooking, listEventsInDisplayOrder } from '@daybyday/core';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { EmptyState, Screen, ScreenList } from '../../components';
import { formatCount } from '../../format';
import { useTripPlan } from '../../hooks/open-trip-hooks';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import type { RouteProps } from '../../routes/routes';
import { BookedEventCard } from './BookedEventCard';

export function BookingsScreen({ route }: RouteProps<'Bookings'>): ReactElement {
  const plan = useTripPlan(route.params.tripId);
  const canEdit = useCanEdit(plan.id);
  const bookedEvents = plan.days.flatMap(listEventsInDisplayOrder).flatMap((event) => {
    const booking = findConfirmedBooking(event);
    return booking ? { event, booking } : [];
  });
  const isEmpty = bookedEvents.length === 0;
  return (
    <Screen
      title="Bookings"
      subtitle={isEmpty ? plan.title : formatCount(bookedEvents.length, 'booking')}
      body={isEmpty ? 'scroll' : 'fixed'}
    >
      {isEmpty ? (
        <EmptyState
          icon={Ticket}
          title="No bookings yet"
          message={
            canEdit
              ? 'Send a confirmation to the guide, or turn on Booked in an event. Its code and tickets then show here.'
              : 'What your companions book shows up here.'
          }
        />
      ) : (
        <ScreenList
          data={bookedEvents}
          keyExtractor={({ event }) => event.id}
          renderItem={({ item }) => <BookedEventCard {...item} />}
        />
      )}
    </Screen>
  );
}
