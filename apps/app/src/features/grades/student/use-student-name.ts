import { getStudentOverview } from '@sis/contract/overview';
import { isStaffRole } from '@sis/contract/route';
import { useProfile } from '../../../shell/profile-context.ts';
import { useCurrentSemester } from '../../../shell/school-time.ts';
import { useQuery } from '../../../sync/use-query.ts';

/** A family's profile holds the name; staff read it from the server. */
export function useStudentName(studentId: string | undefined): string | undefined {
  const { user, students } = useProfile();
  const { id: semesterId } = useCurrentSemester();
  const { data } = useQuery(
    getStudentOverview,
    studentId && isStaffRole(user.role) ? { studentId, semesterId } : null,
  );
  const student = data ?? students.find(({ id }) => id === studentId);
  return student && `${student.givenName} ${student.familyName}`;
}
