import type { IsoDate } from '@sis/rules/dates';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useNavigator } from '../../shell/navigation.ts';
import { Button } from '../../ui/button.tsx';
import { useAgendaTexts } from './texts.ts';

interface CatchUpButtonProps {
  studentId: string;
  date: IsoDate | undefined;
  /** Fits beside another control. */
  isCompact?: boolean;
}

/** Opens the catch-up list of the absence on `date`. Renders nothing without a date. */
export function CatchUpButton({
  studentId,
  date,
  isCompact = false,
}: CatchUpButtonProps): ReactNode {
  const t = useAgendaTexts();
  const { navigate } = useNavigator();
  return (
    date !== undefined && (
      <Button
        variant={isCompact ? 'plain' : 'soft'}
        icon={isCompact ? undefined : ListChecks}
        label={t(isCompact ? 'catchUp' : 'catchUpAfterAbsence')}
        onPress={() => navigate('CatchUp', { studentId, date })}
      />
    )
  );
}
