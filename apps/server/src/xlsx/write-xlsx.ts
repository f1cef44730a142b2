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

/** Writes a workbook of one sheet called `name` on a worker thread. */
export async function writeXlsx(name: string, content: SheetContent): Promise<Buffer> {
  return Buffer.from(await workerPool.run({ name, ...content }, { filename: WORKER_URL.href }));
}
