import type { ImportLimitCode, ImportNoticeCode } from '@sis/contract/import-notices';
import type { Notice } from '@sis/contract/imports';
import { formatDateParams } from '../../i18n/date-params.ts';
import { defineTexts, type Translation } from '../../i18n/define-texts.ts';
import { useFormatters } from '../../i18n/format.ts';
import { PEOPLE_NOTICE_TEXTS } from './people-notice-texts.ts';
import { useImportTexts } from './texts.ts';
import { TIMETABLE_NOTICE_TEXTS } from './timetable-notice-texts.ts';

const LIMIT_TEXTS: Record<ImportLimitCode, Translation> = {
  fileTooLarge: {
    cs: 'Soubor je větší než {{limit}} MB.',
    sk: 'Súbor je väčší ako {{limit}} MB.',
    en: 'The file is larger than {{limit}} MB.',
  },
  tooManyRows: {
    cs: 'Soubor má více než {{limit}} řádků.',
    sk: 'Súbor má viac ako {{limit}} riadkov.',
    en: 'The file has more than {{limit}} rows.',
  },
  rowTooLong: {
    cs: 'Některý řádek souboru má více než {{limit}} znaků.',
    sk: 'Niektorý riadok súboru má viac ako {{limit}} znakov.',
    en: 'A row of the file has more than {{limit}} characters.',
  },
  xmlEntityDefinitions: {
    cs: 'XML s definicemi entit nelze načíst.',
    sk: 'XML s definíciami entít nemožno načítať.',
    en: 'XML with entity definitions is not accepted.',
  },
  xmlTooDeep: {
    cs: 'XML má více než {{limit}} úrovní.',
    sk: 'XML má viac ako {{limit}} úrovní.',
    en: 'The XML is nested more than {{limit}} levels deep.',
  },
  xmlTooManyElements: {
    cs: 'XML má více než {{limit}} prvků.',
    sk: 'XML má viac ako {{limit}} prvkov.',
    en: 'The XML has more than {{limit}} elements.',
  },
};

const useNoticeTexts = defineTexts<ImportNoticeCode>('importNotices', {
  ...LIMIT_TEXTS,
  ...PEOPLE_NOTICE_TEXTS,
  ...TIMETABLE_NOTICE_TEXTS,
});

/** Returns a function that translates a refusal or warning, led by its sheet and row. */
export function useNoticeFormatter(): (notice: Notice) => string {
  const t = useImportTexts();
  const noticeTexts = useNoticeTexts();
  const { formatDate } = useFormatters();
  return ({ code, params, row, sheet }) => {
    const valuesByName = Object.fromEntries(params.map(({ name, value }) => [name, value]));
    const text = noticeTexts(code as ImportNoticeCode, formatDateParams(valuesByName, formatDate));
    if (row === undefined) {
      return text;
    }
    return `${sheet === undefined ? t('row', { row }) : t('sheetRow', { sheet, row })}: ${text}`;
  };
}
