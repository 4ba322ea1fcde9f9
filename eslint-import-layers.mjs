import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/** Per parent directory, its subdirectories in order. Each may import only those before it. */
const LAYERS = {
  'core/src': `
    time schemas travel opening-hours change-sets retention sync plan budget packing todos reminders today
    trip-check places events trip-dates route event-form scheduling wording proposals accounts
    recovery history`,
  'backend/src': `
    config database common html background push mail rate-limits storage anthropic health
    users access-journal auth trips retention sync media places climate destinations
    booking-import place-imports guide links members account reports privacy recovery backup`,
  'backend/src/places': 'names parsing hours storage search catalogue bundled import',
  'backend/src/destinations': 'storage loading comparison',
  'mobile/src': `
    theme platform timing routes format api database sync media guide explore export session reminders
    context hooks components screens navigation`,
  'mobile/src/components': 'landscape toast screen map form event trip place',
  'mobile/src/screens': `
    privacy reports auth links people reminders media photos tickets notices packing todos budget export place map trips route trip-form
    trip-check place-picker place-import saved-places explore bookings itinerary event guide share today settings history`,
};

function listDirectoryNames(parentPath) {
  return readdirSync(join(import.meta.dirname, parentPath), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
}

/** A directory that `LAYERS` does not list may import no sibling, and no sibling may import it. */
function createZones([parentPath, layerText]) {
  const layerNames = layerText.trim().split(/\s+/);
  return listDirectoryNames(parentPath).map((name) => {
    const allowedNames = [name, ...layerNames.slice(0, Math.max(layerNames.indexOf(name), 0))];
    const forbiddenNames = listDirectoryNames(parentPath).filter(
      (otherName) => !allowedNames.includes(otherName),
    );
    return {
      target: `${parentPath}/${name}`,
      from: forbiddenNames.map((forbiddenName) => `${parentPath}/${forbiddenName}`),
      message: 'Imports between directories go one way; see eslint-import-layers.mjs.',
    };
  });
}

/** The zones for the `import-x/no-restricted-paths` rule. */
export const IMPORT_ZONES = Object.entries(LAYERS)
  .flatMap(createZones)
  .filter((zone) => zone.from.length > 0);
