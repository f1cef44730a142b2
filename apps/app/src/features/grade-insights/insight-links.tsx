import { listGradeCorrections } from '@sis/contract/grade-insights';
import type { Semester } from '@sis/contract/profile';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { useNavigator } from '../../shell/navigation.ts';
import { useQuery } from '../../sync/use-query.ts';
import { Divider } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useInsightTexts } from './texts.ts';

interface InsightLinksProps {
  studentId: string;
  subjectId: string;
  semester: Semester;
}

/** Rows for the `ListCard` that shows a subject's average. */
export function InsightLinks({ studentId, subjectId, semester }: InsightLinksProps): ReactNode {
  const t = useInsightTexts();
  const { navigate } = useNavigator();
  const params = { studentId, subjectId, semesterId: semester.id };
  // Read here, so that an explanation first opened offline has its corrections.
  useQuery(listGradeCorrections, { studentId, semesterId: semester.id });
  return (
    <>
      <ListRow
        title={t('averageTitle')}
        subtitle={t('averageHint')}
        leading={<IconTile icon={ChartLine} />}
        onPress={() => navigate('SubjectAverage', params)}
      />
      {semester.state === 'open' && (
        <>
          <Divider />
          <ListRow
            title={t('whatIfTitle')}
            subtitle={t('whatIfHint')}
            leading={<IconTile icon={Calculator} />}
            onPress={() => navigate('SubjectWhatIf', params)}
          />
        </>
      )}
    </>
  );
}
