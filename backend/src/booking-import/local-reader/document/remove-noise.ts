const HEADER_NAME =
  'date|sent|to|cc|reply-to|datum|gesendet|an|envoyé|à|fecha|enviado|para|data|inviato|a|verzonden|aan';
const SUBJECT_NAME = 'subject|betreff|objet|asunto|oggetto|assunto|onderwerp';
const HEADER = String.raw`(?:(?:${HEADER_NAME}|${SUBJECT_NAME}) ?:.*\n)`;
/** The headers of a pasted or forwarded email, whose date is not a travel date. */
const EMAIL_HEADERS = new RegExp(
  String.raw`^${HEADER}{0,3}(?:from|von|de|da|van) ?:.{0,200}@.*\n${HEADER}{0,5}`,
  'gim',
);
const SUBJECT = new RegExp(String.raw`^(?:${SUBJECT_NAME}) ?: *(.*)`, 'im');

/** A travel agent's row: flight, class, date, airports, status, and times without colons. */
const ITINERARY_ROW = new RegExp(
  String.raw`\b(\w\w ?\d{1,4}) *(?:[A-Z] +)?(\d\d[A-Z]{3}) +(?:\w[ *])?([A-Z]{3}) *([A-Z]{3}) +(?:HK\d +)?` +
    String.raw`(\d\d?)(\d\d[AP]?) +(\d\d?)(\d\d[AP]?(?:\+\d)?)(?: +HK\d)?`,
  'g',
);

const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/<?(?:https?:\/\/|www\.)\S+|(?<!\S)[^\s@]{1,64}@[\w-]+\.\S+/gi, ''],
  [/[-=–—]{1,6}>|[→➔➜➝➞⟶⇒➡]|(?<=[\p{L}\d)] {1,2})[✈»›▶►](?= {1,2}[\p{Lu}\d])/gu, ' → '],
  // Emphasis, rules, bullets and emoji.
  [/\*|[-=_~─━═]{3,}|(?:- ){3,}-?|^[-•■▪●#>+]{1,3} |\p{Extended_Pictographic}|★|\ufe0f/gmu, ''],
  // Dot leaders and the borders of a table separate cells.
  [/\.{3,}:?|[|│║]/g, '  '],
  [ITINERARY_ROW, '\nFlight $1 $2 ($3) → ($4) $5:$6 $7:$8 Seat'],
  [/ {2,}/g, '  '],
  [/ +→ +/g, ' → '],
  [/^ +| +$| (?=:)/gm, ''],
  [/\n{3,}/g, '\n\n'],
];

/** Removes what is not part of a booking from normalised text, and unifies arrows and separators. */
export function removeNoise(text: string): string {
  const body = text.replace(EMAIL_HEADERS, (headers) => `${SUBJECT.exec(headers)?.[1] ?? ''}\n\n`);
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    body,
  ).trim();
}
