import type { ReactNode } from 'react';
import { defineTexts } from '../i18n/define-texts.ts';
import { Pager } from './pager.tsx';

const useTexts = defineTexts('listPager', {
  range: {
    cs: '{{first}}–{{last}} z {{total}}',
    sk: '{{first}}–{{last}} z {{total}}',
    en: '{{first}}–{{last}} of {{total}}',
  },
  previousPage: { cs: 'Předchozí strana', sk: 'Predchádzajúca strana', en: 'Previous page' },
  nextPage: { cs: 'Další strana', sk: 'Ďalšia strana', en: 'Next page' },
});

interface ListPagerProps {
  pageIndex: number;
  pageSize: number;
  totalCount: number;
  onChange: (pageIndex: number) => void;
}

/** Steps through the pages of a list. Renders nothing if the list fits on one. */
export function ListPager({
  pageIndex,
  pageSize,
  totalCount,
  onChange,
}: ListPagerProps): ReactNode {
  const t = useTexts();
  if (totalCount <= pageSize) {
    return null;
  }
  const offset = pageIndex * pageSize;
  const last = Math.min(offset + pageSize, totalCount);
  return (
    <Pager
      title={t('range', { first: offset + 1, last, total: totalCount })}
      previousLabel={t('previousPage')}
      nextLabel={t('nextPage')}
      hasPrevious={pageIndex > 0}
      hasNext={last < totalCount}
      onPrevious={() => onChange(pageIndex - 1)}
      onNext={() => onChange(pageIndex + 1)}
    />
  );
}
