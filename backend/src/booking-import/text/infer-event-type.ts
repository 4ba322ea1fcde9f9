import type { EventType } from '@daybyday/core';

/** In order of precedence: "Dinner at the Grand Hotel" is a meal, and "Bus tour" an activity. */
const TYPE_KEYWORDS: [EventType, string][] = [
  ['activity', 'tour|museum|concert|exhibition|conference|meetup|workshop|festival'],
  ['flight', 'flight|flug|flugnr|flugnummer|vol(?!\\.)|vuelo|volo|voo|vlucht'],
  ['meal', 'restaurant|table (?:for|at)|dinner|lunch|brunch'],
  [
    'transport',
    'train|rail|bus|coach|ferry|transfer|rental car|car (?:hire|rental)|zug|gleis|hbf|treno|tren|trein|comboio',
  ],
  ['lodging', 'h[oô]tel|hostel|motel|stay (?:at|in)|apartment|guest ?house|check[ -]?out'],
];

/** Returns the type that the words of a calendar entry or a pass suggest. */
export function inferEventType(text: string): EventType | undefined {
  return TYPE_KEYWORDS.find(([, keywords]) =>
    new RegExp(String.raw`(?<!\p{L})(?:${keywords})(?!\p{L})`, 'iu').test(text),
  )?.[0];
}
