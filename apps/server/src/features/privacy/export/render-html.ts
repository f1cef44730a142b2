import { type Language, LOCALES } from '@sis/contract/fields';
import escapeHtml from 'escape-html';
import { ENUM_COLUMNS, ENUM_LABELS, type LabelKey, LABELS } from './texts.ts';

type Value = string | number | Date | null;
type DataRow = Partial<Record<LabelKey, Value>>;

/** Lists of rows by section. The rows of one section have the same keys. */
export type PersonalData = Partial<Record<LabelKey, DataRow[]>>;

interface PageOptions {
  language: Language;
  timeZone: string;
  schoolName: string;
  /** The other entries of the archive. */
  filePaths: string[];
}

const STYLE = `body { font: 15px/1.4 system-ui, sans-serif; color: #16202e; max-width: 64rem; margin: 2rem auto; padding: 0 1rem }
section { overflow-x: auto }
table { border-collapse: collapse; width: 100% }
th, td { border-bottom: 1px solid #e2e6ee; padding: 6px 12px 6px 0; text-align: left; vertical-align: top; white-space: pre-wrap }
th { color: #566276; font-size: 13px }`;

function listEntries<Item>(record: Partial<Record<LabelKey, Item>>): [LabelKey, Item][] {
  return Object.entries(record) as [LabelKey, Item][];
}

function renderElement(tag: string, text: string): string {
  return `<${tag}>${escapeHtml(text)}</${tag}>`;
}

function createValueFormatter({
  language,
  timeZone,
}: PageOptions): (column: LabelKey, value: Value) => string {
  const locale = LOCALES[language];
  const instantFormat = new Intl.DateTimeFormat(locale, {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone,
  });
  const dateFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeZone: 'UTC' });
  return (column, value) => {
    if (value === null) {
      return '';
    }
    if (value instanceof Date) {
      return instantFormat.format(value);
    }
    if (/date$/i.test(column)) {
      return dateFormat.format(new Date(value));
    }
    const enumLabel = ENUM_COLUMNS.includes(column) ? ENUM_LABELS[value] : undefined;
    return enumLabel?.[language] ?? String(value);
  };
}

/** Renders a page that needs no network and no script. Empty sections are left out. */
export function renderHtml(data: PersonalData, options: PageOptions): string {
  const { language, schoolName, filePaths } = options;
  const formatValue = createValueFormatter(options);

  function renderRow(row: DataRow): string {
    const cells = listEntries(row).map(([column, value]) =>
      renderElement('td', formatValue(column, value)),
    );
    return `<tr>${cells.join('')}</tr>`;
  }

  function renderSection([key, rows]: [LabelKey, DataRow[]]): string {
    if (!rows[0]) {
      return '';
    }
    const headings = listEntries(rows[0]).map(([column]) =>
      renderElement('th', LABELS[column][language]),
    );
    const table = `<table><tr>${headings.join('')}</tr>\n${rows.map(renderRow).join('\n')}</table>`;
    return `<section>${renderElement('h2', LABELS[key][language])}${table}</section>`;
  }

  const title = `${LABELS.document[language]} – ${schoolName}`;
  const fileLinks = filePaths.map(
    (path) => `<li><a href="${encodeURIComponent(path)}">${escapeHtml(path)}</a></li>`,
  );
  return [
    `<!doctype html><html lang="${language}"><meta charset="utf-8">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    renderElement('title', title),
    `<style>${STYLE}</style>`,
    renderElement('h1', title),
    ...listEntries(data).map(renderSection),
    fileLinks.length > 0
      ? `${renderElement('h2', LABELS.files[language])}<ul>${fileLinks.join('')}</ul>`
      : '',
    '</html>',
  ].join('\n');
}
