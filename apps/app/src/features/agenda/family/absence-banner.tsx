import type { StudentAgenda } from '@sis/contract/agenda';
import type { ReactNode } from 'react';
import { Banner } from '../../../ui/banner.tsx';
import { useCanSubmitExcuse } from '../../excuses/permissions.ts';
import { MissingExcuseBanner } from '../../excuses/warnings/student-notices.tsx';
import { useAgendaLabels } from '../labels.ts';
import { useAgendaTexts } from '../texts.ts';

interface AbsenceBannerProps {
  absence: NonNullable<StudentAgenda['absenceToExcuse']>;
  agendas: StudentAgenda[];
}

/** Opens one excuse for all of a parent's children who need one for the same days. */
export function AbsenceBanner({ absence, agendas }: AbsenceBannerProps): ReactNode {
  const t = useAgendaTexts();
  const { formatRange } = useAgendaLabels();
  const canSubmitExcuse = useCanSubmitExcuse();
  const { fromDate, toDate } = absence;
  const studentIds = agendas
    .filter(({ absenceToExcuse: other }) => other?.fromDate === fromDate && other.toDate === toDate)
    .map(({ studentId }) => studentId);

  if (!canSubmitExcuse) {
    return <Banner tone="warning" title={t('absenceToExcuse')} message={formatRange(absence)} />;
  }
  return <MissingExcuseBanner {...absence} studentIds={studentIds} />;
}
