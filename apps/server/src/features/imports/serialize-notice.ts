import type { Notice } from '@sis/contract/imports';
import type { ImportNotice } from './import-error.ts';

export function serializeNotice({ code, params, row, sheet }: ImportNotice): Notice {
  return {
    code,
    row,
    sheet,
    params: Object.entries(params).map(([name, value]) => ({ name, value: String(value) })),
  };
}
