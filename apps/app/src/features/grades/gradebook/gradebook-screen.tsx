import { getGradedCourse } from '@sis/contract/grades';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { getErrorMessage } from '../../../i18n/error-texts.ts';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useNavigator, useScreenParams } from '../../../shell/navigation.ts';
import { useToday } from '../../../shell/school-time.ts';
import { Screen } from '../../../shell/screen.tsx';
import { SemesterSwitcher, useSemester } from '../../../shell/semester-switcher.tsx';
import { QueryView } from '../../../sync/query-view.tsx';
import { useQuery } from '../../../sync/use-query.ts';
import { Badge } from '../../../ui/badge.tsx';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { useIsWideLayout } from '../../../ui/theme.ts';
import { useReportCardTexts } from '../../report-cards/texts.ts';
import { findNearestDate } from '../entry/open-semesters.ts';
import { useGradeTexts } from '../texts.ts';
import { useGradebook } from '../use-gradebook.ts';
import { GradebookGrid } from './gradebook-grid.tsx';
import { useGradebookTexts } from './texts.ts';

export function GradebookScreen(): ReactNode {
  const t = useGradebookTexts();
  const gradeTexts = useGradeTexts();
  const reportCardTexts = useReportCardTexts();
  const common = useCommonTexts();
  const today = useToday();
  const isWideLayout = useIsWideLayout();
  const { navigate } = useNavigator();
  const [{ courseId, semesterId }, setParams] = useScreenParams<'Gradebook'>();
  const semester = useSemester(semesterId);
  const courseQuery = useQuery(getGradedCourse, { courseId });
  const gradebookQuery = useGradebook(courseId, semester);
  const { canGrade, subjectName, audienceName } = courseQuery.data ?? {};
  const isEditable = canGrade === true && semester.state === 'open';

  function openNewColumn(): void {
    const date = findNearestDate([semester], today);
    navigate('GradeEntry', date === today ? { courseId } : { courseId, date });
  }

  const actions = canGrade && (
    <>
      <Button
        variant="soft"
        flex={isWideLayout || isEditable ? undefined : 1}
        label={reportCardTexts(isWideLayout || !isEditable ? 'finalGrades' : 'finalGradesShort')}
        onPress={() => navigate('CourseFinalGrades', { courseId, semesterId: semester.id })}
      />
      {isEditable && (
        <Button
          icon={Plus}
          flex={isWideLayout ? undefined : 1}
          label={gradeTexts('newGrades')}
          onPress={openNewColumn}
        />
      )}
    </>
  );

  return (
    <Screen
      title={joinParts(subjectName, audienceName) || gradeTexts('grades')}
      width="wide"
      isScrollable={false}
      headerRight={
        <>
          {gradebookQuery.data?.columns.some(({ isPending }) => isPending) && (
            <Badge tone="warning" label={common('pending')} />
          )}
          {isWideLayout && actions}
        </>
      }
      footer={!isWideLayout && actions}
    >
      <SemesterSwitcher semester={semester} onChange={(id) => setParams({ semesterId: id })} />
      {canGrade === false && <Banner tone="neutral" message={t('readOnly')} />}
      {canGrade && !isEditable && (
        <Banner tone="neutral" icon={Lock} message={getErrorMessage({ code: 'semester_closed' })} />
      )}
      <QueryView query={courseQuery}>
        {(course) => (
          <QueryView query={gradebookQuery}>
            {(gradebook) =>
              gradebook.columns.length === 0 ? (
                <EmptyState
                  icon={GraduationCap}
                  title={gradeTexts('noGrades')}
                  message={isEditable ? t('emptyMessage') : undefined}
                />
              ) : (
                <GradebookGrid
                  key={semester.id}
                  {...gradebook}
                  course={course}
                  semester={semester}
                  isEditable={isEditable}
                />
              )
            }
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
