import {
  type Assignment,
  downloadSubmissions,
  isMissingWork,
  getAssignmentColumn,
  remindMissingStudents,
  type WorkStatus,
} from '@sis/contract/assignments';
import Bell from 'lucide-react-native/icons/bell';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMutation } from '../../../sync/use-mutation.ts';
import { useFetchQuery } from '../../../sync/use-query.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { Row } from '../../../ui/layout.tsx';
import { StatTile } from '../../../ui/stat-tile.tsx';
import { showErrorToast } from '../../../ui/toast.tsx';
import { useConfirmedAction } from '../../../ui/use-confirmed-action.ts';
import { DownloadButton } from '../../files/download-button.tsx';
import { useColumnEntry } from '../../grades/use-column-entry.ts';
import { getStatusTextKey } from '../status.ts';
import { useAssignmentTexts } from '../texts.ts';
import { StudentList } from './student-list.tsx';
import { useStaffTexts } from './texts.ts';

function RemindButton({
  assignment,
  missingCount,
}: {
  assignment: Assignment;
  missingCount: number;
}): ReactNode {
  const t = useStaffTexts();
  const runConfirmedAction = useConfirmedAction();
  const reminder = useMutation(remindMissingStudents);

  function confirmAndRemind(): Promise<void> {
    return runConfirmedAction({
      label: t('sendReminder'),
      title: assignment.title,
      message: t('remindMessage', { count: missingCount }),
      successMessage: t('reminderSent'),
      run: () => reminder.mutate({ assignmentId: assignment.id }),
    });
  }

  return (
    <Button
      variant="soft"
      icon={Bell}
      label={t(assignment.isRemindedToday ? 'remindedToday' : 'remind')}
      disabled={assignment.isRemindedToday}
      isBusy={reminder.isPending}
      style={styles.action}
      onPress={confirmAndRemind}
    />
  );
}

export function Roster({ assignment }: { assignment: Assignment }): ReactNode {
  const { id: assignmentId, courseId, title, students, requiresFile, canManage } = assignment;
  const t = useStaffTexts();
  const assignmentTexts = useAssignmentTexts();
  const fetchQuery = useFetchQuery();
  const { openGradeEntry, isPending: isOpeningGrades } = useColumnEntry(
    () => fetchQuery(getAssignmentColumn, { assignmentId }),
    { courseId, title, type: 'homework' },
  );
  const countStatus = (expected: WorkStatus): number =>
    students.filter(({ status }) => status === expected).length;
  const missingCount = students.filter(({ status }) => isMissingWork(status)).length;

  if (students.length === 0) {
    return <Banner tone="warning" message={t('noStudents')} />;
  }
  return (
    <>
      <Row>
        <StatTile
          label={assignmentTexts(getStatusTextKey('submitted', requiresFile))}
          value={countStatus('submitted')}
        />
        {requiresFile && <StatTile label={assignmentTexts('late')} value={countStatus('late')} />}
        <StatTile
          label={assignmentTexts('missing')}
          value={missingCount}
          color={countStatus('overdue') > 0 ? 'danger' : 'default'}
        />
      </Row>
      <Row wrap>
        {canManage && (
          <Button
            icon={GraduationCap}
            label={t('grade')}
            isBusy={isOpeningGrades}
            style={styles.action}
            onPress={() => openGradeEntry().catch(showErrorToast)}
          />
        )}
        {canManage && missingCount > 0 && (
          <RemindButton assignment={assignment} missingCount={missingCount} />
        )}
        {students.some(({ file }) => file) && (
          <DownloadButton
            route={downloadSubmissions}
            input={{ assignmentId }}
            label={t('downloadAll')}
            style={styles.action}
          />
        )}
      </Row>
      <StudentList
        assignment={assignment}
        onGrade={(studentId) => openGradeEntry(studentId).catch(showErrorToast)}
      />
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
