import { latitudeSchema, longitudeSchema } from '@daybyday/core';
import { z } from 'zod';

const THOUSANDS_SPACE = / (?=\d{3}\b)/g;

/** A number in a query string or a CSV cell, with a decimal point or comma. Blank is not zero. */
export const numberTextSchema = z
  .string()
  .trim()
  .overwrite((text) => text.normalize('NFKC').replace('−', '-').replace(',', '.'))
  .overwrite((text) => text.replace(THOUSANDS_SPACE, ''))
  .regex(/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i, 'must be a number')
  .transform(Number);

export const latitudeTextSchema = numberTextSchema.pipe(latitudeSchema);
export const longitudeTextSchema = numberTextSchema.pipe(longitudeSchema);
export const coordinatesTextSchema = z.object({
  lat: latitudeTextSchema,
  lng: longitudeTextSchema,
});
