import { getClassAttendance } from '@sis/contract/attendance';
import { formatRosterName } from '@sis/rules/names';
import { type ReactNode, useState } from 'react';
import { useScreenParams } from '../../shell/navigation.ts';
import { Screen } from '../../shell/screen.tsx';
import { useSemester } from '../../shell/semester-switcher.tsx';
import { useTabTexts } from '../../shell/tabs.ts';
import { useQuery } from '../../sync/use-query.ts';
import { PaperExcuseButton } from '../excuses/excuse-button.tsx';
import { StudentAttendance } from './student-attendance.tsx';

export function StudentAttendanceScreen(): ReactNode {
  const tabTitle = useTabTexts()('Attendance');
  const [{ classId, studentId, semesterId }] = useScreenParams<'StudentAttendance'>();
  // The class lists the student in the semester that the screen opened with, not in every one.
  const [initialSemester] = useState(useSemester(semesterId));
  const { data } = useQuery(getClassAttendance, { classId, semesterId: initialSemester.id });
  const student = data?.students.find(({ id }) => id === studentId);
  return (
    <Screen title={student ? formatRosterName(student) : tabTitle} subtitle={student && tabTitle}>
      <StudentAttendance
        studentId={studentId}
        excuseButton={<PaperExcuseButton classId={classId} studentId={studentId} />}
      />
    </Screen>
  );
}
