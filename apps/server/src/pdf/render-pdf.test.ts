import { fileURLToPath } from 'node:url';
import { expect, test, vi } from 'vitest';
import { renderPdf } from './render-pdf.ts';

vi.setConfig({ testTimeout: 60_000 });

test('a document embeds a font that has Czech and Slovak letters', async () => {
  const pdf = await renderPdf({ content: 'Příliš žluťoučký kôň' });

  expect(pdf.toString('latin1')).toMatch(/^%PDF-.*Roboto-Regular/s);
});

test('a document cannot include a local file', async () => {
  const image = fileURLToPath(new URL('../../../app/assets/icon.png', import.meta.url));

  await expect(renderPdf({ content: { image } })).rejects.toThrow(/denied/i);
});
