import { compareTokens, type Line, type Token } from '../document/document.ts';
import { isLegHeading, type Leg } from './pair-times.ts';

const MAX_TRAILING_LINES = 3;

/** Returns the line on which `next` begins, if a heading or a single empty line marks it. */
function findBoundary(lines: readonly Line[], previous: Leg, next: Leg): number | undefined {
  const gapLines = lines.slice(previous.last.lineIndex + 1, next.first.lineIndex + 1);
  const emptyLines = gapLines.filter(({ text }) => !text);
  const boundary =
    gapLines.find(isLegHeading) ?? (emptyLines.length === 1 ? emptyLines[0] : undefined);
  return boundary?.lineIndex;
}

/** Tells whether this document prints such tokens before the times of their leg, or after them. */
function areTokensLeading(
  lines: readonly Line[],
  legs: readonly Leg[],
  tokens: readonly Token[],
): boolean {
  const lastLineIndex = legs[legs.length - 1].last.lineIndex;
  const isTrailing = ({ lineIndex }: Token): boolean =>
    lineIndex > lastLineIndex &&
    lineIndex <= lastLineIndex + MAX_TRAILING_LINES &&
    lines.slice(lastLineIndex, lineIndex).every(({ text }) => text);
  const leadingTokens = tokens.filter((token) => compareTokens(token, legs[0].first) < 0);
  return leadingTokens.length > tokens.filter(isTrailing).length;
}

/** Returns the `tokens` of each of `legs`. The tokens must be of one kind, such as dates. */
export function assignToLegs<Item extends Token>(
  lines: readonly Line[],
  legs: readonly Leg[],
  tokens: readonly Item[],
): Item[][] {
  const boundaries = legs.map(
    (leg, index) => index > 0 && findBoundary(lines, legs[index - 1], leg),
  );
  const isLeading = areTokensLeading(lines, legs, tokens);

  function findLegIndex(token: Token): number {
    const nextIndex = legs.findIndex(({ first }) => compareTokens(token, first) < 0);
    if (nextIndex <= 0) {
      return nextIndex === 0 ? 0 : legs.length - 1;
    }
    const [{ last }, { first }] = [legs[nextIndex - 1], legs[nextIndex]];
    const boundary = boundaries[nextIndex];
    const [isBesideLast, isBesideFirst] = [last, first].map(
      ({ lineIndex }) => lineIndex === token.lineIndex,
    );
    if (compareTokens(token, last) < 0) {
      return nextIndex - 1;
    }
    if (isBesideLast !== isBesideFirst) {
      return isBesideFirst ? nextIndex : nextIndex - 1;
    }
    return (boundary ? token.lineIndex >= boundary : isLeading) ? nextIndex : nextIndex - 1;
  }

  const legIndexes = tokens.map(findLegIndex);
  return legs.map((_, legIndex) =>
    tokens.filter((_token, index) => legIndexes[index] === legIndex),
  );
}
