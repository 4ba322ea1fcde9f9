import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

/** The props that connect any of the kit's fields to a form. */
export interface FieldBinding<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
}

export interface FormFieldProps<Input extends FieldValues, Name extends FieldPath<Input>, Output> {
  control: Control<Input, unknown, Output>;
  name: Name;
  render: (binding: FieldBinding<FieldPathValue<Input, Name>>) => ReactElement;
}

export function FormField<Input extends FieldValues, Name extends FieldPath<Input>, Output>({
  control,
  name,
  render,
}: FormFieldProps<Input, Name, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return render({ value: field.value, error: fieldState.error?.message, onChange: field.onChange });
}

export interface FormTextFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  keyof FieldBinding<string> | 'ref' | 'onBlur'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string | null | undefined>;
}

/** A `TextField` that the form can focus, which it does for the first invalid field. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onChange={field.onChange}
      onBlur={field.onBlur}
      {...props}
    />
  );
}
