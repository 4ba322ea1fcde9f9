/** Ends a request that cannot be read in one way. Its message becomes the guide's reply. */
export class ClarificationError extends Error {}
