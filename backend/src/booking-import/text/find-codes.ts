const NOUN = 'booking|confirmation|reservation|order|itinerary|voucher|airline';
const QUALIFIER = String.raw`(?:reference|ref|number|no|nr|code|id)\b\.?`;

/** Labels that can only introduce a code, in the languages that tickets most often use. */
const SPECIFIC_LABELS = [
  String.raw`(?:${NOUN})(?:[ _-]?${QUALIFIER}){1,2}|confirmation(?= ?[#:])`,
  String.raw`(?:record ?)?locator|pnr|ticket code|localizador`,
  String.raw`(?:buchungs|auftrags|reservierungs|bestätigungs|bestell|boekings|bevestigings|reserverings)-?(?:code|nummer|nr\.?|referenz)`,
  String.raw`(?:référence|numéro|code|código|número|codice|numero|n\.?[o°]) (?:d[aeio] )?(?:réservation|dossier|reserva|prenotazione|confirmación|confirmação|conferma)`,
].join('|');
const GENERAL_LABELS = String.raw`${NOUN}|reference|ref\.?|conf\.?|dossier|reserva|réservation`;

export const CODE_LABEL = new RegExp(`${SPECIFIC_LABELS}|^(?:${GENERAL_LABELS})$`, 'im');

const LABELED_CODE = new RegExp(
  String.raw`\b(?:(?<specific>${SPECIFIC_LABELS})|${GENERAL_LABELS})(?!\p{L})(?: \([^)\n]{1,20}\))?` +
    String.raw`(?=(?<separator>(?: is)?[\s:#*=–-]{1,6})(?<code>[a-z\d]{1,20}(?:[-./][a-z\d]{1,20}){0,4})(?<next>.{0,2}))`,
  'giu',
);
const DATE_OR_AMOUNT =
  /^(\d{1,2}[-./]\w{1,3}[-./]\d{2,4}|\d{4}-\d\d-\d\d|\d+\.\d\d|20\d\d|\d\d?(st|nd|rd|th))$/i;
const COMMON_WORD =
  /^(number|below|above|ready|handy|please|flights?|hotel|status|details|guests?|pending|online|email|thanks?)$/i;

function isCode({ specific, separator, code, next }: Record<string, string>): boolean {
  if (DATE_OR_AMOUNT.test(code) || /^(:\d|@|\p{L})/u.test(next)) {
    return false;
  }
  const hasColon = /[:#]/.test(separator);
  if (/\d/.test(code)) {
    return code.length >= 5 || (Boolean(specific) && (hasColon || code.length >= 4));
  }
  // A code of letters only looks like a word, so it needs more evidence.
  const isDelimited = hasColon || !/^ \S/.test(next);
  return Boolean(specific) && isDelimited && /^[a-z]{5,8}$/i.test(code) && !COMMON_WORD.test(code);
}

/** Finds the confirmation codes that follow a label, in upper case and in order. */
export function findConfirmationCodes(text: string): string[] {
  return [...text.matchAll(LABELED_CODE)].flatMap(({ groups = {} }) =>
    isCode(groups) ? [removeCarrierCode(groups.code.toUpperCase())] : [],
  );
}

/** Reservation systems join a two-character carrier to a record locator: `DL/ABC123`, `ABC123/1H`. */
export function removeCarrierCode(code: string): string {
  return code.replace(/^(?!\d\d)\w\w\/(\w{6})$|^(\w{6})\/(?!\d\d)\w\w$/, '$1$2');
}

const FLIGHT_NUMBER = /(?<![\w/:.-])([A-Z]{2}|[A-Z]\d|\d[A-Z]) ?(\d{1,4})(?![\w/]|[:.,]\d)/;

/**
 * Returns the first flight number in `text`, such as `TP 208`. It must be in upper case, unless
 * it follows the word "flight".
 */
export function findFlightNumber(text: string): string | undefined {
  const upperCasedText = text.replace(/flight:? \w\w(?= ?\d{2,4}\b)(?<!on|at)/gi, (match) =>
    match.toUpperCase(),
  );
  return FLIGHT_NUMBER.exec(upperCasedText)?.slice(1).join(' ');
}
