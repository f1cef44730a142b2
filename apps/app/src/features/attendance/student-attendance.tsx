import { getStudentAttendance } from '@sis/contract/attendance';
import { getAbsenceNotices } from '@sis/contract/excuses-absence';
import type { ReactNode } from 'react';
import { useScreenParams } from '../../shell/navigation.ts';
import { SemesterSwitcher, useSemester } from '../../shell/semester-switcher.tsx';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { Row } from '../../ui/layout.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { StatTile } from '../../ui/stat-tile.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';
import { StudentExcuseList } from '../excuses/excuse-list.tsx';
import { StatutoryWarnings, StudentNotices } from '../excuses/warnings/student-notices.tsx';
import { DayList } from './day-list.tsx';
import { SubjectList } from './subject-list.tsx';
import { useAttendanceTexts } from './texts.ts';

const VIEWS = ['days', 'subjects', 'excuses'] as const;

interface StudentAttendanceProps {
  studentId: string;
  excuseButton: ReactNode;
}

/** One student's semester, as their family, their class teacher and management see it. */
export function StudentAttendance({ studentId, excuseButton }: StudentAttendanceProps): ReactNode {
  const t = useAttendanceTexts();
  const isWideLayout = useIsWideLayout();
  const [params, setParams] = useScreenParams<'Attendance'>();
  const semester = useSemester(params.semesterId);
  const view = VIEWS.find((name) => name === params.view) ?? 'days';
  const input = { studentId, semesterId: semester.id };
  const query = useQuery(getStudentAttendance, input);
  const noticesQuery = useQuery(getAbsenceNotices, input);
  // The totals wait for the notices above them, so that the button does not move under a finger.
  const isLoadingNotices = !noticesQuery.data && !noticesQuery.error;
  return (
    <>
      <SemesterSwitcher semester={semester} onChange={(semesterId) => setParams({ semesterId })} />
      <QueryView query={isLoadingNotices ? { ...query, data: undefined } : query}>
        {({ totals, absences }) => (
          <>
            <QueryView query={noticesQuery}>
              {(notices) => (
                <StudentNotices notices={notices} isSemesterOpen={semester.state === 'open'} />
              )}
            </QueryView>
            <Row>
              <StatTile
                label={t(isWideLayout ? 'excused' : 'excusedShort')}
                value={totals.excusedHours}
              />
              <StatTile
                label={t(isWideLayout ? 'unexcused' : 'unexcusedShort')}
                value={totals.unexcusedHours}
                color={totals.unexcusedHours > 0 ? 'danger' : 'default'}
              />
              <StatTile label={t('late')} value={totals.lateCount} />
            </Row>
            {excuseButton}
            <StatutoryWarnings warnings={noticesQuery.data?.warnings ?? []} />
            <SegmentedControl
              label={t('view')}
              options={VIEWS.map((value) => ({ value, label: t(value) }))}
              value={view}
              onChange={(newView) => setParams({ view: newView })}
            />
            {view === 'days' && (
              <DayList
                key={semester.id}
                {...input}
                lastAbsenceDate={absences.find(({ status }) => status !== 'late')?.date}
              />
            )}
            {view === 'subjects' && <SubjectList {...input} absences={absences} />}
            {view === 'excuses' && <StudentExcuseList {...input} />}
          </>
        )}
      </QueryView>
    </>
  );
}
