import { readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

export const APPLICATION_ID = 'com.daybydaytrip.app';

/** Resolves `segments` against mobile/. */
export function resolveProjectPath(...segments) {
  return resolve(__dirname, '../..', ...segments);
}

export function readProjectFile(...segments) {
  return readFileSync(resolveProjectPath(...segments), 'utf8');
}

/** Returns the paths below `directory`, relative to it. */
export function listProjectFiles(directory) {
  return readdirSync(resolveProjectPath(directory), { recursive: true });
}

/** Returns the first group of each match. Throws if there is none, so that no test passes vacuously. */
export function extractMatches(text, pattern) {
  const matches = [...text.matchAll(pattern)].map((match) => match[1]);
  if (matches.length === 0) {
    throw new Error(`Nothing matches ${pattern}`);
  }
  return [...new Set(matches)];
}
