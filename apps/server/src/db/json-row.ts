/** Parses the text column `json` of a one-row result. Text skips the camel-casing of every key. */
export function parseJsonRow<Result>([row]: { json: string }[]): Result {
  if (!row) {
    throw new Error('The query must return one row, but returned none');
  }
  return JSON.parse(row.json) as Result;
}
