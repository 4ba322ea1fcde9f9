/** A problem with the developer's machine. Its message is one line that says what to do. */
export class SetupError extends Error {}
