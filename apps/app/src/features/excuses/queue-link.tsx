import { countPendingExcuses } from '@sis/contract/excuses';
import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactNode } from 'react';
import { useNavigator } from '../../shell/navigation.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { useQuery } from '../../sync/use-query.ts';
import { CountBadge } from '../../ui/badge.tsx';
import { ListCard } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useExcuseTexts } from './texts.ts';

function useCanDecideExcuses(): boolean {
  const { user, homeroomClasses } = useProfile();
  return user.role === 'admin' || homeroomClasses.length > 0;
}

function useAssignedExcuseCount(): number {
  return useQuery(countPendingExcuses, useCanDecideExcuses() ? {} : null).data?.assignedCount ?? 0;
}

export function PendingExcusesBadge(): ReactNode {
  return <CountBadge count={useAssignedExcuseCount()} />;
}

/** Leads to the queue. Renders nothing for a teacher who has no class. */
export function QueueLink(): ReactNode {
  const t = useExcuseTexts();
  const { navigate } = useNavigator();
  const canDecide = useCanDecideExcuses();
  const count = useQuery(countPendingExcuses, canDecide ? {} : null).data?.pendingCount;
  const subtitle = count ? t('pendingCount', { count }) : t('pendingEmpty');
  return (
    canDecide && (
      <ListCard>
        <ListRow
          leading={<IconTile icon={FilePen} />}
          title={t('excuses')}
          subtitle={count === undefined ? undefined : subtitle}
          trailing={<PendingExcusesBadge />}
          onPress={() => navigate('Excuses')}
        />
      </ListCard>
    )
  );
}

/** Renders nothing unless an excuse waits for the user's own decision. */
export function AssignedExcusesLink(): ReactNode {
  return useAssignedExcuseCount() > 0 && <QueueLink />;
}
