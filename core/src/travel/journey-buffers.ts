/** Check-in and security before a flight; passport control and baggage after it. */
export const AIRPORT_BUFFER_MINUTES = { before: 120, after: 45 };
export const STATION_BUFFER_MINUTES = { before: 20, after: 10 };
/** Stands in for the travel estimate when a long journey has no place at that end. */
export const UNKNOWN_TRANSFER_MINUTES = 45;
