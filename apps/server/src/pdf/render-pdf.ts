import type { TDocumentDefinitions } from 'pdfmake/interfaces';
import { workerPool } from '../worker-pool.ts';

export const PDF_CONTENT_TYPE = 'application/pdf';

const WORKER_URL = new URL('./render-worker.js', import.meta.url);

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
