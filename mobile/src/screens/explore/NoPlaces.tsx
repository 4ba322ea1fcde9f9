import type { ExploreArea } from '@daybyday/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Compass from 'lucide-react-native/icons/compass';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import { Button, EmptyState, ErrorState, LoadingState } from '../../components';
import { usePlaceDownload } from '../../hooks/explore-hooks';
import { useIsOnline } from '../../hooks/sync-hooks';

export interface NoPlacesProps {
  tripId: string;
  area: ExploreArea;
  /** The day trips from `area`. */
  dayTrips: ExploreArea[];
  onChangeArea: (areaId: string) => void;
  onSearch: () => void;
}

function PendingDownload({ tripId, area }: NoPlacesProps): ReactElement {
  const { error, isFetching, refetch } = usePlaceDownload(tripId);
  const isOnline = useIsOnline();
  if (isFetching || !error) {
    return <LoadingState message={`Finding places in ${area.name}`} />;
  }
  return isOnline ? (
    <ErrorState
      title="Couldn't load places"
      message={getErrorMessage(error)}
      onRetry={() => refetch()}
    />
  ) : (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title="Not on this phone yet"
      message={`${area.name} downloads as soon as you're online, and then works without a connection.`}
    />
  );
}

export function NoPlaces(props: NoPlacesProps): ReactElement {
  const { area, dayTrips, onChangeArea, onSearch } = props;
  if (!area.places) {
    return <PendingDownload {...props} />;
  }
  const message =
    area.places.length > 0
      ? `We know of no such place in ${area.name}. Try another kind, or search by name.`
      : `We don't know ${area.name} well yet. You can add any place of your own to a day.`;
  return (
    <EmptyState icon={Compass} title="Nothing here yet" message={message}>
      {dayTrips.map(({ id, name }) => (
        <Button
          key={id}
          label={`Explore ${name}`}
          variant="tonal"
          onPress={() => onChangeArea(id)}
        />
      ))}
      <Button label="Search by name" icon={Search} variant="text" onPress={onSearch} />
    </EmptyState>
  );
}
