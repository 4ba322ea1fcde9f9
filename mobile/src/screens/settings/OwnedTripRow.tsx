import { listLiveRecords, type Trip } from '@daybyday/core';
import { useState, type ReactElement } from 'react';
import { transferOwnership } from '../../api/members';
import { ActionMenu, Button, ListRow, useBusyAction } from '../../components';
import { formatEmail } from '../../format';
import Crown from 'lucide-react-native/icons/crown';
import { useTrip } from '../../hooks/open-trip-hooks';
import { getMemberName } from '../people/member-text';
import { useMemberRequest } from '../people/useMemberRequest';

/** A trip that deleting the account would delete. A shared one can be handed to a companion. */
export function OwnedTripRow({ trip }: { trip: Trip }): ReactElement {
  const result = useTrip(trip.id);
  const sendMemberRequest = useMemberRequest(trip.id);
  const { runAction, isBusy } = useBusyAction();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (result.status !== 'ready') {
    return <ListRow title={trip.title} />;
  }
  const companions = listLiveRecords(result.trip.state.tripMember).filter(
    ({ status, role }) => status === 'active' && role !== 'owner',
  );
  if (companions.length === 0) {
    return <ListRow title={trip.title} subtitle="Only you" />;
  }
  const actions = companions.map((member) => ({
    label: getMemberName(member),
    description: formatEmail(member.inviteEmail),
    icon: Crown,
    onPress: () =>
      runAction(() =>
        sendMemberRequest(
          (apiClient) => transferOwnership(apiClient, member),
          `${getMemberName(member)} now owns ${trip.title}`,
        ),
      ),
  }));
  return (
    <>
      <ListRow
        title={trip.title}
        subtitle={`Also deleted for ${companions.map(getMemberName).join(', ')}`}
        action={
          <Button
            label="Transfer"
            aria-label={`Transfer ${trip.title}`}
            variant="tonal"
            isBusy={isBusy}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      <ActionMenu
        isOpen={isMenuOpen}
        title="Choose the new owner"
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
