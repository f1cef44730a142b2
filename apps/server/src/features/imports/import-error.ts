import type { ImportNoticeCode } from '@sis/contract/import-notices';
import { OperatorError } from '../../operator-error.ts';

export type ImportParams = Record<string, string | number>;

/** A row of a spreadsheet. `sheet` is set only for a workbook with several sheets. */
export interface RowLocation {
  row: number;
  sheet?: string;
}

/** A refusal or a warning. Screens translate `code` and `params`; the CLI prints `message`. */
export interface ImportNotice {
  code: string;
  params: ImportParams;
  /** The 1-based row of a sheet or line of a text file. */
  row?: number;
  sheet?: string;
  /** English text, which includes the row. */
  message: string;
}

/** Refuses a whole file. Nothing is imported. */
export class ImportError extends OperatorError implements ImportNotice {
  readonly code: string;
  readonly params: ImportParams;
  readonly row?: number;
  readonly sheet?: string;

  constructor(notice: ImportNotice) {
    super(notice.message);
    this.code = notice.code;
    this.params = notice.params;
    this.row = notice.row;
    this.sheet = notice.sheet;
  }
}

/** Plain data, so that it can cross a thread boundary, which an `ImportError` cannot. */
export type ImportOutcome<Value> =
  { value: Value; refusal: null } | { value: null; refusal: ImportNotice };

/** Runs `operation` and returns its value, or the `ImportError` that it throws as a refusal. */
export async function catchRefusal<Value>(
  operation: () => Value | Promise<Value>,
): Promise<ImportOutcome<Value>> {
  try {
    return { value: await operation(), refusal: null };
  } catch (error) {
    if (!(error instanceof ImportError)) {
      throw error;
    }
    const { code, params, row, sheet, message } = error;
    return { value: null, refusal: { code, params, row, sheet, message } };
  }
}

type MessageFormatter = (params: never) => string;

type ParamsOf<Formatter> = Formatter extends (params: infer Params) => string
  ? Params & ImportParams
  : never;

type NoticeFactory<Formatters, Result> = <Code extends keyof Formatters & string>(
  code: Code,
  params: ParamsOf<Formatters[Code]>,
  location?: number | RowLocation,
) => Result;

/**
 * Declares an importer's codes, each with a function from its params to the English message.
 * A code that is not an `ImportNoticeCode`, and so has no translation, is a type error.
 *
 * @example
 * const { createError, createWarning } = defineImportNotices({
 *   invalidDate: ({ value }: { value: string }) => `"${value}" is not a date.`,
 * });
 * throw createError('invalidDate', { value }, row);
 */
export function defineImportNotices<Formatters extends Record<keyof Formatters, MessageFormatter>>(
  formatters: Formatters & Record<Exclude<keyof Formatters, ImportNoticeCode>, never>,
): {
  createError: NoticeFactory<Formatters, ImportError>;
  createWarning: NoticeFactory<Formatters, ImportNotice>;
} {
  const createWarning: NoticeFactory<Formatters, ImportNotice> = (code, params, location) => {
    const formatMessage: MessageFormatter = formatters[code];
    const text = formatMessage(params as never);
    if (location === undefined) {
      return { code, params, message: text };
    }
    const { row, sheet }: RowLocation = typeof location === 'number' ? { row: location } : location;
    return sheet === undefined
      ? { code, params, row, message: `Row ${row}: ${text}` }
      : { code, params, row, sheet, message: `Sheet "${sheet}", row ${row}: ${text}` };
  };
  return {
    createWarning,
    createError: (code, params, location) => new ImportError(createWarning(code, params, location)),
  };
}
