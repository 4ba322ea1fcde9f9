import type { RowGroup } from 'hyparquet';
import { z } from 'zod';
import { latitudeTextSchema, longitudeTextSchema } from '../../parsing/coordinate-schemas.ts';
import type { PlaceRecord } from '../../storage/place-record.ts';

/** The `--country` and `--bbox` options. */
export const importAreaSchema = z.object({
  country: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, 'must be an ISO 3166-1 alpha-2 code')
    .optional(),
  bbox: z
    .string()
    .transform((text) => text.split(','))
    .pipe(
      z.tuple(
        [longitudeTextSchema, latitudeTextSchema, longitudeTextSchema, latitudeTextSchema],
        'must be west,south,east,north',
      ),
    )
    .transform(([west, south, east, north]) => ({ west, south, east, north }))
    .refine(({ south, north }) => south < north, 'south must be less than north')
    .optional(),
});
export type ImportArea = z.output<typeof importAreaSchema>;
type BoundingBox = NonNullable<ImportArea['bbox']>;

/** `bbox` crosses the antimeridian if its `west` exceeds its `east`. */
function intersectsBox(bbox: BoundingBox, { west, south, east, north }: BoundingBox): boolean {
  const reachesWest = east >= bbox.west;
  const reachesEast = west <= bbox.east;
  const hasCommonLongitude =
    bbox.west > bbox.east ? reachesWest || reachesEast : reachesWest && reachesEast;
  return hasCommonLongitude && north >= bbox.south && south <= bbox.north;
}

export function isInArea(
  { lat, lng, countryCode }: PlaceRecord,
  { country, bbox }: ImportArea,
): boolean {
  return (
    (!country || countryCode === country) &&
    (!bbox || intersectsBox(bbox, { west: lng, south: lat, east: lng, north: lat }))
  );
}

/** Returns false if the statistics of `rowGroup` show that none of its rows is in the area. */
export function mayOverlapArea({ columns }: RowGroup, { country, bbox }: ImportArea): boolean {
  const statistics = new Map(
    columns.map(({ meta_data }) => [meta_data?.path_in_schema.join('.'), meta_data?.statistics]),
  );
  const countries = statistics.get('addresses.list.element.country');
  const bounds = {
    west: Number(statistics.get('bbox.xmin')?.min_value ?? -180),
    south: Number(statistics.get('bbox.ymin')?.min_value ?? -90),
    east: Number(statistics.get('bbox.xmax')?.max_value ?? 180),
    north: Number(statistics.get('bbox.ymax')?.max_value ?? 90),
  };
  const mayHaveCountry =
    !country ||
    (String(countries?.min_value ?? 'AA') <= country &&
      country <= String(countries?.max_value ?? 'ZZ'));
  return mayHaveCountry && (!bbox || intersectsBox(bbox, bounds));
}
