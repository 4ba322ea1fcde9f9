import {
  findNearbyTimezone,
  getTripPlan,
  listTripTowns,
  type Coordinates,
  type PlaceInput,
} from '@daybyday/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, FormField, FormTextField, TextField, useFormSubmit } from '../../components';
import { usePlatform } from '../../platform/PlatformContext';
import { useIsOnline } from '../../hooks/sync-hooks';
import { useTripState } from '../../hooks/open-trip-hooks';
import { SPACING } from '../../theme';
import { findCoordinates, type CustomPlaceFormHandle } from './custom-place-schema';
import { PinMap } from './PinMap';
import { TownField } from './TownField';

export interface CustomPlaceFormProps {
  tripId: string;
  form: CustomPlaceFormHandle;
  center: Coordinates | null;
  submitLabel: string;
  onSubmit: (place: PlaceInput) => Promise<void> | void;
}

export function CustomPlaceForm({
  tripId,
  form,
  center,
  submitLabel,
  onSubmit,
}: CustomPlaceFormProps): ReactElement {
  const { config } = usePlatform();
  const state = useTripState(tripId);
  const hasMap = useIsOnline() && config.hasMapsKey;
  const { control } = form;
  const [pin, locationText] = useWatch({ control, name: ['pin', 'locationText'] });
  const hasTypedCoordinates = findCoordinates(locationText) !== null;
  const { submitForm, isSubmitting, errorBanner } = useFormSubmit(form, async (place) =>
    onSubmit({ ...place, timezone: place.timezone ?? findNearbyTimezone(state, place) }),
  );

  /** Text with other coordinates would lead Directions away from the pin. */
  function changePin(nextPin: Coordinates | null): void {
    form.setValue('pin', nextPin, { shouldDirty: true });
    if (hasTypedCoordinates) {
      form.setValue('locationText', '');
    }
  }

  function readPin(text: string): void {
    form.setValue('pin', findCoordinates(text) ?? (hasTypedCoordinates ? null : pin));
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
        <FormTextField control={control} name="address" label="Address" placeholder="Optional" />
        <FormField
          control={control}
          name="locationText"
          render={({ onChange, ...binding }) => (
            <TextField
              {...binding}
              label="Map link or coordinates"
              placeholder="Optional"
              hint={`Share the place from your maps app${hasMap ? ', or tap the map to drop a pin' : ''}.`}
              autoCapitalize="none"
              autoCorrect={false}
              onChange={(text) => {
                readPin(text);
                onChange(text);
              }}
            />
          )}
        />
        {!pin && (
          <FormField
            control={control}
            name="town"
            render={(binding) => (
              <TownField
                {...binding}
                tripTowns={listTripTowns(getTripPlan(state))}
                center={center}
              />
            )}
          />
        )}
        {hasMap && <PinMap center={center} pin={pin} onChange={changePin} />}
        {pin && <Button label="Remove the pin" variant="text" onPress={() => changePin(null)} />}
      </ScrollView>
      {errorBanner}
      <Button label={submitLabel} size="large" isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexGrow: 1, gap: SPACING.md },
});
