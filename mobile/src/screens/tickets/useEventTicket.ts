import { useNavigation } from '@react-navigation/native';
import { useMediaActions } from '../media/useMediaActions';
import { useMediaItems } from '../media/useMediaItems';

interface EventTicket {
  ticketCount: number;
  /** Opens the only ticket, or the event's screen if it has several. */
  openTicket: () => void;
  isOpening: boolean;
}

/** The trip must be loaded. */
export function useEventTicket(tripId: string, eventId: string): EventTicket {
  const navigation = useNavigation();
  const tickets = useMediaItems({ tripId, eventId }) ?? [];
  const { openItem, isOpening } = useMediaActions();

  function openTicket(): void {
    if (tickets.length === 1) {
      openItem(tickets[0]);
    } else {
      navigation.navigate('EventDetail', { tripId, eventId });
    }
  }

  return { ticketCount: tickets.length, openTicket, isOpening };
}
