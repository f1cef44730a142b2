import { getDirectory } from '@sis/contract/directory';
import { useProfile } from '../../shell/profile-context.ts';
import { useCurrentSemester } from '../../shell/school-time.ts';
import { type Query, useQuery } from '../../sync/use-query.ts';
import type { Option } from '../../ui/option-sheet.tsx';

/** Lists this year's classes whose excuses the user may decide. */
export function useClassOptions(): Query<Option<string>[]> {
  const { user } = useProfile();
  const query = useQuery(getDirectory, { schoolYearId: useCurrentSemester().schoolYearId });
  const options = query.data?.classes
    .filter(({ classTeacherId }) => user.role === 'admin' || classTeacherId === user.id)
    .map(({ id, name }) => ({ value: id, label: name }));
  return { ...query, data: options };
}
