import { type CatchUpList, getCatchUpList, type MissedCourse } from '@sis/contract/agenda';
import { getLessonId } from '@sis/contract/lessons';
import BookOpen from 'lucide-react-native/icons/book-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/format.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { useScreenParams } from '../../shell/navigation.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { Screen } from '../../shell/screen.tsx';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { Badge } from '../../ui/badge.tsx';
import { ListCard, Section } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { SelectField } from '../../ui/select.tsx';
import { StatTile } from '../../ui/stat-tile.tsx';
import { useStudentName } from '../grades/student/use-student-name.ts';
import { useGradeTexts } from '../grades/texts.ts';
import { useTimetableLabels } from '../timetable/labels.ts';
import { useAgendaLabels } from './labels.ts';
import { useAgendaTexts } from './texts.ts';
import { WorkRow } from './work-list.tsx';

function CourseSection({ course, childId }: { course: MissedCourse; childId?: string }): ReactNode {
  const t = useAgendaTexts();
  const gradeTexts = useGradeTexts();
  const { formatDate } = useFormatters();
  const { formatSlot } = useTimetableLabels();
  return (
    <Section title={course.subjectName}>
      <ListCard>
        {course.lessons.map((lesson) => (
          <ListRow
            key={getLessonId(lesson)}
            title={lesson.topic || t('noTopic')}
            subtitle={formatSlot(lesson.date, lesson.periodLabel)}
            leading={<IconTile icon={BookOpen} tone="neutral" />}
          />
        ))}
        {course.tests.map(({ id, title, type, date, isGraded }) => (
          <ListRow
            key={id}
            title={title || gradeTexts(type)}
            subtitle={joinParts(formatDate(date, 'shortWeekdayDate'), gradeTexts(type))}
            leading={<IconTile icon={PencilLine} />}
            trailing={
              <Badge
                tone={isGraded ? 'success' : 'warning'}
                label={t(isGraded ? 'graded' : 'notGraded')}
              />
            }
          />
        ))}
        {course.work.map((work) => (
          <WorkRow key={work.id} work={work} childId={childId} />
        ))}
      </ListCard>
    </Section>
  );
}

function CatchUpView({ list, childId }: { list: CatchUpList; childId?: string }): ReactNode {
  const t = useAgendaTexts();
  const { formatRange } = useAgendaLabels();
  const [, setParams] = useScreenParams<'CatchUp'>();
  const { absences, absence, courses } = list;
  if (!absence) {
    return (
      <EmptyState
        icon={ListChecks}
        tone="success"
        title={t('nothingMissed')}
        message={t('nothingMissedMessage')}
      />
    );
  }
  return (
    <>
      <SelectField
        label={t('absence')}
        value={absence.fromDate}
        options={absences.map((range) => ({ value: range.fromDate, label: formatRange(range) }))}
        onChange={(date) => setParams({ date })}
      />
      <Row>
        <StatTile
          label={t('missedLessons')}
          value={courses.flatMap(({ lessons }) => lessons).length}
        />
        <StatTile label={t('missedWork')} value={courses.flatMap(({ work }) => work).length} />
        <StatTile label={t('missedTests')} value={courses.flatMap(({ tests }) => tests).length} />
      </Row>
      {courses.map((course) => (
        <CourseSection key={course.courseId} course={course} childId={childId} />
      ))}
    </>
  );
}

export function CatchUpScreen(): ReactNode {
  const t = useAgendaTexts();
  const [{ studentId, date }] = useScreenParams<'CatchUp'>();
  const child = useProfile().students.find(({ id }) => id === studentId);
  const studentName = useStudentName(studentId);
  const query = useQuery(getCatchUpList, { studentId, date });
  return (
    <Screen title={t('catchUp')} subtitle={studentName}>
      <QueryView query={query}>
        {(list) => <CatchUpView list={list} childId={child?.id} />}
      </QueryView>
    </Screen>
  );
}
