import { addDaysToDate, convertToWallClock, tripFieldsSchema } from '@daybyday/core';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  DateTimeField,
  FormField,
  FormTextField,
  ListRow,
  Screen,
  useDiscardPrompt,
  useFormSubmit,
  useShowToast,
  useZodForm,
} from '../../components';
import { formatCount, joinDetails, useFormatters } from '../../format';
import { useTripPlan } from '../../hooks/open-trip-hooks';
import { useUserData } from '../../hooks/session-hooks';
import { useNow } from '../../hooks/useNow';
import { resetToTabs } from '../../routes/actions';
import type { RouteProps } from '../../routes/routes';

const copyFormSchema = tripFieldsSchema.pick({ title: true, startDate: true });

export function DuplicateTripScreen({
  route,
  navigation,
}: RouteProps<'DuplicateTrip'>): ReactElement {
  const { trips } = useUserData();
  const plan = useTripPlan(route.params.tripId);
  const { formatDateRange } = useFormatters();
  const showToast = useShowToast();
  const today = convertToWallClock(useNow(), plan.timezone).date;
  const form = useZodForm(copyFormSchema, { title: plan.title, startDate: '' });
  const allowLeaving = useDiscardPrompt(form.formState.isDirty);

  const { submitForm, isSubmitting, errorBanner } = useFormSubmit(form, async (values) => {
    const tripId = await trips.duplicateTrip(plan.id, values);
    allowLeaving();
    navigation.dispatch(resetToTabs({ name: 'Itinerary', params: { tripId } }));
    showToast({ message: 'This is your new copy' });
  });

  function describeDates(startDate: string): string {
    const dayCount = plan.days.length;
    return joinDetails(
      formatCount(dayCount, 'day'),
      startDate &&
        formatDateRange(startDate, addDaysToDate(startDate, dayCount - 1), { hasYear: true }),
    );
  }

  const footer = (
    <>
      {errorBanner}
      <Button label="Duplicate" size="large" isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
  return (
    <Screen title="Duplicate trip" subtitle={plan.title} footer={footer}>
      <FormTextField control={form.control} name="title" label="Title" />
      <FormField
        control={form.control}
        name="startDate"
        render={(field) => (
          <DateTimeField
            {...field}
            mode="date"
            label="Start"
            hint={describeDates(field.value)}
            initialValue={today}
          />
        )}
      />
      <Card padding="rows">
        <ListRow
          icon={Check}
          title="Copied"
          subtitle="Days, events, notes, saved places, the packing list and to-dos."
        />
        <ListRow
          icon={Minus}
          tone="neutral"
          title="Left out"
          subtitle="Bookings, tickets, money, people, votes, comments and photos."
        />
      </Card>
    </Screen>
  );
}
