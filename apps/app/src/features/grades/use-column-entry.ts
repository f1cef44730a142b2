import { getGradebook } from '@sis/contract/grades';
import type { IsoDate } from '@sis/rules/dates';
import { useState } from 'react';
import { type ScreenParams, useNavigator } from '../../shell/navigation.ts';
import { useFetchQuery } from '../../sync/use-query.ts';

interface ColumnEntry {
  openGradeEntry: (studentId?: string) => Promise<void>;
  isPending: boolean;
}

/** Opens the column of an assignment or planned test. The first saved grade creates it from `params`. */
export function useColumnEntry(
  fetchColumn: () => Promise<{ assessmentId: string; date: IsoDate; semesterId: string }>,
  params: ScreenParams['GradeEntry'],
): ColumnEntry {
  const { navigate } = useNavigator();
  const fetchQuery = useFetchQuery();
  const [isPending, setIsPending] = useState(false);

  async function openColumn(studentId?: string): Promise<void> {
    const { semesterId, ...column } = await fetchColumn();
    // GradeEntry starts from the cached gradebook, which may lack a column from another device.
    await fetchQuery(getGradebook, { courseId: params.courseId, semesterId });
    navigate('GradeEntry', { ...params, ...column, studentId, ifMissing: 'create' });
  }

  function openGradeEntry(studentId?: string): Promise<void> {
    setIsPending(true);
    return openColumn(studentId).finally(() => setIsPending(false));
  }

  return { openGradeEntry, isPending };
}
