import { resolveParticipantId, type Participant } from '@daybyday/core';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { ActionMenu, Avatar, ListRow, type MenuAction } from '../../components';
import { capitalizeText } from '../../format';
import { formatParticipantName } from '../../format/describe-participant';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useParticipants } from '../../hooks/useParticipants';
import { TravellerNameSheet } from './TravellerNameSheet';
import { useTravellerActions } from './useTravellerActions';

export interface NamedTravellerRowProps {
  tripId: string;
  traveller: Participant;
}

export function NamedTravellerRow({ tripId, traveller }: NamedTravellerRowProps): ReactElement {
  const canEdit = useCanEdit(tripId);
  const { participantState, participants, ownMemberId, getName } = useParticipants(tripId);
  const { claimName, releaseName, removeTraveller } = useTravellerActions(tripId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isRenaming, setIsRenaming] = useState(false);
  const title = capitalizeText(formatParticipantName(traveller));
  const resolvedId = resolveParticipantId(participantState, traveller.id);
  const isClaimed = resolvedId !== traveller.id;
  const getFirstPersonName = (id: string): string => (id === ownMemberId ? 'me' : getName(id));

  const releaseAction: MenuAction = {
    label: `This isn't ${getFirstPersonName(resolvedId)}`,
    description: 'The expenses go back to the name.',
    icon: Undo2,
    onPress: () => releaseName(traveller),
  };
  const unclaimedActions: MenuAction[] = [
    { label: 'Rename', icon: Pencil, onPress: () => setIsRenaming(true) },
    ...participants
      .filter(({ status }) => status === 'member')
      .map(({ id }) => ({
        label: `This is ${getFirstPersonName(id)}`,
        description: `The expenses move to ${getName(id)}.`,
        icon: UserCheck,
        onPress: () => claimName(traveller, id),
      })),
    {
      label: 'Remove from trip',
      icon: UserMinus,
      isDestructive: true,
      onPress: () => removeTraveller(traveller),
    },
  ];
  return (
    <>
      <ListRow
        title={title}
        meta={isClaimed ? `Taken over by ${getName(resolvedId)}` : 'Shares expenses'}
        leading={<Avatar name={traveller.name} tone="neutral" />}
        hasChevron={canEdit}
        onPress={canEdit ? () => setIsMenuOpen(true) : undefined}
      />
      <ActionMenu
        isOpen={isMenuOpen}
        title={title}
        actions={isClaimed ? [releaseAction] : unclaimedActions}
        onClose={() => setIsMenuOpen(false)}
      />
      <TravellerNameSheet
        tripId={tripId}
        traveller={traveller}
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}
