import parseWikitext from 'wtf_wikipedia';
import { coordinatesTextSchema } from '../../parsing/coordinate-schemas.ts';
import type { ReportShare } from '../../parsing/read-text.ts';
import type { PlaceRecord } from '../../storage/place-record.ts';
import type { CityClimate } from '../../storage/write-climate.ts';
import { convertListing, type Listing } from './convert-listing.ts';
import { parseClimateChart } from './parse-climate-chart.ts';
import { readArticles } from './read-articles.ts';

/** wtf_wikipedia drops the templates that it does not know, such as `{{km|3}}`, from a sentence. */
const QUANTITY_TEMPLATE = /\{\{(k?m2?|mi|ft|ha|kg|[A-Z]{3})\|([\d.,–-]+)[^{}]*\}\}/g;
const THEME_PARK_INTRODUCTION = /\b(theme|amusement|water) parks?\b/i;

interface Template {
  parameters: Listing;
  wikitext: string;
}

function findClimate(name: string, templates: Template[]): CityClimate | undefined {
  const geo = templates.find(({ parameters }) => parameters.template === 'geo')?.parameters;
  const chart = templates.find(({ parameters }) => parameters.template?.startsWith('climate'));
  const point = coordinatesTextSchema.safeParse({ lat: geo?.lat, lng: geo?.lon }).data;
  const months = chart && parseClimateChart(chart.wikitext);
  return point && months ? { ...point, name, months } : undefined;
}

/** Streams the listings that have coordinates, and passes each article's climate to `addClimate`. */
export async function* readWikivoyagePlaces(
  filePath: string,
  addClimate: (city: CityClimate) => void,
  reportShare: ReportShare,
): AsyncGenerator<PlaceRecord> {
  for await (const { title, wikitext } of readArticles(filePath, reportShare)) {
    const document = parseWikitext(wikitext.replace(QUANTITY_TEMPLATE, '$2 $1'));
    const templates = document.templates().map((template) => ({
      parameters: template.json() as Listing,
      wikitext: template.wikitext(),
    }));
    const isThemePark = THEME_PARK_INTRODUCTION.test(document.sentence(0)?.text() ?? '');
    yield* templates.flatMap(
      ({ parameters }) => convertListing(parameters, { title, isThemePark }) ?? [],
    );
    const climate = findClimate(title, templates);
    if (climate) {
      // The clone does not keep the file's chunk in memory, as the slice that `title` is would.
      addClimate(structuredClone(climate));
    }
  }
}
