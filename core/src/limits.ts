export const MAX_TRIP_DAYS = 60;
export const MAX_TRAVELLERS = 20;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_AMOUNT_MINOR = 1_000_000_000_000;

/** Counts every record of a trip, tombstones included. */
export const MAX_RECORDS_PER_TRIP = 50_000;
/** Size of those records as UTF-8 JSON, which is the size of a full pull. */
export const MAX_TRIP_BYTES = 16_000_000;
export const MAX_OPS_PER_CHANGE_SET = 5_000;
/** Size of one change set as UTF-8 JSON. Android cannot read an SQLite row above 2 MB. */
export const MAX_CHANGE_SET_BYTES = 1_500_000;
export const MAX_OPS_PER_SYNC_REQUEST = 500;
export const MAX_SYNC_REQUEST_BYTES = 4_000_000;
/** Counts record writes and conflicts. One op can cause thousands, through an event's children. */
export const MAX_WRITES_PER_SYNC_REQUEST = 30_000;
export const MAX_CONFLICT_CHARACTERS_PER_RESPONSE = 500_000;

export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_GUIDE_MESSAGE_LENGTH = 2_000;
/** The guide refuses a trip above these, because each step of its planning reads every event. */
export const MAX_GUIDE_EVENTS_PER_TRIP = 1_200;
export const MAX_GUIDE_EVENTS_PER_DAY = 100;
export const MAX_PROPOSALS_PER_REPLY = 10;
export const MAX_ATTACHMENTS_PER_MESSAGE = 5;
