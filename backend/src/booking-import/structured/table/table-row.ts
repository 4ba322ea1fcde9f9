import { capitalizeText } from '@daybyday/core';
import type { Column, ColumnRole } from './infer-columns.ts';

export interface Cell extends Column {
  text: string;
}

/** What people write for "nothing". */
const EMPTY_VALUE = /^(?:[\p{P}`=_ ]+|x|#?n\/?a|none|null|nan)$/iu;

export function isEmptyValue(text: string): boolean {
  return text === '' || EMPTY_VALUE.test(text);
}

/** The filled cells of a row, by the role of their column. */
export class TableRow {
  private readonly cells: Cell[];
  private readonly columns: readonly Column[];

  constructor(columns: readonly Column[], texts: readonly string[]) {
    this.columns = columns;
    this.cells = columns
      .map((column) => ({ ...column, text: texts[column.index] ?? '' }))
      .filter(({ text }) => !isEmptyValue(text));
  }

  hasColumn(...roles: ColumnRole[]): boolean {
    return this.columns.some(({ role }) => roles.includes(role));
  }

  /** Returns them from left to right. */
  listCells(...roles: ColumnRole[]): Cell[] {
    return this.cells.filter(({ role }) => roles.includes(role));
  }

  /** Returns the cell of the first of `roles` that has one. */
  findCell(...roles: ColumnRole[]): Cell | undefined {
    return roles.flatMap((role) => this.listCells(role)).at(0);
  }

  getText(...roles: ColumnRole[]): string | undefined {
    return this.findCell(...roles)?.text;
  }
}

/** Returns "Cost: €20", or only the text of a column of notes. */
export function formatNoteLine({ role, header, text }: Cell): string {
  const label = capitalizeText(header.replaceAll('_', ' ').replace(/:$/, ''));
  return !label || role === 'note' || role === 'description' ? text : `${label}: ${text}`;
}
