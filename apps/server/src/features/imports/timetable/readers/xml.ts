import { isUtf8 } from 'node:buffer';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { decodeText } from '../../decode-text.ts';
import { assertXmlLimits } from '../../limits.ts';
import { createError } from '../notices.ts';
import { cleanText, type Field } from './fields.ts';

const MAX_ELEMENT_COUNT = 1_000_000;
const DECLARATION_BYTE_COUNT = 200;
const DECLARATION_PATTERN = /<\?xml\s[^<>]*>/;
const ATTRIBUTES_KEY = '@';
const TEXT_KEY = '#text';
const METADATA_KEY = XMLParser.getMetaDataSymbol() as symbol;

type ParsedNode = Record<string | symbol, unknown>;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  attributesGroupName: ATTRIBUTES_KEY,
  textNodeName: TEXT_KEY,
  alwaysCreateTextNode: true,
  ignorePiTags: true,
  ignoreDeclaration: true,
  // Keeps the mask "0101" and the class name "1.E1" as text.
  parseTagValue: false,
  // Also enables numeric character references.
  htmlEntities: true,
  captureMetaData: true,
});

/** An element of a parsed document. Missing attributes and children read as empty text. */
export class XmlElement {
  readonly #node: ParsedNode;
  readonly #documentText: string;

  constructor(node: ParsedNode, documentText: string) {
    this.#node = node;
    this.#documentText = documentText;
  }

  /** Lists the descendants at the path of element names that starts with `name`. */
  listElements(name: string, ...path: string[]): XmlElement[] {
    const nodes = [this.#node[name] ?? []].flat() as ParsedNode[];
    const children = nodes.map((node) => new XmlElement(node, this.#documentText));
    const [nextName, ...remainingPath] = path;
    return nextName === undefined
      ? children
      : children.flatMap((child) => child.listElements(nextName, ...remainingPath));
  }

  findChild(name: string): XmlElement | undefined {
    return this.listElements(name)[0];
  }

  getAttribute(name: string): string {
    const attributes = this.#node[ATTRIBUTES_KEY] as Record<string, string> | undefined;
    return cleanText(attributes?.[name] ?? '');
  }

  getChildText(name: string): string {
    const child = this.findChild(name);
    return child ? cleanText((child.#node[TEXT_KEY] as string | undefined) ?? '') : '';
  }

  getAttributeField(name: string): Field {
    return { name, value: this.getAttribute(name), getLine: () => this.getLine() };
  }

  getChildField(name: string): Field {
    return {
      name,
      value: this.getChildText(name),
      getLine: () => (this.findChild(name) ?? this).getLine(),
    };
  }

  /** Takes time linear in the size of the document, so it is for errors only. */
  getLine(): number {
    const metadata = this.#node[METADATA_KEY] as { startIndex?: number } | undefined;
    return this.#documentText.slice(0, metadata?.startIndex ?? 0).split(/\r\n?|\n/).length;
  }
}

/** Decodes a file that may start with an XML declaration. */
export function decodeDocument(bytes: Uint8Array): string {
  const head = decodeText(bytes.subarray(0, DECLARATION_BYTE_COUNT));
  const encoding = /^\s*<\?xml[^>]*\sencoding\s*=\s*["']([^"']+)/.exec(head)?.[1];
  // An editor that saves a file to or from Unicode leaves the old declaration in place.
  if (encoding === undefined || /^utf/i.test(encoding) || isUtf8(bytes)) {
    return decodeText(bytes);
  }
  try {
    return decodeText(bytes, encoding);
  } catch {
    throw createError('unknownEncoding', { encoding });
  }
}

/** Parses `text` and returns the document node, whose child is the root element. */
export function parseXml(text: string): XmlElement {
  assertXmlLimits(text, MAX_ELEMENT_COUNT);
  // The parser alone accepts mismatched tags and a truncated file. The declaration is removed
  // because the validator refuses blank lines above it.
  const validation = XMLValidator.validate(text.replace(DECLARATION_PATTERN, ''));
  if (validation !== true) {
    throw createError(
      'malformedXml',
      { cause: cleanText(validation.err.msg).slice(0, 200) },
      validation.err.line,
    );
  }
  try {
    return new XmlElement(parser.parse(text) as ParsedNode, text);
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    throw createError('malformedXml', { cause });
  }
}
