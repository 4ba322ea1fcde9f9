/** The words with which people hand over a file. */
const CAPTION_WORDS = new Set(
  `hi hey hello ok please pls thanks thank you can could would will i we ve have got just here there
  s is are it this that these those them the a an my our me us and also too all both another more new
  updated add import read put save include use see find check attached attachment attaching to in
  into on for from of at trip plan plans itinerary schedule calendar spreadsheet sheet csv xlsx excel
  ics file files pdf email mail screenshot photo picture booked booking bookings confirmation
  confirmations reservation reservations ticket tickets boarding pass voucher receipt details flight
  flights train bus ferry hotel hotels stay car rental return outbound one fyi`.split(/\s+/),
);

/** Requests that consist of those words, such as "Plan my trip" and "Add a hotel". */
const REQUEST =
  /\b(?:plan|check) (?:my|our|the) (?:trip|plan|itinerary)|\b(?:find|add) (?:me |us )?an? /i;

const CLAUSE_END = /(?:[.,;!?]+\s+|\n|\b(?:and|then|also) (?!the |an? |my |our )(?=[a-z]))/g;

/** Tells whether a message only introduces its attachments, as "Here's my flight, please add it". */
function isCaption(text: string): boolean {
  const words = text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
  return !REQUEST.test(text) && words.every((word) => CAPTION_WORDS.has(word));
}

/** Returns what a message beside attachments asks for, without the words that introduce them. */
export function extractRequest(text: string): string {
  const startIndex = [...text.matchAll(CLAUSE_END)]
    .map((match) => match.index + match[0].length)
    .findLast((index) => isCaption(text.slice(0, index)));
  return isCaption(text) ? '' : text.slice(startIndex);
}
