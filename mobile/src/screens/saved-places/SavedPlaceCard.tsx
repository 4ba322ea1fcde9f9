import type { Place } from '@daybyday/core';
import { dequal } from 'dequal';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Navigation from 'lucide-react-native/icons/navigation';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { Badge, Button, Card, IconButton, Row } from '../../components';
import { PlaceNote } from '../../components/place/PlaceNote';
import { PlaceVotes } from '../../components/place/PlaceVotes';
import { describePlannedDays } from '../../format/describe-place';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useOpenDirections } from '../../components/event/useOpenDirections';
import { PlaceSummary } from './PlaceSummary';
import { usePlaceActions } from '../place/usePlaceActions';

export interface SavedPlaceCardProps {
  place: Place;
  /** The days with an event at `place`; undefined if there is none. */
  dayIndexes: ReadonlySet<number> | undefined;
  onChooseDay: (place: Place) => void;
}

/** Its props are compared by value, because each new plan rebuilds `dayIndexes`. */
export const SavedPlaceCard = memo(function SavedPlaceCard({
  place,
  dayIndexes,
  onChooseDay,
}: SavedPlaceCardProps): ReactElement {
  const canEdit = useCanEdit(place.tripId);
  const { unsavePlace } = usePlaceActions(place.tripId);
  const openDirections = useOpenDirections();
  const directionsLabel = `Directions to ${place.name}`;
  const directionsProps = { icon: Navigation, onPress: () => openDirections(place) };
  return (
    <Card gap="md">
      <PlaceSummary place={place} />
      {dayIndexes && <Badge icon={Check} label={describePlannedDays(dayIndexes)} />}
      <PlaceNote tripId={place.tripId} place={place} />
      <PlaceVotes tripId={place.tripId} place={place} />
      {canEdit ? (
        <Row gap="xs">
          <Button
            label="Put on a day"
            aria-label={`Put on a day: ${place.name}`}
            icon={CalendarPlus}
            variant={dayIndexes ? 'outline' : 'tonal'}
            isFlexible
            onPress={() => onChooseDay(place)}
          />
          <IconButton label={directionsLabel} {...directionsProps} />
          <IconButton
            icon={Trash}
            label={`Remove ${place.name}`}
            onPress={() => unsavePlace(place)}
          />
        </Row>
      ) : (
        <Button
          label="Directions"
          aria-label={directionsLabel}
          variant="tonal"
          {...directionsProps}
        />
      )}
    </Card>
  );
}, dequal);
