import { buildZip } from './booking-files.ts';

/** A `Date` becomes a date cell, and a number below 1 a time cell. */
type CellValue = string | number | Date | null;

const NAMESPACE = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${NAMESPACE}/officeDocument/2006/relationships`;
const MAIN = `xmlns="${NAMESPACE}/spreadsheetml/2006/main" xmlns:r="${RELATIONSHIPS}"`;
const STYLES = `<styleSheet ${MAIN}><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="20"/></cellXfs></styleSheet>`;
const UNIX_EPOCH_SERIAL = 25_569;

function formatCell(value: CellValue, reference: string) {
  if (value instanceof Date) {
    return `<c r="${reference}" s="1"><v>${value.getTime() / 86_400_000 + UNIX_EPOCH_SERIAL}</v></c>`;
  }
  if (typeof value === 'number') {
    return `<c r="${reference}" s="${value < 1 ? 2 : 0}"><v>${value}</v></c>`;
  }
  return value === null ? '' : `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function formatSheet(rows: CellValue[][]) {
  const rowTags = rows.map((row, rowIndex) => {
    const cells = row.map((value, index) => formatCell(value, 'ABCDEFGH'[index] + (rowIndex + 1)));
    return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
  });
  return `<worksheet ${MAIN}><sheetData>${rowTags.join('')}</sheetData></worksheet>`;
}

export function buildWorkbook(rowsBySheetName: Record<string, CellValue[][]>) {
  const sheets = Object.entries(rowsBySheetName).map(([name, rows], index) => ({
    tag: `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`,
    relationship: `<Relationship Id="rId${index}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
    entry: [`xl/worksheets/sheet${index}.xml`, formatSheet(rows)],
  }));
  const relationships = sheets.map(({ relationship }) => relationship).join('');
  return buildZip({
    'xl/workbook.xml': `<workbook ${MAIN}><sheets>${sheets.map(({ tag }) => tag).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships xmlns="${NAMESPACE}/package/2006/relationships">${relationships}<Relationship Id="styles" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': STYLES,
    ...Object.fromEntries(sheets.map(({ entry }) => entry)),
  });
}
