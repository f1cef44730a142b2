import { fileURLToPath } from 'node:url';
import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test, vi } from 'vitest';
import { renderPdf, renderPdfInBatches } from './render-pdf.ts';

vi.setConfig({ testTimeout: 60_000 });

test('a document embeds a font that has Czech and Slovak letters', async () => {
  const pdf = await renderPdf({ content: 'Příliš žluťoučký kôň' });

  expect(pdf.toString('latin1')).toMatch(/^%PDF-.*Roboto-Regular/s);
});

test('a document cannot include a local file', async () => {
  const image = fileURLToPath(new URL('../../../app/assets/icon.png', import.meta.url));

  await expect(renderPdf({ content: { image } })).rejects.toThrow(/denied/i);
});

test('batches are merged into one document in their order', async () => {
  const pageWidths = Array.from({ length: 120 }, (_, index) => 200 + index);
  const pdf = await renderPdfInBatches(pageWidths, (batch) => ({
    content: batch.map((width) => ({ section: 'Výpis', pageSize: { width, height: 400 } })),
  }));

  const pages = (await PDFDocument.load(pdf)).getPages();
  expect(pages.map((page) => page.getWidth())).toEqual(pageWidths);
});
