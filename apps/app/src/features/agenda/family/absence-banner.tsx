import type { StudentAgenda } from '@sis/contract/agenda';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../shell/navigation.ts';
import { useProfile } from '../../../shell/profile-context.ts';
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
  const { navigate } = useNavigator();
  const { formatRange } = useAgendaLabels();
  const hasSeveralChildren = useProfile().students.length > 1;
  const canSubmitExcuse = useCanSubmitExcuse();
  const { fromDate, toDate } = absence;

  function excuseChildren(): void {
    const studentIds = agendas
      .filter(
        ({ absenceToExcuse: other }) => other?.fromDate === fromDate && other.toDate === toDate,
      )
      .map(({ studentId }) => studentId);
    navigate('ExcuseChildren', { studentIds: studentIds.join(','), fromDate, toDate });
  }

  if (!canSubmitExcuse) {
    return <Banner tone="warning" title={t('absenceToExcuse')} message={formatRange(absence)} />;
  }
  return (
    <MissingExcuseBanner {...absence} onPress={hasSeveralChildren ? excuseChildren : undefined} />
  );
}
