import { load, type CheerioAPI } from 'cheerio/slim';
import { compile } from 'html-to-text';
import { assertWithinLimit, MAX_HTML_TAGS, MAX_MARKUP_DEPTH } from '../import-limits.ts';
import { parseLenientJson } from './json-values.ts';

type Selection = ReturnType<ReturnType<CheerioAPI['root']>['children']>;
type MicrodataItem = Record<string, unknown[]>;

const LINE_OPTIONS = { leadingLineBreaks: 1, trailingLineBreaks: 1 };

const convertToText = compile({
  wordwrap: false,
  // A forwarded email has several `body` elements, and text outside them.
  baseElements: { selectors: [] },
  limits: { maxDepth: MAX_MARKUP_DEPTH },
  selectors: [
    // Struck-out text is the old value in a schedule change.
    ...['img', 'title', 's', 'del', 'strike', '[style*="line-through"]'].map((selector) => ({
      selector,
      format: 'skip',
    })),
    ...['tr', 'dt', 'dd', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({
      selector,
      format: 'block',
      options: LINE_OPTIONS,
    })),
    ...['td', 'th'].map((selector) => ({
      selector,
      format: 'inlineSurround',
      options: { prefix: '', suffix: '  ' },
    })),
    { selector: 'a', format: 'inline' },
  ],
});

function getPropertyValue(element: Selection): string {
  const { content, datetime, value, href, itemprop } = element.attr() ?? {};
  return content ?? datetime ?? value ?? (itemprop === 'name' ? undefined : href) ?? element.text();
}

/** Converts microdata to the shape of JSON-LD. Unlike the standard, it reads `content` on any tag. */
function readMicrodata(document: CheerioAPI): MicrodataItem[] {
  const topLevelItems: MicrodataItem[] = [];
  const visitElement = (element: Selection, depth: number, parentItem?: MicrodataItem): void => {
    const { itemscope, itemtype, itemprop } = element.attr() ?? {};
    const item: MicrodataItem | undefined =
      (itemscope ?? itemtype) === undefined
        ? undefined
        : Object.assign(Object.create(null), { '@type': [itemtype] });
    // Invalid nesting, such as a `div` in a `p`, closes an item before its last properties.
    const ownerItem = parentItem ?? topLevelItems.at(-1);
    if (ownerItem && itemprop) {
      const value = item ?? getPropertyValue(element);
      itemprop.split(/\s+/).forEach((name) => (ownerItem[name] ??= []).push(value));
    } else if (item) {
      topLevelItems.push(item);
    }
    for (const child of depth < MAX_MARKUP_DEPTH ? element.children() : []) {
      visitElement(document(child), depth + 1, item ?? parentItem);
    }
  };
  for (const element of document.root().children()) {
    visitElement(document(element), 0);
  }
  return topLevelItems;
}

/** Returns the visible text of `html`, and its JSON-LD and microdata. */
export function parseHtml(html: string): { text: string; linkedData: unknown[] } {
  assertWithinLimit(html.split('<').length - 1, MAX_HTML_TAGS, 'html_tags');
  const document = load(html);
  const jsonLd = document('script[type*="ld+json" i]')
    .toArray()
    .map((script) =>
      document(script)
        .text()
        .replace(/<!\[CDATA\[|\]\]>|<!--|-->/g, ''),
    )
    .map(parseLenientJson);
  return { text: convertToText(html), linkedData: [...jsonLd, ...readMicrodata(document)] };
}
