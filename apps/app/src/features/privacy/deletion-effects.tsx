import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ListCard } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { usePrivacyTexts } from './texts.ts';

export function DeletionEffects(): ReactNode {
  const t = usePrivacyTexts();
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={Trash} tone="danger" />}
        title={t('deletedData')}
        subtitle={t('deletedDataHint')}
      />
      <ListRow
        leading={<IconTile icon={Archive} tone="neutral" />}
        title={t('retainedData')}
        subtitle={t('retainedDataHint')}
      />
    </ListCard>
  );
}
