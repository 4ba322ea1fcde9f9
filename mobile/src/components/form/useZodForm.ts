import { getInputError } from '@daybyday/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { describeInputError } from '../../format/describe-input-error';

/** Returns a form that `schema` validates on submit, and again on each change after that. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const resolver = zodResolver(schema, {
    error: (issue) => describeInputError(getInputError(issue)),
  });
  return useForm<Input, unknown, Output>({ resolver, defaultValues });
}
