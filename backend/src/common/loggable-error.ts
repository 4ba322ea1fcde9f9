/** An error whose message is logged, and so must quote no user data. */
export class LoggableError extends Error {}
