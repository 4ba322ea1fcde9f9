import escapeHtml from 'escape-html';
import type { InboxMessage } from './local-inbox.ts';

function renderMessage({ to, subject, html, receivedAt }: InboxMessage): string {
  return `<article>
    <h2>${escapeHtml(subject)}</h2>
    <p>To ${escapeHtml(to.join(', '))} at ${new Date(receivedAt).toLocaleTimeString()}</p>
    <iframe title="Message" sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcdoc="${escapeHtml(`<base target="_blank">${html}`)}"></iframe>
  </article>`;
}

/** Returns a web page that shows `messages`, newest first. */
export function renderInboxPage(messages: InboxMessage[]): string {
  const articles = messages.map(renderMessage).reverse().join('');
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Local inbox</title>
  <style>
    body { max-width: 40rem; margin: 2rem auto; padding: 0 1rem; font-family: system-ui; }
    h2 { margin: 2rem 0 0; font-size: 1.1rem; }
    iframe { width: 100%; height: 32rem; border: 1px solid #dfe6e2; }
  </style>
  <h1>Local inbox</h1>
  ${articles || '<p>No mail yet. Invite someone or reset a password, then reload.</p>'}
</html>`;
}
