import {
  convertGazetteerPlace,
  createId,
  findShortestDetourIndex,
  insertStop,
  MAX_TRIP_DAYS,
  sumNights,
  TRAVEL_MODES,
  type LocalDate,
  type PlaceInput,
  type TravelMode,
} from '@daybyday/core';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Chip, ChipGroup, Field } from '../../components';
import { SPACING } from '../../theme';
import { DestinationSheet } from './DestinationSheet';
import {
  hasSamePlaces,
  listOftenAdded,
  listRouteChoices,
  type RouteCatalogue,
} from './route-catalogue';
import { createRouteForm, type RouteForm } from './route-form';
import { StopList } from './StopList';

export interface RouteFieldsProps {
  form: RouteForm;
  catalogue: RouteCatalogue;
  startDate: LocalDate;
  tripNightCount: number;
  canEdit: boolean;
  onChange: (form: RouteForm) => void;
}

const DEFAULT_NIGHT_COUNT = 2;
const TRAVEL_MODE_LABELS: Record<TravelMode, string> = {
  transit: 'Public transport',
  car: 'By car',
};

function RouteChoices({
  form,
  catalogue: { place, routes },
  tripNightCount,
  onChange,
}: RouteFieldsProps): ReactElement | null {
  const choices = place ? listRouteChoices(place, routes, tripNightCount) : [];
  if (choices.length === 0) {
    return null;
  }
  return (
    <ChipGroup role="radiogroup" aria-label="Suggested routes">
      {choices.map(({ label, stops, travelMode }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          isSelected={hasSamePlaces(stops, form.stops)}
          onPress={() => onChange(createRouteForm(stops, travelMode))}
        />
      ))}
    </ChipGroup>
  );
}

export function RouteFields(props: RouteFieldsProps): ReactElement {
  const { form, catalogue, startDate, tripNightCount, canEdit, onChange } = props;
  const [isSearching, setIsSearching] = useState(false);
  const oftenAdded = canEdit ? listOftenAdded(catalogue, form.stops) : [];

  function addStop(place: PlaceInput, index: number): void {
    const destination = catalogue.destinations.find(
      (candidate) => candidate.place.id === place.providerPlaceId,
    );
    const nightCount = destination?.typicalNightCount ?? DEFAULT_NIGHT_COUNT;
    const stop = { key: createId(), place, nightCount };
    onChange({ ...form, stops: insertStop(form.stops, stop, index, tripNightCount) });
  }

  return (
    <>
      {canEdit && <RouteChoices {...props} />}
      <Card style={styles.card}>
        <StopList
          form={form}
          catalogue={catalogue}
          startDate={startDate}
          canEdit={canEdit}
          canAddNight={sumNights(form.stops) < MAX_TRIP_DAYS - 1}
          onChange={(stops) => onChange({ ...form, stops })}
        />
        {canEdit && (
          <Button
            label="Add a destination"
            icon={Plus}
            variant="text"
            onPress={() => setIsSearching(true)}
          />
        )}
      </Card>
      {oftenAdded.length > 0 && (
        <Field label="Often added">
          <ChipGroup>
            {oftenAdded.map(({ id, place }) => (
              <Chip
                key={id}
                icon={Plus}
                label={place.name}
                aria-label={`Add ${place.name}`}
                onPress={() =>
                  addStop(convertGazetteerPlace(place), findShortestDetourIndex(form.stops, place))
                }
              />
            ))}
          </ChipGroup>
        </Field>
      )}
      <Field label="Getting around">
        <ChipGroup role="radiogroup" aria-label="Getting around">
          {TRAVEL_MODES.map((travelMode) => (
            <Chip
              key={travelMode}
              role="radio"
              label={TRAVEL_MODE_LABELS[travelMode]}
              isSelected={travelMode === form.travelMode}
              isDisabled={!canEdit}
              onPress={() => onChange({ ...form, travelMode })}
            />
          ))}
        </ChipGroup>
      </Field>
      {isSearching && (
        <DestinationSheet
          stops={form.stops}
          catalogue={catalogue}
          onSelect={(place) => addStop(place, form.stops.length)}
          onClose={() => setIsSearching(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, paddingLeft: SPACING.xs },
});
