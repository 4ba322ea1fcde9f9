import { LIGHT_COLORS } from '../theme/colors';

const { accent, border, textPrimary, textSecondary, warning } = LIGHT_COLORS;

/** Uses system fonts, the only ones that the converter has, and no backgrounds, to save ink. */
export const PRINT_STYLES = `
@page { margin: 13mm; }
body { margin: 0; color: ${textPrimary}; overflow-wrap: break-word;
  font: 10pt/1.4 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; }
h1 { margin: 0 0 2pt; font-size: 24pt; line-height: 1.15; letter-spacing: -0.4pt; }
p { margin: 0; }
table { width: 100%; margin-top: 16pt; border-collapse: collapse; table-layout: fixed; }
col.when { width: 72pt; }
col.reference { width: 112pt; }
tr, table.short { page-break-inside: avoid; }
thead { page-break-after: avoid; }
th { padding: 0 0 4pt; border-bottom: 1.5pt solid ${accent}; font-size: 13pt; text-align: left; }
th:first-child { color: ${accent}; }
td { padding: 6pt 8pt 6pt 0; border-bottom: 0.5pt solid ${border}; vertical-align: top; }
td:nth-child(3) { padding-right: 0; text-align: right; }
.title { font-size: 11pt; font-weight: 700; }
.time, .code { font: 700 10.5pt/15.4pt Menlo, monospace; }
.detail { color: ${textSecondary}; font-size: 9pt; }
.warning { color: ${warning}; font-weight: 700; }
.note { margin-top: 2pt; white-space: pre-wrap; font-style: italic; }
`;
