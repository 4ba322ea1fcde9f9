import {
  findFreeTimeOffer,
  getPlaceKey,
  listAreaPlaces,
  type Agenda,
  type Instant,
  type NearbyVisit,
  type TripPlan,
} from '@daybyday/core';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { Button, Card, IconButton, ListRow, SectionHeader } from '../../components';
import { getPlaceIcon } from '../../components/event';
import { useFormatters } from '../../format';
import { describePlaceHours, describeVisitLength } from '../../format/describe-place';
import { useExploreAreas } from '../../hooks/explore-hooks';
import { useTripState } from '../../hooks/open-trip-hooks';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { usePlaceActions } from '../place/usePlaceActions';
import { usePlaceSheet } from '../place/usePlaceSheet';
import { useSavedPlaces } from '../place/useSavedPlaces';
import { useFocusedValue } from './useFocusedValue';

export interface FreeTimeCardProps {
  plan: TripPlan;
  agenda: Agenda;
  now: Instant;
}

/** Offers places that are open nearby while the traveller has a free hour. */
export function FreeTimeCard({ plan, agenda, now }: FreeTimeCardProps): ReactElement {
  const { id: tripId } = plan;
  const navigation = useNavigation();
  const formatters = useFormatters();
  const canEdit = useCanEdit(tripId);
  const { addVisit } = usePlaceActions(tripId);
  const { openPlace, placeSheet } = usePlaceSheet({ tripId, date: agenda.date });
  const areas = useExploreAreas(plan);
  const savedPlaceByKey = useSavedPlaces(useFocusedValue(useTripState(tripId)));
  const offer = useMemo(() => {
    const savedKeys = new Set(savedPlaceByKey.keys());
    return findFreeTimeOffer(plan, { agenda, now, places: listAreaPlaces(areas), savedKeys });
  }, [plan, agenda, now, areas, savedPlaceByKey]);

  function renderVisit({ place, travel, event }: NearbyVisit): ReactElement {
    const distanceText = formatters.formatDistance(travel.distanceM);
    const lengthText = describeVisitLength(place, formatters);
    const hoursText = describePlaceHours(place, agenda.date, formatters);
    return (
      <ListRow
        key={getPlaceKey(place)}
        icon={getPlaceIcon(place)}
        title={place.name}
        subtitle={`${distanceText} from ${offer?.originName ?? 'the centre'}`}
        meta={[lengthText && `Takes ${lengthText}`, hoursText].filter(Boolean).join('\n')}
        action={
          canEdit && (
            <IconButton
              icon={Plus}
              label={`Add ${place.name} now`}
              variant="tonal"
              onPress={() => addVisit(event, agenda.day)}
            />
          )
        }
        onPress={() => openPlace(place)}
      />
    );
  }

  return (
    <>
      {offer && (
        <>
          <SectionHeader
            title={
              offer.endTime ? `Free until ${formatters.formatTime(offer.endTime)}` : 'Open nearby'
            }
          />
          <Card padding="rows">
            {offer.visits.map(renderVisit)}
            <Button
              label="Explore more"
              variant="text"
              onPress={() => navigation.navigate('Explore', { tripId })}
            />
          </Card>
        </>
      )}
      {placeSheet}
    </>
  );
}
