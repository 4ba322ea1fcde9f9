import CloudOff from 'lucide-react-native/icons/cloud-off';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import {
  Banner,
  Button,
  Card,
  ListRow,
  Screen,
  SectionHeader,
  Text,
  useBusyAction,
} from '../../components';
import { useAppServices } from '../../context/AppServicesContext';
import type { TripSummary } from '../../database/trip-types';
import { formatCount } from '../../format';
import { useConfirm } from '../../hooks/useConfirm';
import { useIsOnline } from '../../hooks/sync-hooks';
import { useTripSummaries } from '../../hooks/trip-list-hooks';
import { useUser, useUserData } from '../../hooks/session-hooks';
import type { RouteProps } from '../../routes/routes';
import { OwnedTripRow } from './OwnedTripRow';

function isOwnedTrip({ role }: TripSummary): boolean {
  return role === 'owner';
}

export function DeleteAccountScreen({ navigation }: RouteProps<'DeleteAccount'>): ReactElement {
  const { session } = useAppServices();
  const { sync, trips } = useUserData();
  const user = useUser();
  const isOnline = useIsOnline();
  const confirmAction = useConfirm();
  const { runAction, isBusy } = useBusyAction();
  const ownedTrips = useTripSummaries().filter(isOwnedTrip);

  async function deleteAccount(): Promise<void> {
    // The user may own a trip that this phone has not pulled. A failed sync must not block deletion.
    await sync.syncAllTrips().catch(() => undefined);
    const ownedCount = trips.store.getState().summaries.filter(isOwnedTrip).length;
    const tripsClause = ownedCount > 0 ? ` and the ${formatCount(ownedCount, 'trip')} you own` : '';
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
      <Card>
        <Text>
          This deletes your account, your guide conversations, and the trips you own with their
          photos and files. You also leave the trips you were invited to.
        </Text>
      </Card>
      <Card padding="rows">
        <ListRow
          icon={FolderArchive}
          title="Keep a copy first"
          subtitle="Export your trips, photos and tickets"
          hasChevron
          onPress={() => navigation.navigate('ArchiveExport')}
        />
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
