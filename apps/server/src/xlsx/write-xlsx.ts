import { workerPool } from '../worker-pool.ts';

export const XLSX_CONTENT_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const WORKER_URL = new URL('./write-worker.js', import.meta.url);

export interface SheetColumn {
  heading: string;
  /** In characters. */
  width: number;
  /** `date` converts ISO dates to date cells, and `hundredths` integers to decimal numbers. */
  type?: 'date' | 'hundredths';
}

export type SheetRow = (string | number | null)[];

export interface SheetContent {
  columns: SheetColumn[];
  rows: SheetRow[];
}

interface Sheet extends SheetContent {
  name: string;
}

/** Writes a workbook of `sheets` on a worker thread. */
export async function writeXlsx(sheets: Sheet[]): Promise<Buffer> {
  return Buffer.from(await workerPool.run(sheets, { filename: WORKER_URL.href }));
}
