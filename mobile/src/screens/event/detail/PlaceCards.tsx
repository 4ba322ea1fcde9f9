import { findTripPlace, isJourney, isRental, type Place } from '@daybyday/core';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { Card, Row, Text } from '../../../components';
import { CardButton } from '../../../components/event';
import { useFormatters } from '../../../format';
import { useCanEdit } from '../../../hooks/trip-list-hooks';
import { useOpenDirections } from '../../../components/event/useOpenDirections';
import { useTripState } from '../../../hooks/open-trip-hooks';
import { PlaceSummary } from '../../saved-places/PlaceSummary';
import { usePlaceActions } from '../../saved-places/usePlaceActions';
import { describePlaceHours } from '../../../format/describe-place';
import type { EventProps } from './event-props';

interface PlaceCardProps {
  place: Place;
  label?: string;
  hoursText?: string;
}

function SaveButton({ place }: { place: Place }): ReactElement {
  const { savePlace, unsavePlace } = usePlaceActions(place.tripId);
  const isSaved = findTripPlace(useTripState(place.tripId), place)?.savedByUser ?? false;
  return (
    <CardButton
      role="checkbox"
      aria-checked={isSaved}
      aria-label={`Save ${place.name}`}
      label={isSaved ? 'Saved' : 'Save'}
      icon={isSaved ? BookmarkCheck : Bookmark}
      variant={isSaved ? 'tonal' : 'outline'}
      onPress={() => (isSaved ? unsavePlace(place) : savePlace(place))}
    />
  );
}

function PlaceCard({ place, label, hoursText }: PlaceCardProps): ReactElement {
  const canEdit = useCanEdit(place.tripId);
  const openDirections = useOpenDirections();
  return (
    <Card gap="md">
      {label && <Text variant="meta">{label}</Text>}
      <PlaceSummary place={place} meta={hoursText} />
      <Row shouldWrap align="stretch">
        <CardButton
          label="Directions"
          aria-label={`Directions to ${place.name}`}
          icon={Navigation}
          variant="tonal"
          onPress={() => openDirections(place)}
        />
        {canEdit && <SaveButton place={place} />}
      </Row>
    </Card>
  );
}

export function PlaceCards({ event }: EventProps): ReactElement | null {
  const formatters = useFormatters();
  const { place, date } = event;
  if (isJourney(event)) {
    const [label, endLabel] = isRental(event) ? ['Pick up at', 'Return at'] : ['From', 'To'];
    const endPlace = isRental(event) ? event.returnPlace : event.endPlace;
    return (
      <>
        {place && <PlaceCard label={label} place={place} />}
        {endPlace && <PlaceCard label={endLabel} place={endPlace} />}
      </>
    );
  }
  return (
    place && <PlaceCard place={place} hoursText={describePlaceHours(place, date, formatters)} />
  );
}
