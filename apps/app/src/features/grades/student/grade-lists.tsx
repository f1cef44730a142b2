import type { Grade, GradedSubject } from '@sis/contract/grades';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../../i18n/format.ts';
import { joinParts } from '../../../i18n/join-parts.ts';
import { Badge } from '../../../ui/badge.tsx';
import { ListCard, Section } from '../../../ui/card.tsx';
import { Row } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { Text } from '../../../ui/text.tsx';
import { useIsWideLayout } from '../../../ui/theme.ts';
import { TouchableRow } from '../../../ui/touchable.tsx';
import { GradeChip } from '../grade-chip.tsx';
import { useGradeTexts } from '../texts.ts';
import { useGradeFormatters } from '../use-grade-formatters.ts';
import { useStudentGradeTexts } from './texts.ts';

interface GradeListProps {
  isNew: (grade: Grade) => boolean;
  onOpen: (subjectId: string) => void;
}

/** A phone has no room for the title, so only its screen reader gets it. */
function TitledListCard({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const card = (
    <ListCard role="group" aria-label={title}>
      {children}
    </ListCard>
  );
  return useIsWideLayout() ? <Section title={title}>{card}</Section> : card;
}

export function NewestGradeList({
  grades,
  isNew,
  onOpen,
}: GradeListProps & { grades: (Grade & { subjectName: string })[] }): ReactNode {
  const t = useStudentGradeTexts();
  const { formatDetails, formatResult } = useGradeFormatters();
  return (
    <TitledListCard title={t('newestGrades')}>
      {grades.map((grade) => (
        // `ListRow`'s own `onPress` adds a chevron, which does not fit beside the badge.
        <TouchableRow key={grade.id} onPress={() => onOpen(grade.subjectId)}>
          <ListRow
            title={joinParts(grade.subjectName, grade.title)}
            subtitle={formatDetails(grade)}
            leading={
              <GradeChip
                isLarge
                isHighlighted={isNew(grade)}
                text={formatResult(grade, grade.maxPoints)}
              />
            }
            trailing={isNew(grade) && <Badge tone="primary" label={t('new')} />}
          />
        </TouchableRow>
      ))}
    </TitledListCard>
  );
}

export function SubjectAverageList({
  subjects,
  selectedId,
  isNew,
  onOpen,
}: GradeListProps & { subjects: GradedSubject[]; selectedId: string | undefined }): ReactNode {
  const t = useStudentGradeTexts();
  const gradeTexts = useGradeTexts();
  const { formatAverage } = useFormatters();
  const { formatResult } = useGradeFormatters();
  return (
    <TitledListCard title={t('subjects')}>
      {subjects.map(({ id, name, grades, averageHundredths }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={grades.length === 0 ? gradeTexts('noGrades') : undefined}
          trailing={<Text variant="figure">{formatAverage(averageHundredths)}</Text>}
          isSelected={id === selectedId}
          onPress={() => onOpen(id)}
        >
          {grades.length > 0 && (
            <Row wrap gap={4} style={styles.chips}>
              {grades.map((grade) => (
                <GradeChip
                  key={grade.id}
                  isHighlighted={isNew(grade)}
                  text={formatResult(grade, grade.maxPoints)}
                />
              ))}
            </Row>
          )}
        </ListRow>
      ))}
    </TitledListCard>
  );
}

const styles = StyleSheet.create({ chips: { marginTop: 2 } });
