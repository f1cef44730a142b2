import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Banner } from '../../../ui/banner.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { useStaffTexts } from './texts.ts';

export function ClosedBanner(): ReactNode {
  const t = useStaffTexts();
  return <Banner tone="neutral" icon={Lock} message={t('closedMessage')} />;
}

export function NoStudents(): ReactNode {
  const t = useStaffTexts();
  return (
    <EmptyState
      icon={Users}
      title={t('nothingToAssessTitle')}
      message={t('nothingToAssessMessage')}
    />
  );
}
