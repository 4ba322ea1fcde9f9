import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Luggage from 'lucide-react-native/icons/luggage';
import type { ReactElement } from 'react';
import { findFileSizeError } from '../../api/media';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  LoadingState,
  Screen,
  SectionHeader,
} from '../../components';
import { joinDetails, useFormatters } from '../../format';
import { useIsFirstSyncRunning } from '../../hooks/sync-hooks';
import { useNow } from '../../hooks/useNow';
import { useTripSummaries } from '../../hooks/trip-list-hooks';
import type { RouteProps } from '../../routes/routes';
import { isMapShare } from '../place-import/is-map-share';
import { getTripTiming } from '../trips/trip-timing';

const MAX_EXCERPT_LENGTH = 80;

function getExcerpt(text: string): string {
  const excerpt = text.trim().slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ');
  return text.trim().length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

/** The trips that the user can edit, with past ones last. */
function TripChoice({ route, navigation }: RouteProps<'ShareTarget'>): ReactElement {
  const { formatDateRange } = useFormatters();
  const isFirstSyncRunning = useIsFirstSyncRunning();
  const now = useNow();
  const targetName = isMapShare(route.params.share) ? 'PlaceImport' : 'Guide';
  const choices = useTripSummaries()
    .filter(({ role }) => role !== 'viewer')
    .map(({ trip }) => ({ trip, timing: getTripTiming(trip, now) }))
    .sort((first, second) => Number(first.timing.isPast) - Number(second.timing.isPast));

  if (choices.length === 0 && isFirstSyncRunning) {
    return <LoadingState message="Getting your trips" />;
  }
  if (choices.length === 0) {
    return (
      <EmptyState
        icon={Luggage}
        title="No trip to add it to"
        message="Create the trip first, then share this again."
      >
        <Button label="New trip" size="large" onPress={() => navigation.navigate('NewTrip')} />
      </EmptyState>
    );
  }
  return (
    <>
      <SectionHeader title="Which trip is it for?" />
      <Card padding="rows">
        {choices.map(({ trip, timing }) => (
          <ListRow
            key={trip.id}
            icon={Luggage}
            tone={timing.isPast ? 'neutral' : 'accent'}
            title={trip.title}
            subtitle={trip.destination === trip.title ? undefined : trip.destination}
            meta={joinDetails(formatDateRange(trip.startDate, trip.endDate, timing), timing.label)}
            hasChevron
            onPress={() => navigation.replace(targetName, { tripId: trip.id, ...route.params })}
          />
        ))}
      </Card>
    </>
  );
}

export function ShareTargetScreen(props: RouteProps<'ShareTarget'>): ReactElement {
  const { share } = props.route.params;
  const isMap = isMapShare(share);
  const sizeError = share.kind === 'file' && findFileSizeError(share.file);
  if (sizeError) {
    return (
      <Screen title="Add to a trip">
        <EmptyState
          icon={FileX}
          tone="error"
          title="File too large"
          message={`${sizeError} ${isMap ? 'Export the map without its tracks and photos.' : 'Try a screenshot of the booking.'}`}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Add to a trip"
      subtitle={isMap ? 'You choose which places to save' : 'The guide reads it, you decide'}
    >
      <Card padding="rows">
        {share.kind === 'file' ? (
          <ListRow icon={FileText} title={share.file.name} />
        ) : (
          <ListRow icon={FileText} title="Shared text" subtitle={getExcerpt(share.text)} />
        )}
      </Card>
      <TripChoice {...props} />
    </Screen>
  );
}
