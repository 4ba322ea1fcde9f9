import type { EventKind } from '@daybyday/core';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { usePlatform } from '../../../platform/PlatformContext';
import { getDateTimeInput, type DateTimeInputName } from './date-time-inputs';
import { EventPlacePicker, type PlaceFieldName } from './PlaceFields';
import type { EventFormProps } from './useEventForm';

export type EntryStep = PlaceFieldName | DateTimeInputName | 'confirmationCode';

interface GuidedEntryProps extends EventFormProps {
  steps: EntryStep[];
  onChangeSteps: (steps: EntryStep[]) => void;
}

/** iOS cannot present a sheet while the previous one is still fading out. */
const STEP_DELAY_MS = Platform.OS === 'ios' ? 500 : 0;

const JOURNEY_STEPS: EntryStep[] = ['place', 'endPlace', 'startTime', 'arrivalTime'];
const STEPS_BY_KIND: Partial<Record<EventKind, EntryStep[]>> = {
  flight: [...JOURNEY_STEPS, 'confirmationCode'],
  transport: JOURNEY_STEPS,
  lodging: ['place', 'checkOutDate', 'confirmationCode'],
  rental: ['place', 'startTime', 'returnDate', 'returnTime', 'confirmationCode'],
};

export function listEntrySteps(kind: EventKind): EntryStep[] {
  return STEPS_BY_KIND[kind] ?? [];
}

/** Opens the picker of the first of `steps`. An answer leads to the next, and closing ends them. */
export function GuidedEntry({ form, steps, onChangeSteps }: GuidedEntryProps): ReactElement | null {
  const { DateTimePicker } = usePlatform();
  const [isOpen, setIsOpen] = useState(false);
  const [step, ...laterSteps] = steps;

  const startStep = useEffectEvent(() => {
    if (step === 'confirmationCode') {
      form.setFocus(step);
      onChangeSteps(laterSteps);
    } else {
      Keyboard.dismiss();
      setIsOpen(true);
    }
  });

  useEffect(() => {
    const timer = setTimeout(startStep, STEP_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isOpen || step === 'confirmationCode') {
    return null;
  }
  if (step === 'place' || step === 'endPlace') {
    return (
      <EventPlacePicker
        form={form}
        name={step}
        onClose={() => onChangeSteps([])}
        onPicked={() => onChangeSteps(laterSteps)}
      />
    );
  }
  const { label, value, initialValue, onChange, ...limits } = getDateTimeInput(form, step);
  return (
    <DateTimePicker
      {...limits}
      title={label}
      value={step === 'checkOutDate' ? initialValue : (value ?? initialValue)}
      onConfirm={(pickedValue) => {
        onChange(pickedValue);
        onChangeSteps(laterSteps);
      }}
      onCancel={() => onChangeSteps([])}
    />
  );
}
