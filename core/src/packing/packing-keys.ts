/** "5 socks", "2x hat", "socks × 5" and "socks (5)". */
const QUANTITY = /^\d+\s*[x×]?\s|(\sx|×)\s*\d+$|\(\d+\)$/g;
const CONJUNCTION = / (?:and|or|&) |\//i;

/** Two texts with one key name the same item, whatever their case, spacing, quantity or plural "s". */
export function getPackingKey(text: string): string {
  const name = text.normalize('NFKC').trim().toLowerCase().replace(QUANTITY, '');
  return name.replace(/[\s-]/g, '').replace(/s$/, '') || text;
}

/** Returns the key of `text` and that of each item in it, so "Passport or ID" covers "Passport". */
export function listCoveredKeys(text: string): string[] {
  return Array.from(new Set([text, ...text.split(CONJUNCTION)]), getPackingKey);
}
