import {
  buildLegOverrideOps,
  estimateTravelByMode,
  legFormSchema,
  type Leg,
  type LegChoice,
  type LegMode,
  type PlanEvent,
} from '@daybyday/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  BottomSheet,
  Button,
  FormField,
  FormTextField,
  SegmentedControl,
  Text,
  useConfirmedClose,
  useFormSubmit,
  useRunAction,
  useZodForm,
} from '../../components';
import { useFormatters } from '../../format';
import { useCommitForm } from '../../hooks/edit-hooks';

export interface EventLeg {
  /** The event that `leg` reaches. */
  event: PlanEvent;
  leg: Leg;
}

export interface LegSheetProps extends EventLeg {
  onClose: () => void;
}

const MODE_OPTIONS: { label: string; value: LegMode }[] = [
  { label: 'Walk', value: 'walk' },
  { label: 'Transit', value: 'transit' },
  { label: 'Car', value: 'drive' },
];

/** Replaces the estimate of one leg with another mode or with the user's own time. */
export function LegSheet({ event, leg, onClose }: LegSheetProps): ReactElement {
  const commitChangeSet = useCommitForm(event.tripId);
  const runAction = useRunAction();
  const { formatDuration } = useFormatters();
  const ownMinutes = leg.override?.minutes ?? null;
  const form = useZodForm(legFormSchema, {
    mode: leg.mode,
    minutes: ownMinutes === null ? '' : formatDuration(ownMinutes),
  });
  const mode = useWatch({ control: form.control, name: 'mode' });
  const estimate = estimateTravelByMode(leg.origin, leg.destination, mode);
  const { isDirty } = form.formState;
  const requestClose = useConfirmedClose(isDirty, onClose);

  async function saveChoice(choice: LegChoice | null): Promise<void> {
    await commitChangeSet({
      description: { code: 'leg_changed', name: event.title },
      buildOps: (state) => buildLegOverrideOps(state, event.id, leg, choice),
    });
    onClose();
  }

  const { submitForm, isSubmitting, errorBanner } = useFormSubmit(form, async (choice) =>
    isDirty ? saveChoice(choice) : onClose(),
  );

  return (
    <BottomSheet isOpen title="Getting there" onClose={requestClose}>
      <Text variant="caption">{`From ${leg.origin.name} to ${leg.destination.name}`}</Text>
      <FormField
        control={form.control}
        name="mode"
        render={(binding) => (
          <SegmentedControl label="Travel by" options={MODE_OPTIONS} {...binding} />
        )}
      />
      <FormTextField
        control={form.control}
        name="minutes"
        label="Travel time"
        placeholder={`About ${formatDuration(estimate.minutes)}`}
        hint="Leave it empty to use the estimate."
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
      />
      {errorBanner}
      <Button label="Save" size="large" isBusy={isSubmitting} onPress={submitForm} />
      {leg.override && (
        <Button
          label="Reset to automatic"
          variant="outline"
          size="large"
          onPress={() => runAction(() => saveChoice(null))}
        />
      )}
    </BottomSheet>
  );
}
