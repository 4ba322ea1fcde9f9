import { countDaysBetween } from '@daybyday/core';
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';
import {
  Button,
  Screen,
  useDiscardPrompt,
  useFormSubmit,
  useZodForm,
  InvalidFieldHint,
} from '../../components';
import { usePlatform } from '../../platform/PlatformContext';
import { useUserData } from '../../hooks/session-hooks';
import type { RouteProps } from '../../routes/routes';
import type { RegionalSettings } from '../../platform/device-services';
import { isArea, listImpliedStops, listRouteChoices } from '../route/route-catalogue';
import { resetToNewTrip, StartButtons, type StartMode } from '../route/StartButtons';
import { useLoadRoutes } from '../route/useRouteCatalogue';
import { tripFormSchema, type TripFormValues } from './trip-form-schema';
import { TripForm } from './TripForm';
import { useResolveDestination } from './useResolveDestination';

function createDefaultValues({ timezone, currency }: RegionalSettings): TripFormValues {
  return {
    destination: '',
    destinationLat: null,
    destinationLng: null,
    destinationPlace: null,
    title: '',
    startDate: '',
    endDate: '',
    travellers: 1,
    interests: [],
    pace: 'normal',
    travelMode: 'transit',
    description: '',
    timezone,
    isTimezoneChosen: false,
    currency,
  };
}

export function NewTripScreen({ navigation }: RouteProps<'NewTrip'>): ReactElement {
  const { device } = usePlatform();
  const { trips } = useUserData();
  const resolveDestination = useResolveDestination();
  const [defaultValues] = useState(() => createDefaultValues(device.getRegionalSettings()));
  const [startMode, setStartMode] = useState<StartMode>();
  const [isDestinationFocused, setIsDestinationFocused] = useState(false);
  const form = useZodForm(tripFormSchema, defaultValues);
  const isFocused = useIsFocused();
  // Once the Route step has created the trip, it removes this screen from below itself.
  const allowLeaving = useDiscardPrompt(form.formState.isDirty && isFocused);
  const loadRoutes = useLoadRoutes();
  const pickedPlace = useWatch({ control: form.control, name: 'destinationPlace' });
  const { data: pickedRoutes = [] } = useQuery({
    queryKey: ['pickedRoutes', pickedPlace?.id],
    queryFn: pickedPlace ? () => loadRoutes(pickedPlace.id) : skipToken,
  });
  const offersRoutes = pickedPlace && pickedRoutes.length > 0 && isArea(pickedPlace, pickedRoutes);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  /** Creates the trip, unless the user asks for a route or its destination has some to offer. */
  async function submitTrip(values: TripFormValues, mode: StartMode | 'route'): Promise<void> {
    if (mode === 'guide' && values.destination === '') {
      form.setError(
        'destination',
        { message: "Tell the guide where you're going" },
        { shouldFocus: true },
      );
      return;
    }
    setStartMode(mode === 'route' ? undefined : mode);
    const {
      isTimezoneChosen,
      destinationPlace: place,
      ...fields
    } = await resolveDestination(values);
    const nightCount = countDaysBetween(fields.startDate, fields.endDate);
    const routes = place ? await loadRoutes(place.id).catch(() => []) : [];
    if (place && routes.length > 0 && isArea(place, routes)) {
      const [{ stops, travelMode }] = listRouteChoices(place, routes, nightCount);
      navigation.navigate('NewTripRoute', {
        fields: { ...fields, travelMode },
        stops,
        isTimezoneChosen,
      });
    } else if (mode === 'route') {
      const stops = place ? listImpliedStops(place, routes, nightCount) : [];
      navigation.navigate('NewTripRoute', { fields, stops, isTimezoneChosen });
    } else {
      const tripId = await trips.createTrip(fields);
      allowLeaving();
      navigation.dispatch(resetToNewTrip(tripId, mode));
    }
  }

  const { submitForm, isSubmitting, errorBanner } = useFormSubmit(form, submitTrip);
  const footer = (
    <>
      {errorBanner}
      <InvalidFieldHint errors={form.formState.errors} />
      {offersRoutes ? (
        <Button
          label="Choose a route"
          icon={Route}
          size="large"
          onPress={() => submitForm('route')}
        />
      ) : (
        <StartButtons busyMode={isSubmitting ? startMode : undefined} onStart={submitForm} />
      )}
    </>
  );
  const routeButton = !offersRoutes && (
    <Button
      label="Add more destinations"
      icon={Plus}
      variant="text"
      onPress={() => submitForm('route')}
    />
  );
  // Above the keyboard, the two buttons would cover the destination's suggestions.
  const isTypingDestination = isDestinationFocused && isKeyboardVisible;
  return (
    <Screen
      title="New trip"
      subtitle="The guide drafts, you decide"
      footer={!isTypingDestination && footer}
    >
      <TripForm
        form={form}
        routeButton={routeButton}
        onDestinationFocusChange={setIsDestinationFocused}
      />
    </Screen>
  );
}
