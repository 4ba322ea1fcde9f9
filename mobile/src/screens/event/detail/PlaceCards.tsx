import { isJourney, isRental, type LocalDate, type Place } from '@daybyday/core';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { Card, Row, Text } from '../../../components';
import { CardButton } from '../../../components/event';
import { useFormatters } from '../../../format';
import { useCanEdit } from '../../../hooks/trip-list-hooks';
import { useOpenDirections } from '../../../components/event/useOpenDirections';
import { PlaceSummary } from '../../saved-places/PlaceSummary';
import { useSaveToggle } from '../../place/useSaveToggle';
import { describePlaceHours } from '../../../format/describe-place';
import type { EventProps } from './event-props';

interface PlaceCardProps {
  place: Place;
  label?: string;
  /** The day whose opening hours are shown. */
  date?: LocalDate;
}

function SaveButton({ place }: { place: Place }): ReactElement {
  return <CardButton {...useSaveToggle(place.tripId, place)} />;
}

function PlaceCard({ place, label, date }: PlaceCardProps): ReactElement {
  const formatters = useFormatters();
  const canEdit = useCanEdit(place.tripId);
  const openDirections = useOpenDirections();
  return (
    <Card gap="md">
      {label && <Text variant="meta">{label}</Text>}
      <PlaceSummary
        place={place}
        meta={date && describePlaceHours(place, date, formatters)}
        date={date}
      />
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
  return place && <PlaceCard place={place} date={date} />;
}
