import {
  MAX_PLACE_DESCRIPTION_LENGTH,
  placeFieldsSchema,
  type PlaceCategory,
} from '@daybyday/core';
import { decodeHTML } from 'entities';
import parseWikitext from 'wtf_wikipedia';
import { buildSlug } from '../../names/normalize-name.ts';
import { listFoodTags } from '../../names/tag-words.ts';
import { coordinatesTextSchema } from '../../parsing/coordinate-schemas.ts';
import type { PlaceRecord } from '../../storage/place-record.ts';
import { convertListingHours } from './convert-listing-hours.ts';

/** The parameters of a listing template, such as `{{see|name=…}}`. */
export type Listing = Partial<Record<string, string>>;

export interface ListingArticle {
  title: string;
  isThemePark: boolean;
}

/** The first rule for the listing's type that matches its name decides the category. */
const CATEGORY_RULES: [types: string[], name: RegExp, category: PlaceCategory][] = [
  [['see', 'do'], /\b(museum|museo|museu|musée|gallery)\b/i, 'museum'],
  [['see', 'do'], /\b(zoo|aquarium|(theme|amusement|water) park)\b/i, 'entertainment'],
  [['see', 'do'], /\b(park|gardens?)\b/i, 'park'],
  [['see', 'do'], /\bbeach\b/i, 'beach'],
  [['see', 'do'], /\b(viewpoint|lookout|observation deck)\b/i, 'viewpoint'],
  [['see', 'do', 'buy'], /\b(market|bazaar|souk)\b/i, 'market'],
  [['eat', 'drink'], /\b(caf[eé]|coffee|bakery|tea ?house)/i, 'cafe'],
  [['go'], /\bairport\b/i, 'airport'],
  [
    ['go'],
    /\b(station|terminal|port|pier|wharf|ferry|gare|stazione|estaci[oó]n)\b|bahnhof/i,
    'station',
  ],
  [['go'], /./, 'other'],
  [['see'], /./, 'sight'],
  [['do'], /./, 'entertainment'],
  [['buy'], /./, 'shop'],
  [['eat'], /./, 'restaurant'],
  [['drink'], /./, 'bar'],
  [['sleep'], /./, 'lodging'],
];
const ROAD_OR_SUMMIT_NAME =
  /^(mount|mt|monte|mont|pico|route|highway)\b|\b(road|drive|pass|(high|motor|express|free|park|by)way|peak|summit|mountain|volcano)$/i;
const UNSUITABLE_DESCRIPTION =
  /\b(town|village|hamlet|suburb|highway|summit|peak|highest|ride|roller ?coaster|(theme|amusement) park|closed)\b/i;
const POPULARITY = { listed: 20, seeListing: 10, wikipediaArticle: 15 };
const MAX_ID_PART_LENGTH = 90;

function convertToText(wikitext = ''): string {
  return decodeHTML(wikitext).replace(/\s+/g, ' ').trim();
}

function truncateSentence(sentence: string): string {
  return sentence.length <= MAX_PLACE_DESCRIPTION_LENGTH
    ? sentence
    : `${sentence.slice(0, MAX_PLACE_DESCRIPTION_LENGTH).replace(/[\s,;:]*\S*$/, '')}…`;
}

/** Returns null for a template that is no listing, or that lacks a name or coordinates. */
export function convertListing(listing: Listing, article: ListingArticle): PlaceRecord | null {
  const { template = '' } = listing;
  const type = ['listing', 'marker'].includes(template)
    ? (listing.type ?? '').toLowerCase()
    : template;
  const rule = CATEGORY_RULES.find(
    ([types, pattern]) => types.includes(type) && pattern.test(listing.name ?? ''),
  );
  const name = rule && placeFieldsSchema.shape.name.safeParse(convertToText(listing.name)).data;
  const point =
    name && coordinatesTextSchema.safeParse({ lat: listing.lat, lng: listing.long }).data;
  if (!point || (point.lat === 0 && point.lng === 0)) {
    return null;
  }
  const [, , category] = rule;
  const sentence = convertToText(
    parseWikitext(listing.content ?? '')
      .sentence(0)
      ?.text(),
  );
  const idParts = [article.title, name].map((part) =>
    [...buildSlug(part)].slice(0, MAX_ID_PART_LENGTH).join(''),
  );
  return {
    ...point,
    id: `wikivoyage:${idParts.join(':')}`,
    name,
    alternateNames: convertToText(listing.alt)
      .split(/[,;]/)
      .flatMap((text) => placeFieldsSchema.shape.name.safeParse(text).data ?? []),
    areaNames: article.title.split('/'),
    category,
    address: placeFieldsSchema.shape.address.safeParse(convertToText(listing.address)).data,
    openingHours: convertListingHours(convertToText(listing.hours)),
    description: truncateSentence(sentence) || undefined,
    descriptionUrl: `https://en.wikivoyage.org/wiki/${encodeURI(article.title.replaceAll(' ', '_'))}`,
    tags: type === 'eat' ? listFoodTags(name.toLowerCase().match(/vegan|vegetarian/g) ?? []) : [],
    popularity:
      POPULARITY.listed +
      (type === 'see' ? POPULARITY.seeListing : 0) +
      (listing.wikidata || listing.wikipedia ? POPULARITY.wikipediaArticle : 0),
    hasVisitorEvidence:
      type === 'see' &&
      sentence !== '' &&
      !article.isThemePark &&
      !ROAD_OR_SUMMIT_NAME.test(name) &&
      !UNSUITABLE_DESCRIPTION.test(sentence),
  };
}
