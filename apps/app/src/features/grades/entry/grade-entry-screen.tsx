import { getPointsScale } from '@sis/contract/grade-insights';
import { getGradedCourse, type GradedCourse } from '@sis/contract/grades';
import { isIsoDate, type IsoDate } from '@sis/rules/dates';
import { findSemesterOn } from '@sis/rules/semesters';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { useScreenParams } from '../../../shell/navigation.ts';
import { getErrorMessage } from '../../../i18n/error-texts.ts';
import { PendingScreen } from '../../../shell/pending-screen.tsx';
import { useProfile } from '../../../shell/profile-context.ts';
import { useToday } from '../../../shell/school-time.ts';
import { Screen } from '../../../shell/screen.tsx';
import { useSemester } from '../../../shell/semester-switcher.tsx';
import { type Query, useQuery } from '../../../sync/use-query.ts';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { findColumnSteps } from '../../grade-insights/points/column-steps.ts';
import type { Column } from '../columns.ts';
import { useGradeTexts } from '../texts.ts';
import { useGradebook } from '../use-gradebook.ts';
import { EntryForm } from './entry-form.tsx';
import { findNearestDate, useOpenSemesters } from './open-semesters.ts';
import { useEntryTexts } from './texts.ts';
import { getDraftKey } from './use-entry-form.ts';

function LoadingScreen({ query }: { query: Query<unknown> }): ReactNode {
  return <PendingScreen title={useGradeTexts()('grades')} query={query} />;
}

function RefusalScreen({ message }: { message: string }): ReactNode {
  const t = useEntryTexts();
  const gradeTexts = useGradeTexts();
  return (
    <Screen title={gradeTexts('grades')}>
      <EmptyState icon={Lock} tone="neutral" title={t('cannotGrade')} message={message} />
    </Screen>
  );
}

interface EntryProps {
  course: GradedCourse;
  requestedDate: IsoDate;
  onDiscard: () => void;
}

function NewColumnEntry(props: EntryProps): ReactNode {
  const t = useEntryTexts();
  const defaultDate = findNearestDate(useOpenSemesters(props.course), props.requestedDate);
  if (!defaultDate) {
    return <RefusalScreen message={t('noOpenSemester')} />;
  }
  return (
    <EntryForm
      {...props}
      column={null}
      columnSteps={null}
      students={props.course.students}
      defaultDate={defaultDate}
    />
  );
}

function IdentifiedColumnEntry({
  assessmentId,
  isReserved,
  ...props
}: EntryProps & { assessmentId: string; isReserved: boolean }): ReactNode {
  const t = useEntryTexts();
  const semester = useSemester(findSemesterOn(useProfile().semesters, props.requestedDate)?.id);
  const query = useGradebook(props.course.id, semester);
  const currentColumn = query.data?.columns.find(({ id }) => id === assessmentId);
  // The form stays mounted while its own command deletes the column or moves it to another semester.
  const [openedColumn, setOpenedColumn] = useState<Column>();
  // After a refused creation, the next save must create the column again.
  const isUnconfirmed = isReserved && currentColumn?.isPending;
  if (currentColumn && !openedColumn && !isUnconfirmed) {
    setOpenedColumn(currentColumn);
  }
  const column = currentColumn ?? openedColumn;
  // The form reads the table once, on mount. It opens without a table that failed to load.
  const scale = useQuery(getPointsScale, {});
  const [isScaleSettled, setIsScaleSettled] = useState(false);
  if (!isScaleSettled && (scale.data || scale.error)) {
    setIsScaleSettled(true);
  }

  if (!query.data) {
    return <LoadingScreen query={query} />;
  }
  if (!isScaleSettled) {
    return <LoadingScreen query={scale} />;
  }
  if (!column && !isReserved) {
    return <RefusalScreen message={t('assessmentMissing')} />;
  }
  if (semester.state === 'closed') {
    return <RefusalScreen message={getErrorMessage({ code: 'semester_closed' })} />;
  }
  return (
    <EntryForm
      {...props}
      column={column ?? null}
      columnSteps={column ? findColumnSteps(column, scale.data?.steps) : null}
      students={query.data.students}
      defaultDate={props.requestedDate}
    />
  );
}

export function GradeEntryScreen(): ReactNode {
  const t = useEntryTexts();
  const today = useToday();
  const [params] = useScreenParams<'GradeEntry'>();
  const [discardCount, setDiscardCount] = useState(0);
  const query = useQuery(getGradedCourse, { courseId: params.courseId });
  if (!query.data) {
    return <LoadingScreen query={query} />;
  }
  if (!query.data.canGrade) {
    return <RefusalScreen message={t('notCourseTeacher')} />;
  }
  const formKey = `${getDraftKey(params)}:${discardCount}`;
  const props: EntryProps = {
    course: query.data,
    requestedDate: params.date && isIsoDate(params.date) ? params.date : today,
    onDiscard: () => setDiscardCount(discardCount + 1),
  };
  return params.assessmentId ? (
    <IdentifiedColumnEntry
      key={formKey}
      {...props}
      assessmentId={params.assessmentId}
      isReserved={params.ifMissing === 'create'}
    />
  ) : (
    <NewColumnEntry key={formKey} {...props} />
  );
}
