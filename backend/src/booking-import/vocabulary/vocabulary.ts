/**
 * The terms of one language for each concept, separated by commas. Case, accents and punctuation are
 * ignored, and `*` matches the rest of a word. The longest term wins, so "boarding pass" is not
 * "boarding". A term may belong to several concepts.
 */
export interface Vocabulary {
  // Labels of a date or a time.
  departure: string;
  arrival: string;
  checkIn: string;
  checkOut: string;
  pickUp: string;
  dropOff: string;
  start: string;
  end: string;
  outbound: string;
  inbound: string;
  dateOrTime: string;
  /** Shortly before the start, such as boarding. */
  preparation: string;
  /** When the booking was made, paid or sent. */
  issue: string;
  cancellation: string;
  duration: string;
  /** Opening hours and the like. These label no dates. */
  hours: string;
  /** Expiry dates, birthdays and the like. */
  unrelated: string;
  /** The replaced values of a schedule change. */
  previous: string;
  current: string;

  // Prepositions.
  from: string;
  to: string;
  until: string;
  atTime: string;
  atVenue: string;
  /** Makes the next label a point of reference, as in "before departure". */
  relativeTo: string;

  // Labels of a code.
  /** A whole label of a confirmation code. */
  code: string;
  booking: string;
  order: string;
  ticket: string;
  number: string;
  /** What has a number that is not a confirmation code. */
  otherNumber: string;

  // Labels of other fields.
  origin: string;
  destination: string;
  route: string;
  /** What has a service number. */
  service: string;
  seat: string;
  row: string;
  coach: string;
  platform: string;
  title: string;
  venue: string;
  address: string;
  provider: string;
  total: string;
  nights: string;
  person: string;
  otherField: string;

  // Evidence of the kind of booking. A hint counts less.
  flight: string;
  flightHint: string;
  ground: string;
  groundHint: string;
  stay: string;
  stayHint: string;
  car: string;
  carHint: string;
  meal: string;
  mealHint: string;
  activity: string;
  activityHint: string;

  // The status of the booking.
  confirmed: string;
  cancelled: string;
  rebooked: string;
  /** Makes the rest of its sentence hypothetical. */
  condition: string;
  /** Negates the next word, or makes it hypothetical. */
  negation: string;
  free: string;
  offer: string;

  // Other words.
  /** Part of the name of a station, a port or an airport. */
  stop: string;
  street: string;
  /** Follows the model of a hire car. */
  carModel: string;
  /** Stands in lower case inside a name. */
  particle: string;
  /** Addresses the customer. */
  salutation: string;
  /** Often capitalised, and never part of the name of a stop. */
  nonName: string;
  /** May stand between a label and its value. */
  filler: string;
}

export type Concept = keyof Vocabulary;
