import {
  CONNECTION_MODES,
  DESTINATION_KINDS,
  INTERESTS,
  LANDSCAPES,
  MAX_PLACE_DESCRIPTION_LENGTH,
  PLACE_CATEGORIES,
  PLACE_TAGS,
  type MonthlyClimate,
} from '@daybyday/core';
import { z } from 'zod';
import {
  latitudeTextSchema,
  longitudeTextSchema,
  numberTextSchema,
} from '../parsing/coordinate-schemas.ts';

const listSchema = z.string().transform((list) => list.split('|').filter(Boolean));
const slugSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'must be a lower-case slug');
const nameSchema = z.string().min(1).max(120);
const sentenceSchema = z
  .string()
  .min(15)
  .max(MAX_PLACE_DESCRIPTION_LENGTH)
  .regex(/[.!?]$/, 'must end with a full stop');
const countryCodeSchema = z.string().regex(/^[A-Z]{2}$/, 'must be an ISO 3166-1 alpha-2 code');
const clockTimeSchema = z.iso.time({ precision: -1 });

function createIntegerSchema(min: number, max: number): z.ZodType<number, string> {
  return numberTextSchema.pipe(z.int().min(min).max(max));
}

const monthlyValuesSchema = z
  .string()
  .transform((values) => values.trim().split(/\s+/))
  .pipe(z.array(numberTextSchema).length(12));

export const destinationRowSchema = z.object({
  slug: slugSchema,
  name: nameSchema,
  alternate_names: listSchema,
  kind: z.enum(DESTINATION_KINDS),
  landscape: z.enum(LANDSCAPES),
  country: countryCodeSchema,
  lat: latitudeTextSchema,
  lng: longitudeTextSchema,
  popularity: createIntegerSchema(0, 100),
  min_nights: createIntegerSchema(0, 14),
  typical_nights: createIntegerSchema(1, 14),
  car_usual: z.enum(['yes', 'no']).transform((answer) => answer === 'yes'),
  lunch_time: clockTimeSchema,
  dinner_time: clockTimeSchema,
  airports: listSchema.pipe(z.array(z.string().regex(/^[A-Z]{3}$/, 'must be an IATA code'))),
  day_trips: listSchema.pipe(z.array(slugSchema)),
  high_c: monthlyValuesSchema,
  low_c: monthlyValuesSchema,
  rain_mm: monthlyValuesSchema,
  summary: sentenceSchema,
});

export const placeRowSchema = z.object({
  name: nameSchema,
  alternate_names: listSchema,
  category: z.enum(PLACE_CATEGORIES).exclude(['city', 'airport', 'other']),
  lat: latitudeTextSchema,
  lng: longitudeTextSchema,
  address: z.string().max(120),
  district: z.string().min(1).max(40),
  interests: listSchema.pipe(z.array(z.enum(INTERESTS))),
  visit_minutes: createIntegerSchema(0, 720),
  popularity: createIntegerSchema(0, 100),
  opening_hours: z.string(),
  price_level: z.union([z.literal('').transform(() => null), createIntegerSchema(0, 4)]),
  tags: listSchema.pipe(z.array(z.enum(PLACE_TAGS))),
  group: z.union([z.literal(''), slugSchema]),
  description: sentenceSchema,
});

const routeStopSchema = z
  .string()
  .transform((stop) => stop.split(':'))
  .pipe(z.tuple([slugSchema, createIntegerSchema(1, 14), createIntegerSchema(1, 3)]))
  .transform(([slug, nightCount, priority]) => ({ slug, nightCount, priority }));

export const routeRowSchema = z.object({
  area: nameSchema,
  countries: listSchema.pipe(z.array(countryCodeSchema).min(1)),
  name: z.string().min(1).max(30),
  travel_mode: z.enum(['transit', 'car']),
  stops: listSchema.pipe(z.array(routeStopSchema).min(2)),
});

export const connectionRowSchema = z.object({
  from: slugSchema,
  to: slugSchema,
  mode: z.enum(CONNECTION_MODES),
  minutes: createIntegerSchema(5, 4_320),
  from_terminal: z.string(),
  to_terminal: z.string(),
});

export type DestinationRow = z.output<typeof destinationRowSchema>;
export type PlaceRow = z.output<typeof placeRowSchema>;
export type RouteRow = z.output<typeof routeRowSchema>;
export type ConnectionRow = z.output<typeof connectionRowSchema>;

/** The columns that `destinations.csv` shares with `climate.csv`. */
export const climateRowSchema = destinationRowSchema.pick({
  name: true,
  lat: true,
  lng: true,
  high_c: true,
  low_c: true,
  rain_mm: true,
});

export function listMonthlyClimate(row: z.output<typeof climateRowSchema>): MonthlyClimate[] {
  return row.high_c.map((highC, index) => ({
    highC,
    lowC: row.low_c[index],
    rainMm: row.rain_mm[index],
  }));
}

export function isSettlement({ kind }: Pick<DestinationRow, 'kind'>): boolean {
  return kind === 'city' || kind === 'town';
}
