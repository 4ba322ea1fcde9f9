import { parseCsv } from '../structured/table/parse-csv.ts';
import { createEntry } from './create-entry.ts';
import { findFieldRole, type FieldRole } from './field-roles.ts';
import { assertPlaceCount, listShapeNotices, type PlaceList } from './place-list.ts';
import { isWktShape, readFields } from './read-fields.ts';

/** Google Takeout puts a list's description above its header. */
const MAX_HEADER_ROW_NUMBER = 20;

/** In every language, Takeout's header starts with the title, the note and "URL". */
function listColumnRoles(header: readonly string[]): (FieldRole | undefined)[] {
  const roles = header.map(findFieldRole);
  const isTakeoutHeader = !roles.includes('name') && /^(?:URL\b|网址|網址)/i.test(header[2] ?? '');
  return isTakeoutHeader ? ['name', 'note', 'link', ...roles.slice(3)] : roles;
}

/** A header has a name column. Below the first row, it needs a second known column. */
function findHeaderIndex(rows: readonly string[][]): number {
  return rows.slice(0, MAX_HEADER_ROW_NUMBER).findIndex((row, rowIndex) => {
    const roles = listColumnRoles(row).filter(Boolean);
    return roles.includes('name') && (rowIndex === 0 || roles.length > 1);
  });
}

/** Ignores quotes, which are unbalanced in many texts that are not tables. */
export function hasTableHeader(text: string): boolean {
  const firstLines = text.split('\n', MAX_HEADER_ROW_NUMBER).join('\n');
  return findHeaderIndex(parseCsv(firstLines.replaceAll('"', ''))) !== -1;
}

/** Reads one place from each row. Without a header, the first column holds the names. */
export function readTable(allRows: readonly string[][]): PlaceList {
  const rows = allRows.filter((row) => row.some(Boolean));
  const headerIndex = findHeaderIndex(rows);
  const header = rows[headerIndex] ?? ['Name'];
  const roles = listColumnRoles(header);
  const dataRows = rows.slice(headerIndex + 1).filter((row) => row.join() !== header.join());
  assertPlaceCount(dataRows.length);
  const pointRows = dataRows
    .map((row) => row.map((value, index) => ({ label: header[index], role: roles[index], value })))
    .filter((fields) => !fields.some(isWktShape));
  return {
    entries: pointRows.flatMap((fields) => createEntry(readFields(fields)) ?? []),
    notices: listShapeNotices(dataRows.length - pointRows.length),
  };
}
