import type { TDocumentDefinitions } from 'pdfmake/interfaces';
import { Piscina } from 'piscina';

export const PDF_CONTENT_TYPE = 'application/pdf';

// Two threads, so that one page does not wait behind a whole school. Idle threads exit.
const workerPool = new Piscina<TDocumentDefinitions, Uint8Array>({
  filename: new URL('./render-worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 10_000,
  execArgv: [],
});

/**
 * Renders `definition` on a worker thread, which can read no URL and no file but the fonts.
 * `definition` is copied to that thread, so it must not contain functions; a table can name the
 * layout `ruled` instead.
 */
export async function renderPdf(definition: TDocumentDefinitions): Promise<Buffer> {
  return Buffer.from(await workerPool.run(definition));
}
