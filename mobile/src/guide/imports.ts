import type { GuideResponse } from '@daybyday/core';

/** How far an unfinished import has come. */
export interface ImportPosition {
  /** The number of cards that have arrived. */
  offset: number;
  cardCount: number;
}

function countImportedCards({ message }: GuideResponse): number {
  const sentence = message.sentences?.[0];
  if (sentence?.code === 'import_found') {
    const { bookingCount, eventCount, changeCount, cancellationCount } = sentence;
    return bookingCount + eventCount + changeCount + cancellationCount;
  }
  return sentence?.code === 'import_page' ? sentence.cardCount : 0;
}

/** The server continues the newest import that offered `offset`. */
export function findImportPosition(
  replies: readonly GuideResponse[],
  offset: number,
): ImportPosition | undefined {
  const reply = replies.filter(({ nextImportOffset }) => nextImportOffset === offset).at(-1);
  // The cards for a message beside the file come after the counted ones.
  return reply && { offset, cardCount: Math.max(countImportedCards(reply), offset + 1) };
}

/** Tells whether `reply` is the page at `offset`, or offers that offset itself. */
function usesOffset({ message, nextImportOffset }: GuideResponse, offset: number): boolean {
  const sentence = message.sentences?.[0];
  return (
    nextImportOffset === offset ||
    (sentence?.code === 'import_page' && sentence.firstNumber === offset + 1)
  );
}

/** Returns undefined unless `turn` ends with an import's page that is still to be continued. */
export function findPausedImport(
  turn: readonly GuideResponse[],
  replies: readonly GuideResponse[],
): ImportPosition | undefined {
  const reply = turn.at(-1);
  const offset = reply?.nextImportOffset;
  return offset && replies.filter((other) => usesOffset(other, offset)).at(-1) === reply
    ? findImportPosition(replies, offset)
    : undefined;
}
