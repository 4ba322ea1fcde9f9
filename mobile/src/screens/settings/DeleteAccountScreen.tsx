import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Banner, Button, Card, Screen, SectionHeader, Text, useBusyAction } from '../../components';
import { useAppServices } from '../../context/AppServicesContext';
import { formatCount } from '../../format';
import { useConfirm } from '../../hooks/useConfirm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTripSummaries } from '../../hooks/useTripSummaries';
import { useUser } from '../../hooks/useUser';
import { OwnedTripRow } from './OwnedTripRow';

export function DeleteAccountScreen(): ReactElement {
  const { session } = useAppServices();
  const user = useUser();
  const isOnline = useIsOnline();
  const confirmAction = useConfirm();
  const { runAction, isBusy } = useBusyAction();
  const ownedTrips = useTripSummaries().filter(({ role }) => role === 'owner');

  async function deleteAccount(): Promise<void> {
    const tripsClause =
      ownedTrips.length > 0 ? ` and the ${formatCount(ownedTrips.length, 'trip')} you own` : '';
    const isConfirmed = await confirmAction({
      title: 'Delete your account?',
      message: `Your account${tripsClause} will be deleted for good. This can't be undone.`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      await session.deleteAccount();
    }
  }

  const footer = (
    <Button
      label="Delete my account"
      icon={Trash}
      variant="destructive"
      size="large"
      isBusy={isBusy}
      isDisabled={!isOnline}
      onPress={() => runAction(deleteAccount)}
    />
  );
  return (
    <Screen title="Delete account" subtitle={user.email} footer={footer}>
      {!isOnline && <Banner icon={CloudOff} message="Deleting your account needs a connection." />}
      <Card gap="sm">
        <Text>
          This deletes your account, your guide conversations, and the trips you own with their
          photos and files. You also leave the trips you were invited to.
        </Text>
        <Text color="textSecondary">To keep a copy, use Export all data in Settings first.</Text>
      </Card>
      {ownedTrips.length > 0 && (
        <>
          <SectionHeader title="Trips that will be deleted" />
          <Card padding="rows">
            {ownedTrips.map(({ trip }) => (
              <OwnedTripRow key={trip.id} trip={trip} />
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}
