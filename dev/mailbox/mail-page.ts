import escapeHtml from 'escape-html';
import type { ReceivedMail } from './mailbox.ts';

const STYLE_SHEET = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  body { max-width: 760px; margin: 0 auto; padding: 16px; overflow-wrap: anywhere }
  details { border-top: 1px solid #8886; padding: 12px 0 }
  summary { cursor: pointer }
  small { display: block }
  iframe { width: 100%; height: 620px; margin-top: 12px; border: 0 }`;

function renderMail({ to, subject, text, html, link, receivedAt }: ReceivedMail): string {
  const document = `${html || `<pre>${escapeHtml(text)}</pre>`}<base target="_blank">`;
  return `
    <details>
      <summary>
        <b>${escapeHtml(subject)}</b>
        <small>${escapeHtml(to)} · ${receivedAt.toLocaleString('en-GB')}</small>
        ${link ? `<a href="${escapeHtml(link)}">${escapeHtml(link)}</a>` : ''}
      </summary>
      <iframe title="${escapeHtml(subject)}" sandbox="allow-popups allow-popups-to-escape-sandbox"
        srcdoc="${escapeHtml(document)}"></iframe>
    </details>`;
}

export function renderMailPage(mails: readonly ReceivedMail[]): string {
  return `<!doctype html>
    <html lang="en">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Mailbox</title>
    <style>${STYLE_SHEET}</style>
    <h1>Mailbox (${mails.length})</h1>
    <p>All mail since this start of <code>npm run dev</code>, newest first. None leaves this computer.</p>
    ${mails.map(renderMail).reverse().join('')}`;
}
