import { z } from 'zod';
import { attachInputError, legOverrideSchema, type InputError } from '../schemas/index.ts';
import { parseDuration } from './parse-duration.ts';

function parseMinutes(text: string, context: z.RefinementCtx): number | null {
  const result = parseDuration(text);
  if (result.status === 'ok' && legOverrideSchema.shape.minutes.validate(result.minutes)) {
    return text === '' ? null : result.minutes;
  }
  const error: InputError = result.status === 'ok' ? { code: 'leg_too_long' } : result.error;
  context.addIssue({ code: 'custom', ...attachInputError(error) });
  return z.NEVER;
}

/** Reads a leg's mode and its typed duration into a `LegChoice`. */
export const legFormSchema = z.object({
  mode: legOverrideSchema.shape.mode,
  minutes: z.string().trim().transform(parseMinutes),
});
