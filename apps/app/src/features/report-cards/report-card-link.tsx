import type { Semester } from '@sis/contract/profile';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { useNavigator } from '../../shell/navigation.ts';
import { ListCard } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useReportCardTexts } from './texts.ts';

/** Renders nothing while `semester` is open. */
export function ReportCardLink({
  studentId,
  semester,
}: {
  studentId: string;
  semester: Semester;
}): ReactNode {
  const t = useReportCardTexts();
  const { navigate } = useNavigator();
  return (
    semester.state === 'closed' && (
      <ListCard>
        <ListRow
          title={t('reportCard')}
          subtitle={t('issuedHint')}
          leading={<IconTile icon={Award} tone="success" />}
          onPress={() => navigate('ReportCard', { studentId, semesterId: semester.id })}
        />
      </ListCard>
    )
  );
}
