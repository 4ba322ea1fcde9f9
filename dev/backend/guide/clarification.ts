/** Ends a request that cannot be read in one way. Its message becomes the guide's reply. */
export class ClarificationError extends Error {}

/** Starts the question that the traveller's next message may answer. */
export const CHOICE_QUESTION = 'Do you mean';
