import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { useMessageTexts } from './texts.ts';

export function NoMatches(): ReactNode {
  const t = useMessageTexts();
  const tCommon = useCommonTexts();
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={tCommon('noResults')}
      message={t('noMatchesHint')}
    />
  );
}
