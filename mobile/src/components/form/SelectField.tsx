import { useState, type ReactElement } from 'react';
import { PickerField, type PickerFieldProps } from './PickerField';
import { SelectSheet, type SelectSheetProps } from './SelectSheet';

export interface SelectFieldProps<Value>
  extends
    Omit<PickerFieldProps, 'valueText' | 'onPress'>,
    Pick<SelectSheetProps<Value>, 'options' | 'value' | 'onChange'> {}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        hasChevron
        valueText={selectedOption?.label ?? null}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <SelectSheet
        isOpen={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
