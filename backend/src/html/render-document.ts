import escapeHtml from 'escape-html';

export type Block =
  | { kind: 'paragraph' | 'heading' | 'code'; text: string }
  | { kind: 'button' | 'link'; text: string; url: string }
  /** `text` is the alternative text. */
  | { kind: 'image'; text: string; url: string }
  /** A button that posts to the page's own URL. */
  | { kind: 'submit'; text: string };

/** An email or a web page. Every value is plain text, and rendering escapes it. */
export interface TextDocument {
  title: string;
  blocks: Block[];
}

// Inline, because mail apps drop style sheets.
const STYLES = {
  body: 'margin:0;padding:24px 16px;background:#eff3f1;color:#16201b;font:16px/1.5 system-ui,sans-serif',
  card: 'max-width:440px;margin:0 auto;padding:24px;border-radius:22px;background:#ffffff;overflow-wrap:anywhere',
  brand: 'margin:0;color:#08785a;font-weight:700',
  title: 'margin:8px 0 16px;font-size:24px;line-height:1.25',
  heading: 'margin:24px 0 0;font-size:18px',
  code: 'padding:12px;border-radius:12px;background:#e2f3ec;font:600 24px ui-monospace,monospace;text-align:center',
  link: 'color:#08785a;font-weight:600',
  image: 'max-width:100%;border-radius:12px',
  submit: 'width:100%;border:0;font:inherit;cursor:pointer',
  button:
    'display:block;padding:12px 24px;border-radius:24px;background:#08785a;color:#ffffff;font-weight:600;text-align:center;text-decoration:none',
};

/** `!important` overrides the inline styles. */
const DARK_STYLE_SHEET = `@media screen and (prefers-color-scheme: dark) {
  body { background: #121618 !important; color: #edf1ef !important; }
  .card { background: #1c2225 !important; }
  .brand, a { color: #4fd1a1 !important; }
  .code { background: #15372b !important; }
  .button { background: #4fd1a1 !important; color: #06281d !important; }
}`;

function renderBlock(block: Block): string {
  const text = escapeHtml(block.text);
  switch (block.kind) {
    case 'paragraph':
      return `<p>${text}</p>`;
    case 'heading':
      return `<h2 style="${STYLES.heading}">${text}</h2>`;
    case 'code':
      return `<p class="code" style="${STYLES.code}">${text}</p>`;
    case 'button':
      return `<p><a href="${escapeHtml(block.url)}" class="button" style="${STYLES.button}">${text}</a></p>`;
    case 'link':
      return `<p><a href="${escapeHtml(block.url)}" style="${STYLES.link}">${text}</a></p>`;
    case 'image':
      return `<img src="${escapeHtml(block.url)}" alt="${text}" style="${STYLES.image}">`;
    case 'submit':
      return `<form method="post"><button class="button" style="${STYLES.submit};${STYLES.button}">${text}</button></form>`;
  }
}

export function renderHtml({ title, blocks }: TextDocument): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)}</title>
    <style>${DARK_STYLE_SHEET}</style>
  </head>
  <body style="${STYLES.body}">
    <div role="main" class="card" style="${STYLES.card}">
      <p class="brand" style="${STYLES.brand}">Day By Day Trip</p>
      <h1 style="${STYLES.title}">${escapeHtml(title)}</h1>
      ${blocks.map(renderBlock).join('\n')}
    </div>
  </body>
</html>`;
}

export function renderPlainText({ title, blocks }: TextDocument): string {
  const paragraphs = blocks.map((block) =>
    'url' in block ? `${block.text}: ${block.url}` : block.text,
  );
  return [title, ...paragraphs].join('\n\n');
}
