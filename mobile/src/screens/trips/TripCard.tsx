import type { Trip } from '@daybyday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Row, Stack, SyncBadge, Text, Touchable } from '../../components';
import { formatCount, joinDetails, useFormatters } from '../../format';
import { formatRoute } from '../../format/describe-route';
import { useTripStore } from '../../hooks/trip-list-hooks';
import { SPACING } from '../../theme';
import type { TripTiming } from './trip-timing';
import { TripCover } from './TripCover';

export interface TripCardProps {
  trip: Trip;
  timing: TripTiming;
}

const NO_BREAK_SPACE = '\u00a0';

export function TripCard({ trip, timing }: TripCardProps): ReactElement {
  const navigation = useNavigation();
  const { formatDateRange } = useFormatters();
  const routeText = useTripStore(({ summariesById }) =>
    formatRoute(summariesById.get(trip.id)?.stopNames ?? []),
  );
  const destinationText = routeText || trip.destination;
  return (
    <Touchable onPress={() => navigation.navigate('Itinerary', { tripId: trip.id })}>
      <Card padding="none">
        <TripCover trip={trip} />
        <Stack style={styles.details}>
          <Row align="flex-start">
            <Text variant="heading" numberOfLines={2} style={styles.title}>
              {trip.title}
            </Text>
            <SyncBadge tripId={trip.id} />
          </Row>
          {destinationText !== '' && destinationText !== trip.title && (
            <Text variant="caption" numberOfLines={2}>
              {destinationText}
            </Text>
          )}
          <Text variant="meta">
            {joinDetails(
              formatDateRange(trip.startDate, trip.endDate, timing),
              timing.label,
              // The default of 1 would be wrong once companions have joined.
              trip.travellers > 1 &&
                formatCount(trip.travellers, 'traveller').replace(' ', NO_BREAK_SPACE),
            )}
          </Text>
        </Stack>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  details: { rowGap: 2, padding: SPACING.lg, paddingTop: SPACING.md },
  title: { flex: 1 },
});
