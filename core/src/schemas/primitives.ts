import { z } from 'zod';
import { MAX_AMOUNT_MINOR, MAX_NOTE_LENGTH } from '../limits.ts';
import { isValidTimezone, WEEKDAYS } from '../time/index.ts';
import { attachInputError, type InputError } from './input-error.ts';

/** PostgreSQL cannot store NUL or an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

const TIME_RANGE = String.raw`([01]\d|2[0-3]):[0-5]\d-(([01]\d|2[0-3]):[0-5]\d|24:00)`;
const DAY_HOURS = new RegExp(`^(closed|${TIME_RANGE}(,${TIME_RANGE}){0,7})$`);

/** Without `abort`, zod runs every later check on a text of any length. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { abort: true })
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      attachInputError({ code: 'unstorable_character' }),
    );
}

export function createRequiredTextSchema(maxLength: number, emptyError: InputError): z.ZodString {
  return createTextSchema(maxLength).refine((text) => text !== '', attachInputError(emptyError));
}

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH).default('');

/** Lower-cased, so that an id equals the value that PostgreSQL returns for it. */
export const idSchema = z.guid().toLowerCase();
const ID_PATTERN = /^[\da-f-]{36}$/;
/** Ids that are only compared with stored ones. It parses far faster than `z.array(idSchema)`. */
export const seenIdsSchema = z.custom<string[]>(
  (ids) => Array.isArray(ids) && ids.every((id) => typeof id === 'string' && ID_PATTERN.test(id)),
);
export const optionalIdSchema = idSchema.nullable().default(null);

export const dateSchema = z.iso
  .date({ abort: true })
  .refine(
    (date) => date >= '1970' && date < '2200',
    attachInputError({ code: 'date_out_of_range' }),
  );

export const timeSchema = z.iso.time({ precision: -1 });

/**
 * An instant, normalised to UTC with milliseconds so that the strings sort chronologically. The range
 * holds the years 1969 to 9998 at any offset, and is checked last, so that a result parses again.
 */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((timestamp) => new Date(timestamp).toISOString())
  .refine(
    (timestamp) => timestamp >= '1968-12-31' && timestamp < '9999-01-02',
    attachInputError({ code: 'year_out_of_range' }),
  );

export const timezoneSchema = z
  .string()
  .max(64, { abort: true })
  .refine(isValidTimezone, attachInputError({ code: 'timezone_required' }));
export const optionalTimezoneSchema = timezoneSchema.nullable().default(null);

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    (currency) => /^[A-Z]{3}$/.test(currency),
    attachInputError({ code: 'currency_required' }),
  );

export const amountMinorSchema = z
  .int()
  .refine(
    (amount) => Math.abs(amount) <= MAX_AMOUNT_MINOR,
    attachInputError({ code: 'amount_too_large' }),
  );

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export interface Coordinates {
  lat: number;
  lng: number;
}

/**
 * Per weekday, `"10:00-13:00,15:00-19:00"` or `"closed"`. An end at or before its start runs past
 * midnight. A missing weekday is unknown.
 */
export const openingHoursSchema = z.partialRecord(z.enum(WEEKDAYS), z.string().regex(DAY_HOURS));
export type OpeningHours = z.infer<typeof openingHoursSchema>;

const ruleDateSchema = z.string().regex(/^(\d{4}-)?\d\d-\d\d$/);

/** A season, a closed date or a holiday. It overrides earlier rules on the weekdays of `hours`. */
const hoursRuleSchema = z.object({
  /**
   * First and last dates, as `YYYY-MM-DD`, or as `MM-DD` for every year, which may wrap around New
   * Year. Null means always.
   */
  dateRanges: z
    .array(z.tuple([ruleDateSchema, ruleDateSchema]))
    .max(100)
    .nullable(),
  hours: openingHoursSchema,
});
export type HoursRule = z.infer<typeof hoursRuleSchema>;
export const hoursRulesSchema = z.array(hoursRuleSchema).max(40);
