import type { StudentAgenda } from '@sis/contract/agenda';
import type { ReactNode } from 'react';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useNavigator } from '../../../shell/navigation.ts';
import { useToday } from '../../../shell/school-time.ts';
import { ListCard, Section } from '../../../ui/card.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { GradeChip } from '../../grades/grade-chip.tsx';
import { useGradeFormatters } from '../../grades/use-grade-formatters.ts';
import { TestList } from '../../planned-tests/test-list.tsx';
import { CatchUpButton } from '../catch-up-button.tsx';
import { DayCards, getLastAgendaDate } from '../day-cards.tsx';
import { useAgendaTexts } from '../texts.ts';
import { useWorkDueBy } from '../use-work-due-by.ts';
import { DueWorkList } from '../work-list.tsx';
import { renderStudentLessons } from './day-lessons.tsx';

function NewGrades({ agenda: { newGrades, studentId } }: { agenda: StudentAgenda }): ReactNode {
  const t = useAgendaTexts();
  const { navigate } = useNavigator();
  const { formatDetails, formatResult } = useGradeFormatters();
  return (
    <Section title={t('newGrades')}>
      <ListCard>
        {newGrades.map(({ subjectId, semesterId, ...grade }) => (
          <ListRow
            key={grade.id}
            title={joinParts(grade.subjectName, grade.title)}
            subtitle={formatDetails(grade)}
            leading={<GradeChip isLarge text={formatResult(grade, grade.maxPoints)} />}
            onPress={() => navigate('SubjectGrades', { studentId, subjectId, semesterId })}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function StudentOverview({ agenda }: { agenda: StudentAgenda }): ReactNode {
  const t = useAgendaTexts();
  const lastDate = getLastAgendaDate(agenda, useToday());
  const dueWork = useWorkDueBy(agenda.work, lastDate);
  return (
    <>
      <DayCards schedule={agenda} renderLessons={renderStudentLessons} />
      <DueWorkList work={dueWork} childId={agenda.studentId} />
      <TestList
        title={t('laterTests')}
        tests={agenda.tests.filter(({ date }) => date > lastDate)}
      />
      {agenda.newGrades.length > 0 && <NewGrades agenda={agenda} />}
      <CatchUpButton studentId={agenda.studentId} date={agenda.recentAbsence?.toDate} />
    </>
  );
}
