import { useNavigation } from '@react-navigation/native';
import Luggage from 'lucide-react-native/icons/luggage';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTrip } from '../../hooks/open-trip-hooks';
import { useUserData } from '../../hooks/session-hooks';
import { resetToTabs } from '../../routes/actions';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { LoadingState } from '../LoadingState';
import { Screen, ScreenBannerContext } from '../screen/Screen';
import { SyncNoticeBanner } from './SyncNoticeBanner';

export interface TripGateProps {
  tripId: string;
  children: ReactNode;
}

/** Renders a trip's screen once the trip is loaded, and gives it the sync banner. */
export function TripGate({ tripId, children }: TripGateProps): ReactElement {
  const navigation = useNavigation();
  const { trips } = useUserData();
  const result = useTrip(tripId);
  const banner = useMemo(() => <SyncNoticeBanner tripId={tripId} />, [tripId]);

  // The Undo bar of another trip would seem to belong to this one.
  useEffect(() => {
    if (trips.store.getState().lastChange?.tripId !== tripId) {
      trips.dismissLastChange();
    }
  }, [trips, tripId]);

  if (result.status === 'ready') {
    return <ScreenBannerContext value={banner}>{children}</ScreenBannerContext>;
  }
  return (
    <Screen title="">
      {result.status === 'loading' && <LoadingState message="Opening your trip" />}
      {result.status === 'failed' && (
        <ErrorState
          title="Couldn't open this trip"
          message={result.errorMessage}
          onRetry={result.retry}
        />
      )}
      {result.status === 'missing' && (
        <EmptyState
          icon={Luggage}
          tone="neutral"
          title="Trip not available"
          message="It was deleted, or you aren't one of its travellers."
        >
          <Button
            label="See my trips"
            size="large"
            onPress={() => navigation.dispatch(resetToTabs())}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
