import type { ReactNode } from 'react';
import { Badge } from '../../../ui/badge.tsx';
import { useSubjectTexts } from './texts.ts';

export function UsageBadge({
  item,
}: {
  item: { isArchived: boolean; isInUse: boolean };
}): ReactNode {
  const t = useSubjectTexts();
  if (item.isArchived) {
    return <Badge tone="warning" label={t('archived')} />;
  }
  return item.isInUse ? <Badge tone="success" label={t('inUse')} /> : <Badge label={t('unused')} />;
}
