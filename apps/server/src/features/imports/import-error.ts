import { OperatorError } from '../../operator-error.ts';

export type ImportParams = Record<string, string | number>;

/** A refusal or a warning. Screens translate `code` and `params`; the CLI prints `message`. */
export interface ImportNotice {
  code: string;
  params: ImportParams;
  /** The 1-based row of a sheet or line of a text file. */
  row?: number;
  /** English text, which includes the row. */
  message: string;
}

/** Refuses a whole file. Nothing is imported. */
export class ImportError extends OperatorError implements ImportNotice {
  readonly code: string;
  readonly params: ImportParams;
  readonly row?: number;

  constructor(notice: ImportNotice) {
    super(notice.message);
    this.code = notice.code;
    this.params = notice.params;
    if (notice.row !== undefined) {
      this.row = notice.row;
    }
  }
}

type MessageFormatter = (params: never) => string;

type ParamsOf<Formatter> = Formatter extends (params: infer Params) => string
  ? Params & ImportParams
  : never;

type NoticeFactory<Formatters, Result> = <Code extends keyof Formatters & string>(
  code: Code,
  params: ParamsOf<Formatters[Code]>,
  row?: number,
) => Result;

/**
 * Declares an importer's codes, each with a function from its params to the English message.
 *
 * @example
 * const { createError, createWarning } = defineImportNotices({
 *   invalidDate: ({ value }: { value: string }) => `"${value}" is not a date.`,
 * });
 * throw createError('invalidDate', { value }, row);
 */
export function defineImportNotices<Formatters extends Record<keyof Formatters, MessageFormatter>>(
  formatters: Formatters,
): {
  createError: NoticeFactory<Formatters, ImportError>;
  createWarning: NoticeFactory<Formatters, ImportNotice>;
} {
  const createWarning: NoticeFactory<Formatters, ImportNotice> = (code, params, row) => {
    const text = formatters[code](params as never);
    return row === undefined
      ? { code, params, message: text }
      : { code, params, row, message: `Row ${row}: ${text}` };
  };
  return {
    createWarning,
    createError: (code, params, row) => new ImportError(createWarning(code, params, row)),
  };
}
