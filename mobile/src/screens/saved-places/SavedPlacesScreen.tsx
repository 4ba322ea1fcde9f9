import { getPlaceKey, groupDayIndexesByPlace, listSavedPlaces, type Place } from '@daybyday/core';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactElement } from 'react';
import { Button, EmptyState, Row, Screen, ScreenList } from '../../components';
import { formatCount } from '../../format';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useTripPlan, useTripState } from '../../hooks/open-trip-hooks';
import type { RouteProps } from '../../routes/routes';
import { PlacePickerSheet } from '../place-picker/PlacePickerSheet';
import { DayPickerSheet } from '../place/DayPickerSheet';
import { SavedPlaceCard } from './SavedPlaceCard';
import { usePlaceActions } from '../place/usePlaceActions';

function getSaveTime({ fieldUpdatedAt, createdAt }: Place): number {
  return Date.parse(fieldUpdatedAt.savedByUser ?? createdAt);
}

export function SavedPlacesScreen({ route, navigation }: RouteProps<'SavedPlaces'>): ReactElement {
  const { tripId } = route.params;
  const plan = useTripPlan(tripId);
  const state = useTripState(tripId);
  const canEdit = useCanEdit(tripId);
  const { savePlace } = usePlaceActions(tripId);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [placeToPlan, setPlaceToPlan] = useState<Place | null>(null);
  const places = useMemo(
    () => listSavedPlaces(state).sort((first, second) => getSaveTime(second) - getSaveTime(first)),
    [state],
  );
  const dayIndexesByKey = useMemo(() => groupDayIndexesByPlace(plan), [plan]);
  const plannedCount = places.filter((place) => dayIndexesByKey.has(getPlaceKey(place))).length;
  const isEmpty = places.length === 0;

  const addButtons = (
    <Row>
      <Button
        label="Import"
        variant="surface"
        size="large"
        onPress={() => navigation.navigate('PlaceImport', { tripId })}
      />
      <Button
        label="Find a place"
        icon={Search}
        size="large"
        isFlexible
        onPress={() => setIsSearchOpen(true)}
      />
    </Row>
  );
  return (
    <Screen
      title="Saved places"
      subtitle={
        isEmpty ? plan.title : `${formatCount(places.length, 'place')} · ${plannedCount} planned`
      }
      body={isEmpty ? 'scroll' : 'fixed'}
      footer={canEdit && addButtons}
    >
      {isEmpty ? (
        <EmptyState
          icon={Bookmark}
          title="No saved places yet"
          message={
            canEdit
              ? 'Collect ideas here or import a list, and put them on a day when you know where they fit.'
              : 'Places that your companions save show up here.'
          }
        />
      ) : (
        <ScreenList
          data={places}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item: place }) => (
            <SavedPlaceCard
              place={place}
              dayIndexes={dayIndexesByKey.get(getPlaceKey(place))}
              onChooseDay={setPlaceToPlan}
            />
          )}
        />
      )}
      {isSearchOpen && (
        <PlacePickerSheet
          title="Save a place"
          scope={{ tripId }}
          onSelect={savePlace}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
      {placeToPlan && (
        <DayPickerSheet tripId={tripId} place={placeToPlan} onClose={() => setPlaceToPlan(null)} />
      )}
    </Screen>
  );
}
