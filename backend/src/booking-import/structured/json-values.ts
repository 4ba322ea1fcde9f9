import { jsonrepair } from 'jsonrepair';
import { MAX_TEXT_LENGTH } from '../import-limits.ts';

export type JsonObject = Record<string, unknown>;

/** Parses JSON as senders write it, with trailing or missing commas. Undefined if that fails too. */
export function parseLenientJson(json: string): unknown {
  try {
    // Each repair copies the output so far, so a long text must be valid as it is.
    return JSON.parse(json.length > MAX_TEXT_LENGTH ? json : jsonrepair(json));
  } catch {
    return undefined;
  }
}

function isObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}

/** Returns the objects in a value that may be one item or a list. */
export function listObjects(value: unknown): JsonObject[] {
  return [value].flat(2).filter(isObject);
}

export function getObject(value: unknown): JsonObject {
  return listObjects(value).at(0) ?? {};
}

/** Returns the first of `values` that has text: a string, a number, or a node's name or `@value`. */
export function getText(...values: unknown[]): string | undefined {
  return values
    .flat()
    .flatMap((value) => (isObject(value) ? (value['@value'] ?? value.name) : value))
    .map((value) =>
      typeof value === 'string' || typeof value === 'number' ? `${value}`.trim() : '',
    )
    .find(Boolean);
}
