import type { BookingEndpoint } from '../booking-reader.ts';
import { normalizeText } from '../text/normalize-text.ts';
import { parseDateTime } from '../text/parse-date-time.ts';
import { getObject, getText, listObjects, type JsonObject } from './json-values.ts';

const PASS_STYLES = ['boardingPass', 'eventTicket', 'generic'];
const FIELD_GROUPS = ['primary', 'header', 'secondary', 'auxiliary', 'back'];
const LOCALIZED_PROPERTIES =
  'label value description organizationName eventName venueName departureStationName destinationStationName'.split(
    ' ',
  );
const MAX_FIELD_COUNT = 100;
const MAX_FIELD_LENGTH = 1_000;
/** Fields with a date or a time that is neither the start nor the end. */
const UNRELATED_FIELD =
  /board|gate|door|einlass|clos|purchas|issue|order|birth|expir|updat|duration|cancel/i;

export interface PassField {
  /** The key, split into words, and the label, on a line each. Issuers choose both freely. */
  name: string;
  label: string;
  value: string;
  group: string;
  dateTime: BookingEndpoint;
}

export interface WalletPass {
  json: JsonObject;
  transitType: string | undefined;
  fields: PassField[];
  /** The machine-readable tags of the pass and of its fields. */
  semantics: JsonObject;
  /** When Wallet shows the pass, which is at or before the start. */
  relevantDate: BookingEndpoint;
}

/** Wallet shows a date in the phone's zone, so issuers write a zero offset for any location. */
export function parsePassDate(value: unknown): BookingEndpoint {
  return parseDateTime(getText(value)?.replace(/[+-]00:?00$/, 'Z'));
}

function parseField(field: JsonObject, group: string): PassField {
  const readText = (value: unknown): string =>
    normalizeText((getText(value) ?? '').slice(0, MAX_FIELD_LENGTH));
  const keyWords = readText(field.key).replace(/(?<=[a-z])(?=[A-Z])|[_-]/g, ' ');
  const label = readText(field.label);
  const value = readText(field.value);
  const dateTime = parsePassDate(value);
  return {
    name: `${keyWords}\n${label}`,
    label,
    value,
    group,
    dateTime: field.ignoresTimeZone ? { ...dateTime, isUtc: false } : dateTime,
  };
}

/** `relevantDates` replaces `relevantDate`. Each of its items is a moment or an interval. */
function readRelevantDate(json: JsonObject): BookingEndpoint {
  const dates = listObjects(json.relevantDates).flatMap(
    (item) => getText(item.date, item.relevantDate, item.startDate) ?? [],
  );
  return parsePassDate(json.relevantDate ?? dates.sort().at(0));
}

/** Replaces the texts of `object` that are keys of `translations`. */
function translateTexts(object: JsonObject, translations: ReadonlyMap<string, string>): JsonObject {
  const entries = LOCALIZED_PROPERTIES.map((name) => [
    name,
    translations.get(String(object[name])) ?? object[name],
  ]);
  return { ...object, ...Object.fromEntries(entries) };
}

/** Returns undefined for a coupon or a store card. */
export function parseWalletPass(
  json: JsonObject,
  translations: ReadonlyMap<string, string>,
): WalletPass | undefined {
  const style = listObjects(PASS_STYLES.map((styleName) => json[styleName])).at(0);
  if (!style) {
    return undefined;
  }
  const fields = FIELD_GROUPS.flatMap((group) =>
    listObjects(style[`${group}Fields`]).map((field) => ({ field, group })),
  ).slice(0, MAX_FIELD_COUNT);
  const semantics = [...fields.map(({ field }) => field.semantics), json.semantics].map(getObject);
  return {
    json: translateTexts(json, translations),
    transitType: json.boardingPass
      ? (getText(style.transitType) ?? 'PKTransitTypeGeneric')
      : undefined,
    fields: fields.map(({ field, group }) =>
      parseField(translateTexts(field, translations), group),
    ),
    semantics: translateTexts(Object.assign({}, ...semantics), translations),
    relevantDate: readRelevantDate(json),
  };
}

export function findFieldValue(
  pass: WalletPass,
  namePattern: RegExp,
  valuePattern = /./,
): string | undefined {
  return pass.fields.find(({ name, value }) => namePattern.test(name) && valuePattern.test(value))
    ?.value;
}

/** Combines the first date and the first time in the fields that `isCandidate` accepts. */
export function findFieldDateTime(
  pass: WalletPass,
  isCandidate: (field: PassField) => boolean,
): BookingEndpoint {
  const values = pass.fields
    .filter((field) => isCandidate(field) && !UNRELATED_FIELD.test(field.name))
    .map((field) => field.dateTime);
  const timedValue = values.find(({ time }) => time);
  return timedValue?.date
    ? timedValue
    : { ...values.find(({ date }) => date), time: timedValue?.time, isUtc: false };
}
