/** The parts of a seat in a theatre or a stadium. */
interface SeatPosition {
  section?: string;
  row?: string;
}

const LABEL_END = String.raw`(?: (?:numbers?|nos?\.?|nr\.?|assignment))?(?: is| are)?[\s:#*.]{1,4}`;
const SEAT_LABEL = String.raw`seat(?:s|\(s\))?|berths?|(?:sitz)?pl(?:atz|ätze)|sitze?|sièges?|(?<=(?:voiture|rang) \w{1,3}\W{1,3})places?|asientos?|(?<=coche \w{1,3}\W{1,3})plazas?|post[oi]|lugar(?:es)?|stoel(?:en)?`;
/** A number that is not part of a date or a time, with an optional letter on either side. */
const SEAT = String.raw`(?:\d{1,3}[a-l]?|[a-z]\d{1,3})\b(?![/:.]\d)`;
const SEAT_RANGE = String.raw`${SEAT}(?:[-–]${SEAT})?`;
/** Whose seat it is, or where: "(Ann, window)". */
const REMARK = String.raw`(?: ?\([^)\n]{1,40}\)| (?:window|aisle|middle))?`;
/** In "seat 64, 2 bags", the second number counts something else. */
const NEXT_SEAT = String.raw`(?: ?[,;&+/] ?|,? (?:and|und|et|en|[ey]) )(?!\d+ (?!and |und |et |en |[ey] |window|aisle)\p{L})${SEAT_RANGE}`;

function createLabelPattern(labels: string, value: string): RegExp {
  return new RegExp(String.raw`(?<!\p{L})(?:${labels})${LABEL_END}(${value})`, 'giu');
}

const LABELED_SEATS = createLabelPattern(
  SEAT_LABEL,
  String.raw`(?:\d{1,3}[a-l]/)*${SEAT_RANGE}${REMARK}(?:${NEXT_SEAT}${REMARK})*`,
);
const SHORT_ID = String.raw`(?:\d{1,3}[a-z]?|[a-z]\d{0,3}|([a-z])\2)(?![\p{L}\d]|[/:.]\d)`;
const LABELED_ROW = createLabelPattern('row|reihe|rang(?:ée)?|fila|rij', SHORT_ID);
const LABELED_SECTION = createLabelPattern('section|sec|block|sector|sektor|settore', SHORT_ID);
const LABELED_COACH = createLabelPattern(
  'coach|carriage|car|wagon|wagen|wg|voiture|coche|carrozza|carruagem|rijtuig',
  String.raw`${SHORT_ID}(?! ?(?:h|hrs?|hours?|min\w*|km|miles|days?|[ap]m|to|from)\b)`,
);
/** A row, a section or a coach is printed within this many characters of its seats. */
const MAX_LABEL_DISTANCE = 40;

/** Returns the value of `label` that is nearest before `seats`, else nearest after. */
function findNearbyValue(text: string, label: RegExp, seats: RegExpExecArray): string | undefined {
  const endIndex = seats.index + seats[0].length;
  const textBefore = text.slice(Math.max(seats.index - MAX_LABEL_DISTANCE, 0), seats.index);
  const textAfter = text.slice(endIndex, endIndex + MAX_LABEL_DISTANCE);
  const match = [...textBefore.matchAll(label)].at(-1) ?? [...textAfter.matchAll(label)].at(0);
  return match?.[1].toUpperCase();
}

/** Returns `numbers`, or one text such as "Row F, Seat 12" if a number alone does not find the seat. */
export function formatSeats(numbers: string[], { section, row }: SeatPosition): string[] {
  const isRowInNumbers = numbers.every(
    (number) => number.match(/^\d+(?=\D)|^\D+(?=\d)/)?.[0] === row,
  );
  const labels = [section && `Section ${section}`, row && !isRowInNumbers && `Row ${row}`];
  const seats = `${/[-–,]/.test(numbers.join()) ? 'Seats' : 'Seat'} ${numbers.join(', ')}`;
  return numbers.length > 0 && labels.some(Boolean)
    ? [[...labels, seats].filter(Boolean).join(', ')]
    : numbers;
}

function listCoaches(text: string): string[] {
  const coaches = [...text.matchAll(LABELED_SEATS)].flatMap(
    (match) => findNearbyValue(text, LABELED_COACH, match) ?? [],
  );
  return [...new Set(coaches)];
}

/** Finds the coach that is printed beside the seats, if they are all in one. */
export function findCoach(text: string): string | undefined {
  const coaches = listCoaches(text);
  return coaches.length === 1 ? coaches[0] : undefined;
}

/** Finds every labelled seat. Seats in different coaches are each given with their coach. */
export function findSeats(text: string): string[] {
  const hasSeveralCoaches = listCoaches(text).length > 1;
  return [...text.matchAll(LABELED_SEATS)].flatMap((match) => {
    const numbers = match[1]
      .replace(/\([^)]*\)/g, '')
      .toUpperCase()
      .match(/\b[A-Z]?\d+[A-L]?(?:[-–][A-Z]?\d+[A-L]?)?/g);
    const seats = formatSeats(numbers ?? [], {
      section: findNearbyValue(text, LABELED_SECTION, match),
      row: findNearbyValue(text, LABELED_ROW, match),
    });
    const coach = hasSeveralCoaches && findNearbyValue(text, LABELED_COACH, match);
    return coach ? [`Coach ${coach}, Seat ${seats.join(', ')}`] : seats;
  });
}
