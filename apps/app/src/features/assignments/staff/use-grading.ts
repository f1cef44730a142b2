import { type Assignment, getAssignmentColumn } from '@sis/contract/assignments';
import { getGradebook } from '@sis/contract/grades';
import { useState } from 'react';
import { useNavigator } from '../../../shell/navigation.ts';
import { useFetchQuery } from '../../../sync/use-query.ts';

interface Grading {
  openGradeEntry: (studentId?: string) => Promise<void>;
  isPending: boolean;
}

/** Opens the assignment's gradebook column, which the first saved grade creates. */
export function useGrading({ id: assignmentId, courseId, title }: Assignment): Grading {
  const { navigate } = useNavigator();
  const fetchQuery = useFetchQuery();
  const [isPending, setIsPending] = useState(false);

  async function openColumn(studentId?: string): Promise<void> {
    const { semesterId, ...column } = await fetchQuery(getAssignmentColumn, { assignmentId });
    // GradeEntry starts from the cached gradebook, which may lack a column from another device.
    await fetchQuery(getGradebook, { courseId, semesterId });
    navigate('GradeEntry', {
      ...column,
      courseId,
      studentId,
      title,
      type: 'homework',
      ifMissing: 'create',
    });
  }

  function openGradeEntry(studentId?: string): Promise<void> {
    setIsPending(true);
    return openColumn(studentId).finally(() => setIsPending(false));
  }

  return { openGradeEntry, isPending };
}
