import type { SheetCorrection, SheetDescription } from '@sis/contract/imports';
import { catchRefusal, type ImportOutcome } from './import-error.ts';
import type { PeopleModel } from './people/model.ts';
import { describeSheet } from './people/read/describe-sheet.ts';
import type { LayoutCorrection } from './people/read/layout.ts';
import { readPeopleSheets, readSheets } from './people/read/read-people.ts';

interface PeopleParseTask {
  bytes: Uint8Array;
  corrections: SheetCorrection[];
}

/** `sheets` is filled even if their rows are refused, so that the user can correct the layout. */
export type ParsedPeopleFile = ImportOutcome<PeopleModel> & { sheets: SheetDescription[] };

function toLayoutCorrection({ columns, ...correction }: SheetCorrection): LayoutCorrection {
  return {
    ...correction,
    columns: Object.fromEntries(
      columns.map(({ number, field, parent }) => [number, field && { field, parent }]),
    ),
  };
}

export async function parsePeopleFile(task: PeopleParseTask): Promise<ParsedPeopleFile> {
  const corrections = task.corrections.map(toLayoutCorrection);
  let descriptions: SheetDescription[] = [];
  const outcome = await catchRefusal(async () => {
    const sheets = await readSheets(task.bytes);
    descriptions = sheets.map((sheet) =>
      describeSheet(
        sheet,
        corrections.find((correction) => correction.sheet === sheet.name),
      ),
    );
    return readPeopleSheets(sheets, corrections);
  });
  return { ...outcome, sheets: descriptions };
}
