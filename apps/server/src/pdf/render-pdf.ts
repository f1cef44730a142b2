import type { TDocumentDefinitions } from 'pdfmake/interfaces';
import { workerPool } from '../worker-pool.ts';

export const PDF_CONTENT_TYPE = 'application/pdf';

const WORKER_URL = new URL('./render-worker.js', import.meta.url);
const MERGE_WORKER_URL = new URL('./merge-worker.js', import.meta.url);

const ITEMS_PER_BATCH = 50;

export interface PdfDefinition extends TDocumentDefinitions {
  /** Printed at the foot of every page, followed by the page number. */
  numberedFooter?: string;
}

/**
 * Renders `definition` on a worker thread, which can read no URL and no file but the fonts.
 * `definition` is copied to that thread, so it must not contain functions; a table can name the
 * layout `ruled` instead.
 */
export async function renderPdf(definition: PdfDefinition): Promise<Buffer> {
  return Buffer.from(await workerPool.run(definition, { filename: WORKER_URL.href }));
}

/**
 * Renders the non-empty list `items` as one document, in which each batch starts a page. pdfmake
 * keeps the layout of a whole definition in memory, about 250 kB a page.
 */
export async function renderPdfInBatches<Item>(
  items: Item[],
  buildDefinition: (batch: Item[]) => TDocumentDefinitions,
): Promise<Buffer> {
  if (items.length <= ITEMS_PER_BATCH) {
    return renderPdf(buildDefinition(items));
  }
  const parts: Buffer[] = [];
  for (let index = 0; index < items.length; index += ITEMS_PER_BATCH) {
    parts.push(await renderPdf(buildDefinition(items.slice(index, index + ITEMS_PER_BATCH))));
  }
  return Buffer.from(await workerPool.run(parts, { filename: MERGE_WORKER_URL.href }));
}
