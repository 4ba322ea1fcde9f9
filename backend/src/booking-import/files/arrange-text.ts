import { formatRows, type Cell } from '../text/align-columns.ts';

/** A run of text on a page. `top` is less than `bottom`. */
export interface TextFragment extends Cell {
  top: number;
  bottom: number;
}

// Gaps, in multiples of the text's height.
const MIN_WORD_GAP = 0.15;
const MIN_COLUMN_GAP = 1;
const MIN_PARAGRAPH_GAP = 1.7;

function getHeight({ top, bottom }: TextFragment): number {
  return bottom - top;
}

export function isOnSameLine(first: TextFragment, second: TextFragment): boolean {
  const overlap = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return overlap > Math.min(getHeight(first), getHeight(second)) / 2;
}

function groupIntoLines(fragments: readonly TextFragment[]): TextFragment[][] {
  const lines: TextFragment[][] = [];
  for (const fragment of fragments.toSorted((first, second) => first.bottom - second.bottom)) {
    const line = lines.at(-1);
    if (line && isOnSameLine(line[0], fragment)) {
      line.push(fragment);
    } else {
      lines.push([fragment]);
    }
  }
  return lines;
}

function joinIntoCells(line: readonly TextFragment[]): Cell[] {
  const cells: TextFragment[] = [];
  for (const fragment of line.toSorted((first, second) => first.left - second.left)) {
    const cell = cells.at(-1);
    const gap = cell
      ? (fragment.left - cell.right) / Math.max(getHeight(cell), getHeight(fragment))
      : Infinity;
    if (cell && gap < MIN_COLUMN_GAP) {
      cell.text += Math.abs(gap) < MIN_WORD_GAP ? fragment.text : ` ${fragment.text}`;
      cell.right = fragment.right;
    } else {
      cells.push({ ...fragment });
    }
  }
  return cells.map((cell) => ({ ...cell, text: cell.text.trim() }));
}

/** Writes a page in reading order, with its columns and paragraphs separated. */
export function arrangeText(fragments: readonly TextFragment[]): string {
  const lines = groupIntoLines(fragments.filter(({ text }) => text.trim()));
  const heights = lines.map(([first]) => getHeight(first)).sort((first, second) => first - second);
  const medianHeight = heights[Math.floor(heights.length / 2)];
  const rows = lines.flatMap((line, index) => {
    const top = line.reduce((minTop, fragment) => Math.min(minTop, fragment.top), Infinity);
    const gap = top - (lines[index - 1]?.at(-1)?.bottom ?? top);
    return gap > MIN_PARAGRAPH_GAP * medianHeight
      ? [[], joinIntoCells(line)]
      : [joinIntoCells(line)];
  });
  return formatRows(rows, medianHeight);
}
