import { getParticipant, listClaimableParticipants, resolveParticipantId } from '@daybyday/core';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useState, type ReactElement } from 'react';
import { Button, Card, SectionHeader } from '../../components';
import { useLiveRecords, useTripState } from '../../hooks/open-trip-hooks';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { NamedTravellerRow } from './NamedTravellerRow';
import { TravellerNameSheet } from './TravellerNameSheet';

/** The part of People for travellers without an account. Unlike the members, it works offline. */
export function NamedTravellers({ tripId }: { tripId: string }): ReactElement {
  const state = useTripState(tripId);
  const canEdit = useCanEdit(tripId);
  const [isAdding, setIsAdding] = useState(false);
  const claimedTravellers = useLiveRecords(tripId, 'namedTraveller')
    .filter(({ id }) => resolveParticipantId(state, id) !== id)
    .map(({ id }) => getParticipant(state, id));
  const travellers = [...listClaimableParticipants(state), ...claimedTravellers];
  return (
    <>
      {travellers.length > 0 && (
        <>
          <SectionHeader title="Added by name" />
          <Card padding="rows">
            {travellers.map((traveller) => (
              <NamedTravellerRow key={traveller.id} tripId={tripId} traveller={traveller} />
            ))}
          </Card>
        </>
      )}
      {canEdit && (
        <Button
          label="Add by name"
          icon={UserPen}
          variant="outline"
          onPress={() => setIsAdding(true)}
        />
      )}
      <TravellerNameSheet tripId={tripId} isOpen={isAdding} onClose={() => setIsAdding(false)} />
    </>
  );
}
