import { LinkifyIt } from 'linkify-it';

const linkify = new LinkifyIt({ fuzzyLink: true });

/** Other schemes can start apps, and a bare "word.to" is usually a missing space. */
const WEB_ADDRESS_PATTERN = /^(https?:\/\/|www\.)/i;

interface TextPart {
  text: string;
  url?: string;
}

/** Splits `text` at web and e-mail addresses. A link always shows the address that it opens. */
export function splitLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let position = 0;
  for (const { raw, url, schema, index, lastIndex } of linkify.match(text) ?? []) {
    if (schema === 'mailto:' || WEB_ADDRESS_PATTERN.test(raw)) {
      parts.push({ text: text.slice(position, index) }, { text: raw, url });
      position = lastIndex;
    }
  }
  return [...parts, { text: text.slice(position) }];
}
