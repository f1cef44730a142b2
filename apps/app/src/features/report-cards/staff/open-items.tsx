import type { Semester } from '@sis/contract/profile';
import type { OpenItems } from '@sis/contract/report-cards';
import Calculator from 'lucide-react-native/icons/calculator';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useFormatters } from '../../../i18n/format.ts';
import { useNavigator } from '../../../shell/navigation.ts';
import { Badge } from '../../../ui/badge.tsx';
import { ListCard, Section } from '../../../ui/card.tsx';
import { DataTable } from '../../../ui/data-table.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { IconTile } from '../../../ui/icon.tsx';
import { Row } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { Text } from '../../../ui/text.tsx';
import { useReportCardTexts } from '../texts.ts';
import { useTerms } from '../use-terms.ts';
import { useCloseTexts } from './close-texts.ts';
import { useStaffTexts } from './texts.ts';

type OpenCourse = OpenItems['courses'][number];

const PAGE_SIZE = 10;

/** What the close makes of an unconfirmed result. */
const DEFAULT_OUTCOMES = [
  { field: 'proposedCount', tone: 'primary', icon: Calculator },
  { field: 'notAssessedCount', tone: 'danger', icon: TriangleAlert },
  { field: 'omittedCount', tone: 'warning', icon: EyeOff },
] as const;

export function countUnconfirmedResults(courses: OpenCourse[]): number {
  return courses.reduce(
    (total, course) => total + course.proposedCount + course.notAssessedCount + course.omittedCount,
    0,
  );
}

interface CourseListProps {
  courses: OpenCourse[];
  semester: Semester;
}

function DefaultOutcomes({ courses, semester }: CourseListProps): ReactNode {
  const t = useCloseTexts();
  const cardTexts = useReportCardTexts();
  const { formatNumber } = useFormatters();
  const { rules, describeResult, describeTerm } = useTerms();
  // Both school types treat an unassessed compulsory subject alike.
  const overallResult = rules.decideOverallResult({
    schoolType: 'primary',
    semesterNumber: semester.number,
    subjects: [{ result: 'notAssessed', isCompulsory: true }],
    conduct: null,
  });
  const overallTerm = overallResult
    ? describeTerm(rules.overallTerms[overallResult])
    : cardTexts('noOverallResult');
  const textsByField = {
    proposedCount: { title: t('proposedTitle'), subtitle: t('proposedHint') },
    notAssessedCount: {
      title: t('notAssessedTitle', { term: describeResult('notAssessed') }),
      subtitle: `${t('notAssessedHint')} ${t('notAssessedEffect', { term: overallTerm })}`,
    },
    omittedCount: { title: t('omittedTitle'), subtitle: t('omittedHint') },
  };
  return (
    <Section title={t('defaultsTitle')}>
      <ListCard>
        {DEFAULT_OUTCOMES.map(({ field, tone, icon }) => {
          const resultCount = courses.reduce((total, course) => total + course[field], 0);
          return (
            <ListRow
              key={field}
              {...textsByField[field]}
              leading={<IconTile icon={icon} tone={resultCount > 0 ? tone : 'neutral'} />}
              trailing={<Text variant="figure">{formatNumber(resultCount)}</Text>}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}

function OpenCourseTable({ courses, semester }: CourseListProps): ReactNode {
  const t = useCloseTexts();
  const staffTexts = useStaffTexts();
  const { navigate } = useNavigator();
  const sortedCourses = [...courses].sort(
    (left, right) =>
      right.notAssessedCount - left.notAssessedCount || right.omittedCount - left.omittedCount,
  );

  function renderOutcomes(course: OpenCourse): ReactNode {
    return (
      <Row wrap gap={4}>
        {DEFAULT_OUTCOMES.filter(({ field }) => course[field] > 0).map(({ field, tone }) => (
          <Badge key={field} tone={tone} label={t(field, { total: course[field] })} />
        ))}
      </Row>
    );
  }

  return (
    <DataTable
      title={t('unconfirmedGrades')}
      items={sortedCourses}
      pageSize={PAGE_SIZE}
      getKey={({ id }) => id}
      columns={[
        { title: staffTexts('subject'), renderCell: ({ name }) => name },
        { title: staffTexts('teacher'), renderCell: ({ teacherNames }) => teacherNames.join(', ') },
        { title: t('atClose'), renderCell: renderOutcomes },
      ]}
      getPhoneRow={(course) => ({
        title: course.name,
        subtitle: course.teacherNames.join(', '),
        children: renderOutcomes(course),
      })}
      onItemPress={({ id }) =>
        navigate('CourseFinalGrades', { courseId: id, semesterId: semester.id })
      }
    />
  );
}

function UnrecordedLessonTable({ items }: { items: OpenItems['unrecordedLessons'] }): ReactNode {
  const t = useCloseTexts();
  const staffTexts = useStaffTexts();
  const { formatDate } = useFormatters();
  const { navigate } = useNavigator();
  return (
    <DataTable
      title={t('unrecordedLessons')}
      items={items}
      pageSize={PAGE_SIZE}
      getKey={({ teacherId, entryId }) => teacherId ?? entryId}
      columns={[
        {
          title: staffTexts('teacher'),
          renderCell: ({ teacherName }) => teacherName ?? t('noTeacher'),
        },
        { title: t('lessonCount'), renderCell: ({ lessonCount }) => lessonCount },
        {
          title: t('latestLesson'),
          renderCell: ({ date }) => formatDate(date, 'shortWeekdayDate'),
        },
      ]}
      getPhoneRow={({ teacherName, lessonCount }) => ({
        title: teacherName ?? t('noTeacher'),
        trailing: <Badge tone="warning" label={String(lessonCount)} />,
      })}
      onItemPress={({ teacherId, entryId, date }) =>
        teacherId
          ? navigate('ClassBook', { teacherId, date })
          : navigate('ClassBookLesson', { entryId, date })
      }
    />
  );
}

export function OpenItemList({
  items,
  semester,
}: {
  items: OpenItems;
  semester: Semester;
}): ReactNode {
  const t = useCloseTexts();
  const { navigate } = useNavigator();
  const { courses, pendingExcuseCount, unrecordedLessons } = items;
  if (courses.length + pendingExcuseCount + unrecordedLessons.length === 0) {
    return (
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t('readyTitle')}
        message={t('readyMessage')}
      />
    );
  }
  return (
    <>
      {pendingExcuseCount > 0 && (
        <ListCard>
          <ListRow
            title={t('pendingExcuses')}
            subtitle={t('pendingExcusesHint')}
            leading={<IconTile icon={FileText} tone="warning" />}
            trailing={<Text variant="figure">{pendingExcuseCount}</Text>}
            onPress={() => navigate('Excuses')}
          />
        </ListCard>
      )}
      {courses.length > 0 && (
        <>
          <DefaultOutcomes courses={courses} semester={semester} />
          <OpenCourseTable courses={courses} semester={semester} />
        </>
      )}
      {unrecordedLessons.length > 0 && <UnrecordedLessonTable items={unrecordedLessons} />}
    </>
  );
}
