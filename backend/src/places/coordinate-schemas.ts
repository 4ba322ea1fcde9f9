import { latitudeSchema, longitudeSchema } from '@daybyday/core';
import { z } from 'zod';

/** A number in a query string or a CSV cell, with a decimal point or comma. Blank is not zero. */
export const numberTextSchema = z
  .string()
  .trim()
  .overwrite((text) => text.replace('−', '-').replace(',', '.'))
  .regex(/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i, 'must be a number')
  .transform(Number);

export const latitudeTextSchema = numberTextSchema.pipe(latitudeSchema);
export const longitudeTextSchema = numberTextSchema.pipe(longitudeSchema);
