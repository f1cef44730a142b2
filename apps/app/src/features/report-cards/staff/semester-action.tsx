import type { Semester } from '@sis/contract/profile';
import { printReportCards } from '@sis/contract/report-cards';
import Lock from 'lucide-react-native/icons/lock';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../shell/navigation.ts';
import { Button } from '../../../ui/button.tsx';
import { useIsWideLayout } from '../../../ui/theme.ts';
import { DownloadButton } from '../../files/download-button.tsx';
import { useStaffTexts } from './texts.ts';

/** Management's next step: closing an open semester, or printing the extracts of a closed one. */
export function SemesterAction({ semester }: { semester: Semester }): ReactNode {
  const t = useStaffTexts();
  const { navigate } = useNavigator();
  const semesterId = semester.id;
  const flex = useIsWideLayout() ? undefined : 1;
  return semester.state === 'closed' ? (
    <DownloadButton
      flex={flex}
      variant="solid"
      icon={Printer}
      label={t('printSchool')}
      route={printReportCards}
      input={{ semesterId }}
    />
  ) : (
    <Button
      flex={flex}
      icon={Lock}
      label={`${t('closeSemester')}…`}
      onPress={() => navigate('CloseSemester', { semesterId })}
    />
  );
}
