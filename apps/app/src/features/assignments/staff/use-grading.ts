import { useNavigation } from '@react-navigation/native';
import {
  type Assignment,
  cancelAssignmentGrading,
  startAssignmentGrading,
} from '@sis/contract/assignments';
import { getGradebook } from '@sis/contract/grades';
import { useNavigator } from '../../../shell/navigation.ts';
import { useProfileSync } from '../../../sync/profile-sync.ts';
import type { StoreState } from '../../../sync/store.ts';
import { useMutation } from '../../../sync/use-mutation.ts';
import { useFetchQuery } from '../../../sync/use-query.ts';

interface Grading {
  openGradeEntry: (studentId?: string) => Promise<void>;
  isPending: boolean;
}

function hasUnsentGrades({ drafts, outbox }: StoreState, assessmentId: string): boolean {
  return (
    Object.entries(drafts).some(
      ([key, json]) => json !== undefined && key.includes(assessmentId),
    ) ||
    outbox.commands.some(
      ({ input }) => 'assessmentId' in input && input.assessmentId === assessmentId,
    )
  );
}

/** Opens the assignment's gradebook column. A new one is deleted if the teacher returns without a grade. */
export function useGrading({ id: assignmentId, courseId }: Assignment): Grading {
  const navigation = useNavigation();
  const { navigate } = useNavigator();
  const { store } = useProfileSync();
  const fetchQuery = useFetchQuery();
  const start = useMutation(startAssignmentGrading);
  const cancellation = useMutation(cancelAssignmentGrading);

  function cancelOnReturn(assessmentId: string, createdAt: string): void {
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      if (!hasUnsentGrades(store.getState(), assessmentId)) {
        // After a failure the empty column stays, and the teacher can delete it in the gradebook.
        cancellation.mutate({ assignmentId, createdAt }).catch(() => {});
      }
    });
  }

  async function openGradeEntry(studentId?: string): Promise<void> {
    const { assessmentId, date, semesterId, createdAt } = await start.mutate({ assignmentId });
    // GradeEntry renders the cached gradebook first, which must already hold a new column.
    await fetchQuery(getGradebook, { courseId, semesterId });
    if (createdAt) {
      cancelOnReturn(assessmentId, createdAt);
    }
    navigate('GradeEntry', { courseId, assessmentId, date, studentId });
  }

  return { openGradeEntry, isPending: start.isPending || cancellation.isPending };
}
