import type { Language } from '@sis/contract/fields';
import escapeHtml from 'escape-html';
import type { Mail } from './mailer.ts';

/** Every string is plain text; `renderMail` escapes it. */
export interface MailContent {
  to: string;
  language: Language;
  subject: string;
  heading: string;
  paragraphs: string[];
  action: { label: string; url: string };
  /** A code to type, for a reader who cannot open `action.url` on the device with the app. */
  code?: string;
  /** Small print below the action. */
  notes?: string[];
}

const TEXTS: Record<Language, { codeHint: string; footer: string }> = {
  cs: {
    codeHint: 'Nebo v aplikaci zadejte tento kód:',
    footer: 'Tuto zprávu odeslal školní informační systém. Neodpovídejte na ni.',
  },
  sk: {
    codeHint: 'Alebo v aplikácii zadajte tento kód:',
    footer: 'Túto správu odoslal školský informačný systém. Neodpovedajte na ňu.',
  },
  en: {
    codeHint: 'Or enter this code in the app:',
    footer: 'This message was sent by the school information system. Please do not reply.',
  },
};

// Mail clients drop style sheets, so styles are inline. Nothing is loaded from a server.
const STYLES = {
  page: 'margin:0;padding:24px 12px;background:#F4F6FA;color:#16202E;font:16px/1.5 system-ui,Arial,sans-serif',
  card: 'max-width:480px;margin:0 auto;padding:28px;background:#FFFFFF;border:1px solid #E2E6EE;border-radius:14px',
  heading: 'margin:0 0 16px;font-size:22px;line-height:1.3',
  button:
    'display:inline-block;margin:8px 0;padding:12px 24px;background:#2450C5;color:#FFFFFF;border-radius:12px;font-weight:600;text-decoration:none',
  code: 'font:600 20px/1.6 ui-monospace,Consolas,monospace;letter-spacing:1px',
  note: 'color:#566276;font-size:14px',
  footer: 'color:#566276;font-size:13px;text-align:center',
};

function renderText(content: MailContent): string {
  const { language, heading, paragraphs, action, code, notes = [] } = content;
  const { codeHint, footer } = TEXTS[language];
  const blocks = [
    heading,
    ...paragraphs,
    `${action.label}:\n${action.url}`,
    ...(code ? [`${codeHint}\n${code}`] : []),
    ...notes,
    footer,
  ];
  return `${blocks.join('\n\n')}\n`;
}

function renderHtml(content: MailContent): string {
  const { language, subject, heading, paragraphs, action, code, notes = [] } = content;
  const { codeHint, footer } = TEXTS[language];
  return [
    `<!doctype html><html lang="${language}"><head><meta charset="utf-8">`,
    '<meta name="viewport" content="width=device-width,initial-scale=1">',
    `<title>${escapeHtml(subject)}</title></head>`,
    `<body style="${STYLES.page}"><div style="${STYLES.card}">`,
    `<h1 style="${STYLES.heading}">${escapeHtml(heading)}</h1>`,
    ...paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`),
    `<a href="${escapeHtml(action.url)}" style="${STYLES.button}">${escapeHtml(action.label)}</a>`,
    code ? `<p>${codeHint}<br><span style="${STYLES.code}">${escapeHtml(code)}</span></p>` : '',
    ...notes.map((note) => `<p style="${STYLES.note}">${escapeHtml(note)}</p>`),
    `</div><p style="${STYLES.footer}">${footer}</p></body></html>`,
  ].join('\n');
}

/** Lays out `content` as plain text and as HTML. */
export function renderMail(content: MailContent): Mail {
  const { to, subject } = content;
  return { to, subject, text: renderText(content), html: renderHtml(content) };
}
