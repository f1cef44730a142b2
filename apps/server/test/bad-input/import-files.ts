import { buffer } from 'node:stream/consumers';
import {
  confirmPeopleImport,
  confirmTimetableImport,
  previewPeopleFile,
  previewTimetableFiles,
} from '@sis/contract/imports';
import type { Route } from '@sis/contract/route';
import { strFromU8, unzipSync } from 'fflate';
import writeXlsxFile from 'write-excel-file/node';
import { ZipFile } from 'yazl';

const WORKSHEET_PATH = 'xl/worksheets/sheet1.xml';

export const PEOPLE_CSV = [
  'Příjmení;Jméno;Třída;Datum narození;Pohlaví;E-mail;Matka;E-mail matky',
  'Říha;Ota;7.A;9.3.2014;M;ota@example.org;Říhová Iva;iva@example.org',
  'Malá;Ema;8.C;1.2.2013;Ž;;Malá Jana;jana@example.org',
].join('\n');

export const UNTIS_TEXT = '1;"7.A";"Nov";"M";"204";2;2;;\n2;"8.C";"Hor";"ČJ";"305";3;1;;';

export interface Importer {
  previewRoute: Route;
  confirmRoute: Route;
  createInput(fileId: string): object;
}

export const peopleImporter: Importer = {
  previewRoute: previewPeopleFile,
  confirmRoute: confirmPeopleImport,
  createInput: (fileId) => ({ fileId, corrections: [] }),
};

export const timetableImporter: Importer = {
  previewRoute: previewTimetableFiles,
  confirmRoute: confirmTimetableImport,
  createInput: (fileId) => ({ fileIds: [fileId], excludedClasses: [], teacherMatches: [] }),
};

/** Builds the workbook of `PEOPLE_CSV`, with the XML of the part at `path` changed by `editXml`. */
export async function createWorkbook(
  editXml: (xml: string) => string,
  path = WORKSHEET_PATH,
): Promise<Buffer> {
  const rows = PEOPLE_CSV.split('\n').map((line) => line.split(';'));
  const parts = unzipSync(await writeXlsxFile(rows).toBuffer());
  const archive = new ZipFile();
  for (const [partPath, bytes] of Object.entries(parts)) {
    const xml = strFromU8(bytes);
    archive.addBuffer(Buffer.from(partPath === path ? editXml(xml) : xml), partPath);
  }
  archive.end();
  return buffer(archive.outputStream);
}

/** Overwrites the unpacked size that the ZIP directory of `workbook` declares for the worksheet. */
export function setDeclaredSize(workbook: Buffer, byteCount: number): Buffer {
  // In a directory entry the size is at offset 24 and the name at offset 46.
  workbook.writeUInt32LE(byteCount, workbook.lastIndexOf(WORKSHEET_PATH) - 46 + 24);
  return workbook;
}
