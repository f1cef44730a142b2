import type { ReactNode } from 'react';
import { Badge } from '../../../ui/badge.tsx';
import { Text } from '../../../ui/text.tsx';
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
  return item.isInUse ? (
    <Text variant="caption" color="muted">
      {t('inUse')}
    </Text>
  ) : (
    <Badge label={t('unused')} />
  );
}
