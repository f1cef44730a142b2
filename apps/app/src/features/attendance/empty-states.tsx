import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state.tsx';
import { useAttendanceTexts } from './texts.ts';

export function NoRecordsState(): ReactNode {
  const t = useAttendanceTexts();
  return (
    <EmptyState icon={UserCheck} title={t('noRecordsTitle')} message={t('noRecordsMessage')} />
  );
}

export function NoAbsencesState(): ReactNode {
  const t = useAttendanceTexts();
  return <EmptyState icon={CircleCheck} tone="success" title={t('noAbsences')} />;
}
