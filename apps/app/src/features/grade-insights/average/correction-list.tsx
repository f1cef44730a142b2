import { type GradeCorrection, listGradeCorrections } from '@sis/contract/grade-insights';
import type { Grade } from '@sis/contract/grades';
import { formatGradeValue, type GradeValue } from '@sis/rules/grades';
import { getLocalTime } from '@sis/rules/local-time';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useFormatters } from '../../../i18n/format.ts';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useSchoolTimeZone } from '../../../shell/school-time.ts';
import { QueryView } from '../../../sync/query-view.tsx';
import { useQuery } from '../../../sync/use-query.ts';
import { Card, ListCard } from '../../../ui/card.tsx';
import { IconTile } from '../../../ui/icon.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { Text } from '../../../ui/text.tsx';
import { useGradeFormatters } from '../../grades/use-grade-formatters.ts';
import type { SubjectContentProps } from '../subject-screen.tsx';
import { useInsightTexts } from '../texts.ts';

const CORRECTED_FIELDS = ['value', 'points', 'weight', 'maxPoints'] as const;

function CorrectionRow({
  correction,
  grade,
}: {
  correction: GradeCorrection;
  grade: Grade;
}): ReactNode {
  const { before, after, changedAt, authorName } = correction;
  const t = useInsightTexts();
  const { formatNumber } = useFormatters();
  const { formatDay, formatName } = useGradeFormatters();
  const { date } = getLocalTime(new Date(changedAt), useSchoolTimeZone());

  function formatField(value: GradeValue | number | null): string {
    if (value === null) {
      return '—';
    }
    return typeof value === 'number' ? formatNumber(value) : formatGradeValue(value);
  }

  return (
    <ListRow
      title={joinParts(formatName(grade), formatDay(grade.date))}
      leading={<IconTile icon={Pencil} tone="warning" />}
    >
      {CORRECTED_FIELDS.filter((field) => before[field] !== after[field]).map((field) => (
        <Text
          key={field}
        >{`${t(field)}: ${formatField(before[field])} → ${formatField(after[field])}`}</Text>
      ))}
      <Text variant="caption" color="muted">
        {joinParts(formatDay(date), authorName)}
      </Text>
    </ListRow>
  );
}

export function CorrectionList({ studentId, semester, grades }: SubjectContentProps): ReactNode {
  const t = useInsightTexts();
  const query = useQuery(listGradeCorrections, { studentId, semesterId: semester.id });
  return (
    <QueryView query={query}>
      {({ corrections }) => {
        const rows = corrections.flatMap((correction) => {
          const grade = grades.find(({ id }) => id === correction.gradeId);
          return grade
            ? [<CorrectionRow key={correction.id} correction={correction} grade={grade} />]
            : [];
        });
        return rows.length > 0 ? (
          <ListCard>{rows}</ListCard>
        ) : (
          <Card>
            <Text color="muted">{t('noCorrections')}</Text>
          </Card>
        );
      }}
    </QueryView>
  );
}
