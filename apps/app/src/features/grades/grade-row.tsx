import { type AssessmentDetails, getGradeScale } from '@sis/contract/grades';
import { getGradeHundredths, type GradeValue, type Mark } from '@sis/rules/grades';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/i18n.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { Badge } from '../../ui/badge.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { GradeChip } from './grade-chip.tsx';
import { useStudentGradeTexts } from './student/texts.ts';
import { useGradeTexts } from './texts.ts';
import { useGradeFormatters } from './use-grade-formatters.ts';

/** Returns a function that names a value by the scale of the school's country. */
export function useGradeLabels(): (value: GradeValue | null) => string | undefined {
  const t = useStudentGradeTexts();
  const gradeTexts = useGradeTexts();
  const language = useLanguage();
  const steps = useQuery(getGradeScale, {}).data?.steps;
  const findLabel = (numeric: number): string =>
    steps?.find((step) => step.numeric === numeric)?.labels[language] ?? '';

  return (value) => {
    const hundredths = getGradeHundredths(value);
    if (hundredths === null) {
      return value === 'missed' ? gradeTexts('missed') : undefined;
    }
    const better = findLabel(Math.floor(hundredths / 100));
    const worse = findLabel(Math.ceil(hundredths / 100));
    const label = better === worse ? better : t('labelRange', { better, worse });
    return label.charAt(0).toUpperCase() + label.slice(1);
  };
}

interface GradeRowProps {
  grade: Mark & AssessmentDetails & { teacherName?: string };
  valueLabel: string | undefined;
  badgeLabel?: string;
}

/** One grade with all of its fields. */
export function GradeRow({ grade, valueLabel, badgeLabel }: GradeRowProps): ReactNode {
  const t = useStudentGradeTexts();
  const gradeTexts = useGradeTexts();
  const { formatDetails, formatName, formatPoints, formatResult } = useGradeFormatters();
  const { value, points, maxPoints, note } = grade;
  const pointsText =
    points !== null && gradeTexts('pointsOfMaximum', { points: formatPoints(points, maxPoints) });
  return (
    <ListRow
      title={formatName(grade)}
      subtitle={formatDetails(grade)}
      leading={<GradeChip isLarge text={formatResult(grade, maxPoints)} />}
      trailing={badgeLabel && <Badge tone="warning" label={badgeLabel} />}
    >
      <Text variant="caption" color="muted">
        {joinParts(valueLabel, pointsText, grade.teacherName)}
      </Text>
      {getGradeHundredths(value) === null && (
        <Text variant="caption" color="muted">
          {t('notCounted')}
        </Text>
      )}
      {Boolean(note) && <Text>{note}</Text>}
    </ListRow>
  );
}
