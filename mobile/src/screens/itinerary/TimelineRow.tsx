import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EventRow, type EventRowProps } from '../../components/event';

export interface TimelineRowProps extends Omit<EventRowProps, 'onPress'> {
  tripId: string;
}

/** An `EventRow` that opens its event. */
export function TimelineRow({ tripId, ...props }: TimelineRowProps): ReactElement {
  const navigation = useNavigation();
  const eventId = props.entry.event.id;
  return (
    <EventRow {...props} onPress={() => navigation.navigate('EventDetail', { tripId, eventId })} />
  );
}
