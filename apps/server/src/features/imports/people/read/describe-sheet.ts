import type { SheetDescription } from '@sis/contract/imports';
import { type LayoutCorrection, resolveLayout } from './layout.ts';
import { listDataRows } from './read-sheet.ts';
import { HEADER_SEARCH_ROW_COUNT, type Sheet } from './sheet.ts';

const SAMPLED_ROW_COUNT = 100;
const SAMPLE_COUNT = 2;
const MAX_TEXT_LENGTH = 100;

function truncateText(text: string): string {
  return text.length > MAX_TEXT_LENGTH ? `${text.slice(0, MAX_TEXT_LENGTH)}…` : text;
}

/** Describes how `sheet` is read, with a few values of each column. */
export function describeSheet(sheet: Sheet, correction?: LayoutCorrection): SheetDescription {
  const layout = resolveLayout(sheet, correction);
  const sampledRows = layout ? listDataRows(sheet, layout).slice(0, SAMPLED_ROW_COUNT) : [];
  return {
    name: sheet.name,
    headerRow: layout?.headerRow ?? null,
    role: layout?.role ?? null,
    firstRows: sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ number, cells }) => ({
      number,
      text: truncateText(cells.filter(Boolean).join(' · ')),
    })),
    columns: (layout?.columns ?? []).map(({ heading, target }, index) => {
      const values = new Set(sampledRows.flatMap(({ cells }) => cells[index] || []));
      return {
        number: index + 1,
        heading: truncateText(heading),
        field: target?.field ?? null,
        parent: target?.parent ?? null,
        samples: [...values].slice(0, SAMPLE_COUNT).map(truncateText),
      };
    }),
  };
}
