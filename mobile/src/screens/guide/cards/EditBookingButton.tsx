import { getCardDate } from '@daybyday/core';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { Button } from '../../../components';
import type { ProposalCardProps } from './card-props';

/** Opens a new booking that has a warning in the editor, with the file that it was read from. */
export function EditBookingButton({ plan, card }: ProposalCardProps): ReactElement | null {
  const navigation = useNavigation();
  const { proposal } = card;
  const { eventId, booking } = proposal.payload;
  const date = getCardDate(card);
  // The editor cannot hold a date outside the trip.
  const day = date ? plan.days.find((planDay) => planDay.date === date) : plan.days[0];
  if (proposal.action !== 'add' || !booking || proposal.notices.length === 0 || !day) {
    return null;
  }
  const prefill = { id: eventId, proposal, sourceFileId: booking.sourceFileId ?? undefined };
  return (
    <Button
      label="Check and edit"
      variant="outline"
      icon={Pencil}
      onPress={() =>
        navigation.navigate('EventEditor', { tripId: plan.id, dayId: day.id, prefill })
      }
    />
  );
}
