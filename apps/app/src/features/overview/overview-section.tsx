import { getSchoolOverview, getTeachingOverview, getTodayOverview } from '@sis/contract/overview';
import { getGradingProgress } from '@sis/contract/report-cards';
import type { ReactNode } from 'react';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { RemovedTeacherBanner } from '../school-setup/subjects/removed-teacher-banner.tsx';
import { PhoneSemesterSwitcher, useAdminSemester } from './admin-semester.tsx';
import { AttentionCard } from './attention-card.tsx';
import { GradeDistribution } from './grade-distribution.tsx';
import { FigureTiles, SideColumnLayout } from './layout.tsx';
import { getConfirmedShare, getShare } from './shares.ts';
import { ClassTable, TeacherTable } from './tables.tsx';
import { useOverviewTexts } from './texts.ts';
import { NO_VALUE, useFigureFormatters } from './use-figure-formatters.ts';

/** Before the day's first mark, and on a free day, the tile shows the number of students. */
function usePresenceTile(): { label: string; value: string } {
  const t = useOverviewTexts();
  const { data } = useQuery(getTodayOverview, {});
  if (!data || data.presentCount === null) {
    return { label: t('students'), value: String(data?.studentCount ?? NO_VALUE) };
  }
  return {
    label: t('presentToday'),
    value: t('countOfTotal', { value: data.presentCount, total: data.studentCount }),
  };
}

export function OverviewSection(): ReactNode {
  const t = useOverviewTexts();
  const { formatAverage, formatShare } = useFigureFormatters();
  const [semester] = useAdminSemester();
  const semesterId = semester.id;
  const overview = useQuery(getSchoolOverview, { semesterId });
  const teaching = useQuery(getTeachingOverview, { semesterId });
  const progress = useQuery(getGradingProgress, { semesterId }).data?.classes;
  const presenceTile = usePresenceTile();
  const { recordedLessonCount = 0, unrecordedLessonCount = 0 } = teaching.data ?? {};
  const recordedShare = getShare(recordedLessonCount, recordedLessonCount + unrecordedLessonCount);
  return (
    <>
      <PhoneSemesterSwitcher />
      <RemovedTeacherBanner />
      <QueryView query={overview}>
        {({ averageHundredths, classes }) => (
          <>
            <FigureTiles
              tiles={[
                presenceTile,
                { label: t('schoolAverage'), value: formatAverage(averageHundredths) },
                { label: t('closedGrades'), value: formatShare(getConfirmedShare(progress)) },
                { label: t('recordedLessons'), value: formatShare(recordedShare, 1) },
              ]}
            />
            <SideColumnLayout
              isSideFirst
              side={
                <>
                  <AttentionCard semester={semester} classes={classes} />
                  {teaching.data && <GradeDistribution gradeCounts={teaching.data.gradeCounts} />}
                </>
              }
            >
              <ClassTable semesterId={semesterId} classes={classes} progress={progress} />
              <QueryView query={teaching}>
                {({ teachers }) => teachers.length > 0 && <TeacherTable teachers={teachers} />}
              </QueryView>
            </SideColumnLayout>
          </>
        )}
      </QueryView>
    </>
  );
}
