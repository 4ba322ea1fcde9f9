import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import {
  Banner,
  Button,
  Screen,
  useDiscardPrompt,
  useFormSubmit,
  useRunAction,
  useShowToast,
  useZodForm,
  InvalidFieldHint,
} from '../../components';
import { useConfirm } from '../../hooks/useConfirm';
import { useTripPlan } from '../../hooks/open-trip-hooks';
import { useTripRole } from '../../hooks/trip-list-hooks';
import { useUserData } from '../../hooks/session-hooks';
import { resetToTabs } from '../../routes/actions';
import type { RouteProps } from '../../routes/routes';
import { tripFormSchema } from './trip-form-schema';
import { TripForm } from './TripForm';
import { useSaveTrip } from './useSaveTrip';

export function EditTripScreen({ route, navigation }: RouteProps<'EditTrip'>): ReactElement {
  const { trips } = useUserData();
  const plan = useTripPlan(route.params.tripId);
  const role = useTripRole(plan.id);
  const confirmAction = useConfirm();
  const runAction = useRunAction();
  const showToast = useShowToast();
  const [initialValues] = useState(() => tripFormSchema.parse(plan));
  const form = useZodForm(tripFormSchema, initialValues);
  const allowLeaving = useDiscardPrompt(form.formState.isDirty);
  const saveTrip = useSaveTrip(plan, initialValues);

  const { submitForm, isSubmitting, errorBanner } = useFormSubmit(form, async (values) => {
    if (await saveTrip(values)) {
      allowLeaving();
      navigation.goBack();
    }
  });

  async function deleteTrip(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete “${plan.title}”?`,
      message:
        "Its plan, bookings and photos are deleted for everyone on the trip. This can't be undone.",
      confirmLabel: 'Delete trip',
    });
    if (isConfirmed) {
      await trips.deleteTrip(plan.id);
      allowLeaving();
      navigation.dispatch(resetToTabs());
      showToast({ message: `Deleted ${plan.title}` });
    }
  }

  if (role === 'viewer' && !form.formState.isDirty) {
    return (
      <Screen title="Edit trip" subtitle={plan.title}>
        <Banner
          tone="neutral"
          message="You can view this trip. To edit it, ask its owner to make you an editor."
        />
      </Screen>
    );
  }
  const footer = (
    <>
      {errorBanner}
      <InvalidFieldHint errors={form.formState.errors} />
      <Button label="Save" size="large" isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
  return (
    <Screen title="Edit trip" subtitle={plan.title} footer={footer}>
      <TripForm form={form} />
      {role === 'owner' && (
        <Button
          label="Delete trip"
          icon={Trash}
          variant="destructive"
          onPress={() => runAction(deleteTrip)}
        />
      )}
    </Screen>
  );
}
