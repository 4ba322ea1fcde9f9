import type { LocalDate } from '@daybyday/core';
import { useState, type ReactElement } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { useFormatters } from '../../format';
import { PickerField, type PickerFieldProps } from './PickerField';

export interface DateTimeFieldProps extends Omit<PickerFieldProps, 'valueText' | 'onPress'> {
  mode: 'date' | 'time';
  /** A `LocalDate` or a `LocalTime`, according to `mode`. */
  value: string | null;
  /** Where the picker opens while `value` is null or empty. */
  initialValue: string;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  onChange: (value: string) => void;
}

export function DateTimeField({
  mode,
  value,
  initialValue,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = usePlatform();
  const { formatDayAndDate, formatTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = mode === 'date' ? formatDayAndDate : formatTime;
  return (
    <>
      <PickerField
        valueText={value ? formatValue(value) : null}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          value={value || initialValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={(pickedValue) => {
            setIsOpen(false);
            onChange(pickedValue);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
