// JavaScript, because a worker thread does not inherit the TypeScript loader of its parent.
import writeExcelFile from 'write-excel-file/node';

/** Text becomes a cell of type `String`, which a spreadsheet never evaluates as a formula. */
function buildCell(value, { type }) {
  if (value === null) {
    return null;
  }
  if (type === 'date') {
    return { type: Date, value: new Date(value), format: 'd.m.yyyy' };
  }
  if (type === 'hundredths') {
    return { type: Number, value: value / 100, format: '0.00' };
  }
  return { type: typeof value === 'number' ? Number : String, value };
}

function buildSheet({ name, columns, rows }) {
  const headings = columns.map(({ heading }) => ({ value: heading, fontWeight: 'bold' }));
  const cells = rows.map((row) => row.map((value, index) => buildCell(value, columns[index])));
  return {
    sheet: name,
    data: [headings, ...cells],
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
  };
}

export default function writeWorkbook(sheets) {
  return writeExcelFile(sheets.map(buildSheet)).toBuffer();
}
