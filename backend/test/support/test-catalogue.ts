import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const DEFAULT_DESTINATION = {
  slug: 'alba',
  name: 'Alba',
  alternate_names: '',
  kind: 'city',
  landscape: 'city',
  country: 'PT',
  lat: 40,
  lng: -8,
  popularity: 70,
  min_nights: 1,
  typical_nights: 3,
  car_usual: 'no',
  lunch_time: '13:00',
  dinner_time: '20:00',
  airports: '',
  day_trips: '',
  high_c: '20 '.repeat(12),
  low_c: '10 '.repeat(12),
  rain_mm: '50 '.repeat(12),
  summary: 'A walled town above a river.',
};

const DEFAULT_PLACE = {
  name: 'Clock Tower',
  alternate_names: '',
  category: 'sight',
  lat: 40,
  lng: -8,
  address: '',
  district: 'Old Town',
  interests: 'history',
  visit_minutes: 30,
  popularity: 60,
  opening_hours: '',
  price_level: '',
  tags: 'indoor',
  group: '',
  description: 'A brass cockerel crows at noon.',
};

export interface TestCatalogue {
  destinations?: object[];
  /** By destination slug. */
  places?: Record<string, object[]>;
  /** Lines of `routes.csv`. */
  routes?: string[];
  /** Lines of `connections.csv`. */
  connections?: string[];
}

function formatRows(defaults: object, rows: object[]) {
  const lines = rows.map((row) =>
    Object.values({ ...defaults, ...row }).map((cell) => `"${cell}"`),
  );
  return [Object.keys(defaults), ...lines].map((cells) => cells.join(','));
}

/** Runs `work` with a temporary catalogue directory. Missing columns get valid defaults. */
export async function runWithCatalogue<Result>(
  { destinations = [{}], places = { alba: [{}] }, routes = [], connections = [] }: TestCatalogue,
  work: (directory: string) => Promise<Result>,
) {
  const directory = await mkdtemp(join(tmpdir(), 'daybyday-catalogue-'));
  const files: [string, string[]][] = [
    ['destinations', formatRows(DEFAULT_DESTINATION, destinations)],
    ['routes', ['area,countries,name,travel_mode,stops', ...routes]],
    ['connections', ['from,to,mode,minutes,from_terminal,to_terminal', ...connections]],
  ];
  for (const [slug, rows] of Object.entries(places)) {
    files.push([`places/${slug}`, formatRows(DEFAULT_PLACE, rows)]);
  }
  try {
    await mkdir(join(directory, 'places'));
    for (const [name, lines] of files) {
      await writeFile(join(directory, `${name}.csv`), lines.join('\n'));
    }
    return await work(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
