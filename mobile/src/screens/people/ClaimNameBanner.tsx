import { listClaimOffers, type Participant } from '@daybyday/core';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactElement } from 'react';
import { ActionMenu, Banner, useRunAction } from '../../components';
import { putDeviceValue, type DeviceValueKind } from '../../database/device-values';
import { formatList } from '../../format';
import { formatParticipantName } from '../../format/describe-participant';
import { useTripState } from '../../hooks/open-trip-hooks';
import { useUserData } from '../../hooks/session-hooks';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useDeviceValues } from '../../hooks/useDeviceValues';
import { useParticipants } from '../../hooks/useParticipants';
import { useTravellerActions } from './useTravellerActions';

/** By member id. */
const DISMISSED_OFFERS: DeviceValueKind<true> = { name: 'dismissedClaimOffers' };
const MAX_TITLE_NAME_COUNT = 3;

interface ClaimOfferProps {
  tripId: string;
  memberId: string;
  travellers: Participant[];
}

function ClaimOffer({ tripId, memberId, travellers }: ClaimOfferProps): ReactElement | null {
  const { deviceValues } = useUserData();
  const dismissedOffers = useDeviceValues(tripId, DISMISSED_OFFERS);
  const { claimName } = useTravellerActions(tripId);
  const runAction = useRunAction();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (!dismissedOffers || dismissedOffers.has(memberId)) {
    return null;
  }

  function dismissOffer(): Promise<void> {
    return deviceValues.writeValues(tripId, [putDeviceValue(DISMISSED_OFFERS, memberId, true)]);
  }

  const claimActions = travellers.map((traveller) => ({
    label: `I'm ${formatParticipantName(traveller)}`,
    icon: UserCheck,
    onPress: () => claimName(traveller, memberId),
  }));
  const menuAction = { label: 'Choose my name', onPress: () => setIsMenuOpen(true) };
  const subject =
    travellers.length > MAX_TITLE_NAME_COUNT
      ? 'already in the budget'
      : formatList(travellers.map(formatParticipantName), 'or');
  return (
    <>
      <Banner
        tone="accent"
        title={`Are you ${subject}?`}
        message="Take over your name, and its expenses become yours."
        action={claimActions.length === 1 ? claimActions[0] : menuAction}
        onDismiss={() => runAction(dismissOffer)}
      />
      <ActionMenu
        isOpen={isMenuOpen}
        title="Which one are you?"
        actions={claimActions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

/** Offers a new member the names that were added before they joined. Renders nothing otherwise. */
export function ClaimNameBanner({ tripId }: { tripId: string }): ReactElement | null {
  const state = useTripState(tripId);
  const canEdit = useCanEdit(tripId);
  const member = state.tripMember.get(useParticipants(tripId).ownMemberId ?? '');
  if (!member || !canEdit) {
    return null;
  }
  const travellers = listClaimOffers(state, member);
  return travellers.length > 0 ? (
    <ClaimOffer tripId={tripId} memberId={member.id} travellers={travellers} />
  ) : null;
}
