import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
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
import { resetToTabs } from '../../routes/actions';
import type { RouteProps } from '../../routes/routes';
import type { RegionalSettings } from '../../platform/device-services';
import { tripFormSchema, type TripFormValues } from './trip-form-schema';
import { TripForm } from './TripForm';
import { useResolveDestination } from './useResolveDestination';

type StartMode = 'guide' | 'empty';

function createDefaultValues({ timezone, currency }: RegionalSettings): TripFormValues {
  return {
    destination: '',
    destinationLat: null,
    destinationLng: null,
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
  const allowLeaving = useDiscardPrompt(form.formState.isDirty);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  async function createTrip(values: TripFormValues, mode: StartMode): Promise<void> {
    if (mode === 'guide' && values.destination === '') {
      form.setError(
        'destination',
        { message: "Tell the guide where you're going" },
        { shouldFocus: true },
      );
      return;
    }
    setStartMode(mode);
    const { isTimezoneChosen, ...fields } = await resolveDestination(values);
    const tripId = await trips.createTrip(fields);
    allowLeaving();
    const itinerary = { name: 'Itinerary', params: { tripId } } as const;
    const guide = { name: 'Guide', params: { tripId, shouldDraft: true } } as const;
    navigation.dispatch(mode === 'guide' ? resetToTabs(itinerary, guide) : resetToTabs(itinerary));
  }

  const { submitForm, isSubmitting, errorBanner } = useFormSubmit(form, createTrip);
  const footer = (
    <>
      {errorBanner}
      <InvalidFieldHint errors={form.formState.errors} />
      <Button
        label="Build with guide"
        icon={Sparkles}
        size="large"
        isBusy={isSubmitting && startMode === 'guide'}
        onPress={() => submitForm('guide')}
      />
      <Button
        label="Start empty"
        variant="outline"
        size="large"
        isBusy={isSubmitting && startMode === 'empty'}
        onPress={() => submitForm('empty')}
      />
    </>
  );
  // Above the keyboard, the two buttons would cover the destination's suggestions.
  const isTypingDestination = isDestinationFocused && isKeyboardVisible;
  return (
    <Screen
      title="New trip"
      subtitle="The guide drafts, you decide"
      footer={!isTypingDestination && footer}
    >
      <TripForm form={form} onDestinationFocusChange={setIsDestinationFocused} />
    </Screen>
  );
}
