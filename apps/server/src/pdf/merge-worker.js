// JavaScript, because a worker thread does not inherit the TypeScript loader of its parent.
import { PDFDocument } from '@cantoo/pdf-lib';

export default async function mergeDocuments([firstPart, ...otherParts]) {
  const document = await PDFDocument.load(firstPart, { updateMetadata: false });
  for (const bytes of otherParts) {
    const part = await PDFDocument.load(bytes);
    for (const page of await document.copyPages(part, part.getPageIndices())) {
      document.addPage(page);
    }
  }
  return document.save({ useObjectStreams: false });
}
