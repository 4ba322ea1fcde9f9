import { JOIN_BUTTON_LABEL } from '@daybyday/core';
import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Luggage from 'lucide-react-native/icons/luggage';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  LoadingState,
  Screen,
  ScreenBannerContext,
  ScreenList,
  SectionHeader,
  SyncNoticeBanner,
  useBusyAction,
} from '../../components';
import { useIsFirstSyncRunning, useSyncErrorMessage } from '../../hooks/sync-hooks';
import { useNow } from '../../hooks/useNow';
import { useTrips } from '../../hooks/trip-list-hooks';
import { useIsEmailConfirmed, useUserData } from '../../hooks/session-hooks';
import { SPACING } from '../../theme';
import { EmailBanner } from '../auth/EmailBanner';
import { getTripTiming } from './trip-timing';
import { TripCard, type TripCardProps } from './TripCard';

/** A string is a section's title. */
type TripListItem = TripCardProps | string;

function JoinButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label={JOIN_BUTTON_LABEL}
      variant="text"
      size="large"
      onPress={() => navigation.navigate('JoinTrip')}
    />
  );
}

function NewTripButton({ size }: { size?: 'large' }): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="New trip"
      icon={Plus}
      size={size}
      onPress={() => navigation.navigate('NewTrip')}
    />
  );
}

function RetryButton(): ReactElement {
  const { sync } = useUserData();
  const { runAction, isBusy } = useBusyAction();
  return (
    <Button
      label="Try again"
      variant="text"
      size="large"
      isBusy={isBusy}
      onPress={() => runAction(() => sync.syncAllTrips())}
    />
  );
}

function EmptyTripList(): ReactElement {
  const isFirstSyncRunning = useIsFirstSyncRunning();
  const errorMessage = useSyncErrorMessage();
  if (isFirstSyncRunning) {
    return <LoadingState message="Looking for your trips" />;
  }
  if (errorMessage) {
    return (
      <EmptyState icon={CloudOff} tone="neutral" title="Couldn't load trips" message={errorMessage}>
        <NewTripButton size="large" />
        <RetryButton />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Luggage}
      title="No trips yet"
      message="Say where and when. The guide drafts each day, and you keep what you like."
    >
      <NewTripButton size="large" />
      <JoinButton />
    </EmptyState>
  );
}

function TripList({ cards }: { cards: TripCardProps[] }): ReactElement {
  const { sync, trips } = useUserData();
  const { runAction, isBusy: isRefreshing } = useBusyAction();
  const isEmailConfirmed = useIsEmailConfirmed();
  const upcomingCards = cards.filter(({ timing }) => !timing.isPast);
  const pastCards = cards.filter(({ timing }) => timing.isPast).reverse();
  const items: TripListItem[] =
    pastCards.length > 0 ? [...upcomingCards, 'Past', ...pastCards] : upcomingCards;

  /** Reads the trip that is most likely opened next. Its own screen reports a failure. */
  function preloadNextTrip(): void {
    Promise.allSettled(upcomingCards.slice(0, 1).map(({ trip }) => trips.loadTrip(trip.id)));
  }

  return (
    <Screen
      title="Trips"
      subtitle={`${upcomingCards.length || 'None'} upcoming`}
      action={<NewTripButton />}
      body="fixed"
    >
      <ScreenList
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.trip.id)}
        getItemType={(item) => typeof item}
        renderItem={({ item }) =>
          typeof item === 'string' ? <SectionHeader title={item} /> : <TripCard {...item} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={isEmailConfirmed ? null : EmailBanner}
        ListHeaderComponentStyle={styles.listHeader}
        ListFooterComponent={JoinButton}
        onLoad={preloadNextTrip}
        refreshing={isRefreshing}
        onRefresh={() => runAction(() => sync.syncAllTrips())}
      />
    </Screen>
  );
}

export function TripsScreen(): ReactElement {
  const now = useNow();
  const isEmailConfirmed = useIsEmailConfirmed();
  const cards = useTrips().map((trip) => ({ trip, timing: getTripTiming(trip, now) }));
  return (
    <ScreenBannerContext value={<SyncNoticeBanner />}>
      {cards.length === 0 ? (
        <Screen title="Trips">
          {!isEmailConfirmed && <EmailBanner />}
          <EmptyTripList />
        </Screen>
      ) : (
        <TripList cards={cards} />
      )}
    </ScreenBannerContext>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: SPACING.md },
});
