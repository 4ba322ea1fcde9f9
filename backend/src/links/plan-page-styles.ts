/** The colours are those of LOOK.md. Print is light and has no backgrounds, to save ink. */
export const PLAN_PAGE_STYLES = `
:root { --background: #eff3f1; --surface: #fff; --border: #dfe6e2; --text: #16201b;
  --secondary: #57635d; --accent: #08785a; }
@media screen and (prefers-color-scheme: dark) {
  :root { --background: #121618; --surface: #1c2225; --border: #2d3539; --text: #edf1ef;
    --secondary: #a6b1ac; --accent: #4fd1a1; color-scheme: dark; }
}
body { max-width: 40rem; margin: 0 auto; padding: 1.5rem 1rem; background: var(--background);
  color: var(--text); font: 1rem/1.4 system-ui, sans-serif; overflow-wrap: anywhere; }
h1, h2, h3, p, ol { margin: 0; padding: 0; }
h1 { margin-bottom: .25rem; font-size: 1.75rem; line-height: 1.15; }
h2 { font-size: 1.125rem; }
h3 { font-size: 1rem; }
a, .day-number { color: var(--accent); }
a { display: grid; place-items: center; min-width: 44px; height: 44px; font-size: .875rem;
  font-weight: 600; text-decoration: none; white-space: nowrap; }
nav { display: flex; gap: .5rem; margin: 1rem -1rem 0; padding: 0 1rem; overflow-x: auto; }
nav a { flex: none; padding: 0 1rem; border-radius: 22px; background: var(--surface); }
section { margin-top: 1rem; padding: 1rem 1rem .25rem; border-radius: 22px;
  background: var(--surface); scroll-margin-top: 1rem; }
section header { padding-bottom: .75rem; break-inside: avoid; break-after: avoid; }
li { display: grid; grid-template-columns: 3.25rem minmax(0, 1fr) auto; column-gap: .5rem;
  padding: .75rem 0; border-top: 1px solid var(--border); break-inside: avoid; }
li a { margin: -11px -.5rem -11px 0; }
footer { margin-top: 1.5rem; text-align: center; }
.time, .day-number { font: 600 .875rem/1.4rem ui-monospace, Menlo, monospace; }
.detail { color: var(--secondary); font-size: .875rem; }
@page { margin: 15mm; }
@media print {
  :root { font-size: 10pt; }
  body { max-width: none; padding: 0; background: none; }
  nav, li a, footer { display: none; }
  section { margin-top: 1.5rem; padding: 0; }
  section header { display: flex; gap: .75rem; align-items: baseline; padding-bottom: .25rem;
    border-bottom: 1.5pt solid var(--accent); }
  .day-number, h2 { flex: none; }
  li { padding: .4rem 0; }
}
`;
