import { findNearbyTimezone, type Coordinates, type PlaceSelection } from '@daybyday/core';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, FormField, FormTextField, useFormSubmit } from '../../components';
import { usePlatform } from '../../platform/PlatformContext';
import { useIsOnline } from '../../hooks/sync-hooks';
import { useTripState } from '../../hooks/open-trip-hooks';
import { SPACING } from '../../theme';
import type { CustomPlaceFormHandle } from './custom-place-schema';
import { PinMap } from './PinMap';

export interface CustomPlaceFormProps {
  tripId: string;
  form: CustomPlaceFormHandle;
  center: Coordinates | null;
  onSelect: (selection: PlaceSelection) => void;
}

export function CustomPlaceForm({
  tripId,
  form,
  center,
  onSelect,
}: CustomPlaceFormProps): ReactElement {
  const { config } = usePlatform();
  const state = useTripState(tripId);
  const hasMap = useIsOnline() && config.hasMapsKey;
  const { control } = form;
  const { submitForm } = useFormSubmit(form, async ({ coordinates, ...fields }) =>
    onSelect({
      place: {
        providerPlaceId: null,
        ...fields,
        ...coordinates,
        timezone: findNearbyTimezone(state, coordinates),
      },
    }),
  );
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
        <FormTextField control={control} name="address" label="Address" placeholder="Optional" />
        <FormTextField
          control={control}
          name="coordinates"
          label="Coordinates or map link"
          placeholder="38.7139, -9.1335"
          hint={hasMap ? 'Or tap the map to drop a pin.' : 'Copy them from your maps app.'}
          autoCapitalize="none"
          autoCorrect={false}
        />
        {hasMap && (
          <FormField
            control={control}
            name="coordinates"
            render={({ value, onChange }) => (
              <PinMap center={center} coordinatesText={value} onChange={onChange} />
            )}
          />
        )}
      </ScrollView>
      <Button label="Use this place" size="large" onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexGrow: 1, gap: SPACING.md },
});
