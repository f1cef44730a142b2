import { getStudentAttendance } from '@sis/contract/attendance';
import type { ReactNode } from 'react';
import { useScreenParams } from '../../shell/navigation.ts';
import { SemesterSwitcher, useSemester } from '../../shell/semester-switcher.tsx';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { Banner } from '../../ui/banner.tsx';
import { Row } from '../../ui/layout.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { StatTile } from '../../ui/stat-tile.tsx';
import { DayList } from './day-list.tsx';
import { SubjectList } from './subject-list.tsx';
import { useAttendanceTexts } from './texts.ts';

const VIEWS = ['days', 'absences', 'subjects'] as const;

/** One student's semester, as their family, their class teacher and management see it. */
export function StudentAttendance({ studentId }: { studentId: string }): ReactNode {
  const t = useAttendanceTexts();
  const [params, setParams] = useScreenParams<'Attendance'>();
  const semester = useSemester(params.semesterId);
  const view = VIEWS.find((name) => name === params.view) ?? 'days';
  const input = { studentId, semesterId: semester.id };
  const query = useQuery(getStudentAttendance, input);
  return (
    <>
      <SemesterSwitcher semester={semester} onChange={(semesterId) => setParams({ semesterId })} />
      <QueryView query={query}>
        {({ totals, thresholdHours, isAtThreshold, absences }) => (
          <>
            {isAtThreshold && (
              <Banner
                tone="danger"
                title={t('unexcusedHours', { count: totals.unexcusedHours })}
                message={t('threshold', { hours: thresholdHours })}
              />
            )}
            <Row>
              <StatTile label={t('excusedShort')} value={totals.excusedHours} />
              <StatTile
                label={t('unexcusedShort')}
                value={totals.unexcusedHours}
                color={totals.unexcusedHours > 0 ? 'danger' : 'default'}
              />
              <StatTile label={t('late')} value={totals.lateCount} />
            </Row>
            <SegmentedControl
              label={t('view')}
              options={VIEWS.map((value) => ({ value, label: t(value) }))}
              value={view}
              onChange={(newView) => setParams({ view: newView })}
            />
            {view === 'subjects' ? (
              <SubjectList {...input} absences={absences} />
            ) : (
              <DayList key={semester.id + view} {...input} isAbsenceOnly={view === 'absences'} />
            )}
          </>
        )}
      </QueryView>
    </>
  );
}
