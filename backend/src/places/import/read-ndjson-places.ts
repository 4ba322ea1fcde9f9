import {
  createTextSchema,
  INTERESTS,
  latitudeSchema,
  longitudeSchema,
  openingHoursSchema,
  PLACE_CATEGORIES,
  PLACE_TAGS,
} from '@daybyday/core';
import { z } from 'zod';
import { numberTextSchema } from '../parsing/coordinate-schemas.ts';
import type { PlaceRecord } from '../storage/place-record.ts';
import { ImportError, parseRecord } from '../parsing/import-error.ts';
import { readLines, type ReportShare } from '../parsing/read-text.ts';

const BUNDLED_ID = /^(city|region|country|airport|place):/;

const nameSchema = createTextSchema(200)
  .normalize()
  .overwrite((name) => name.replace(/\s+/g, ' '))
  .min(1, 'must not be empty');
const keywordSchema = z.string().normalize('NFKC').trim().toLowerCase();
const numberSchema = z.union([z.number(), numberTextSchema], 'must be a number');

/** Accepts "9:00 – 17:00" and "Closed" beside the canonical forms. */
const dayHoursSchema = z
  .string()
  .toLowerCase()
  .overwrite((hours) =>
    hours
      .replace(/\s/g, '')
      .replace(/[–—]/g, '-')
      .replace(/\b(\d:)/g, '0$1'),
  )
  .refine(
    (hours) => openingHoursSchema.safeParse({ mon: hours }).success,
    'must be like "10:00-13:00,15:00-19:00" or "closed"',
  );
const weekdayHoursSchema = z
  .record(z.string().toLowerCase(), dayHoursSchema)
  .pipe(openingHoursSchema);

const recordSchema = z.object({
  id: z.preprocess(
    (id) => (Number.isSafeInteger(id) ? String(id) : id),
    createTextSchema(190).min(1, 'must not be empty'),
  ),
  name: nameSchema,
  lat: numberSchema.pipe(latitudeSchema),
  lng: numberSchema.pipe(longitudeSchema),
  category: keywordSchema.pipe(z.enum(PLACE_CATEGORIES)).default('other'),
  address: createTextSchema(500).optional(),
  openingHours: weekdayHoursSchema.optional(),
  alternateNames: z.array(nameSchema).max(500).optional(),
  interests: z.array(keywordSchema.pipe(z.enum(INTERESTS))).optional(),
  tags: z.array(keywordSchema.pipe(z.enum(PLACE_TAGS))).optional(),
  visitMinutes: numberSchema.pipe(z.int().min(0).max(1_440)).optional(),
  popularity: numberSchema.pipe(z.number().min(0)).transform(convertSitelinkCount).optional(),
});

/** Maps the number of Wikipedia editions that describe a place to a popularity from 0 to 100. */
function convertSitelinkCount(sitelinkCount: number): number {
  return Math.min(100, Math.round(8 * Math.sqrt(sitelinkCount)));
}

/** Parses a line, and treats its null fields as absent. */
function parseJsonLine(line: string, lineNumber: number): unknown {
  try {
    return JSON.parse(line, (_key, value: unknown) => value ?? undefined);
  } catch (error) {
    throw new ImportError(`line ${lineNumber}: expected one JSON object`, error);
  }
}

/** Streams a file with one JSON record per line. */
export async function* readNdjsonPlaces(
  filePath: string,
  reportShare: ReportShare,
): AsyncGenerator<PlaceRecord> {
  let lineNumber = 0;
  for await (const line of readLines(filePath, reportShare)) {
    lineNumber++;
    if (line.trim()) {
      const record = parseRecord(
        recordSchema,
        parseJsonLine(line, lineNumber),
        `line ${lineNumber}`,
      );
      // A record is merged with a bundled entry, and never overwrites it.
      const id = BUNDLED_ID.test(record.id) ? `import:${record.id}` : record.id;
      yield { ...record, id, hasVisitorEvidence: Boolean(record.visitMinutes) };
    }
  }
}
