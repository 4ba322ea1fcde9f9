/** Raise this in the first change after a release that adds a synced field or entity. */
export const SCHEMA_VERSION = 2;

/** The oldest app that the server serves. */
export const MIN_SCHEMA_VERSION = 1;

/** The version of an app or a server that states none. */
export const IMPLICIT_SCHEMA_VERSION = 1;

export const SCHEMA_VERSION_HEADER = 'X-Schema-Version';
