import type { SqlStatement } from '../../src/platform/storage-services';

const MAX_PARAMETER_COUNT = 999;
const MAX_ROW_LENGTH = 2 * 1024 * 1024;

const UNSUPPORTED_SYNTAX: Record<string, RegExp> = {
  UPSERT: /\bDO\s+(UPDATE|NOTHING)\b/i,
  RETURNING: /\bRETURNING\b/i,
  JSON1: /\bjsonb?(_\w+)?\s*\(|->/i,
  'row values': /\(\s*\w+(\s*,\s*\w+)+\s*\)\s*((NOT\s+)?IN\b|[=<>])/i,
  'window functions and FILTER': /\)\s*(OVER|FILTER)\b/i,
  'RENAME COLUMN and DROP COLUMN': /\b(RENAME|DROP)\s+COLUMN\b/i,
  'TRUE and FALSE': /\b(TRUE|FALSE)\b/i,
  'NULLS FIRST and NULLS LAST': /\bNULLS\s+(FIRST|LAST)\b/i,
  'STRICT tables and generated columns': /\)\s*STRICT\b|\bGENERATED\s+ALWAYS\b/i,
  'newer functions': /\b(iif|unixepoch|concat|string_agg|pragma_\w+)\s*\(/i,
  'several statements in one string': /^(?!\s*CREATE\s+TRIGGER)[^;]*;\s*\S/i,
};

/** Throws for a statement that react-native-sqlite-storage cannot run on Android 7 (SQLite 3.9). */
export function assertPortableStatement({ sql, parameters = [] }: SqlStatement): void {
  const sqlWithoutLiterals = sql.replace(/'[^']*'/g, "''");
  for (const [feature, pattern] of Object.entries(UNSUPPORTED_SYNTAX)) {
    if (pattern.test(sqlWithoutLiterals)) {
      throw new Error(`Android 7 does not support ${feature}: ${sql}`);
    }
  }
  if (parameters.length > MAX_PARAMETER_COUNT) {
    throw new Error(`At most ${MAX_PARAMETER_COUNT} parameters, received ${parameters.length}`);
  }
  const bindsTypedValues = /^\s*(INSERT|UPDATE|DELETE)\s/i.test(sql);
  if (!bindsTypedValues && parameters.some((parameter) => typeof parameter !== 'string')) {
    throw new Error(`Android binds the parameters of this statement as strings: ${sql}`);
  }
}

/** Throws for a row that does not fit Android's 2 MB cursor window. */
export function assertReadableRow(row: Record<string, unknown>): void {
  const rowLength = Object.values(row).reduce<number>((sum, value) => sum + `${value}`.length, 0);
  if (rowLength > MAX_ROW_LENGTH) {
    throw new Error(`Row too big to fit into CursorWindow: ${rowLength} characters`);
  }
}
