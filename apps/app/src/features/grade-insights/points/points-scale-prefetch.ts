import { getPointsScale } from '@sis/contract/grade-insights';
import { isStaffRole } from '@sis/contract/route';
import { useEffect } from 'react';
import { useProfile } from '../../../shell/profile-context.ts';
import { useFetchQuery } from '../../../sync/use-query.ts';

/** Loads a teacher's percentage table ahead, so that points convert offline. */
export function PointsScalePrefetch(): null {
  const { role } = useProfile().user;
  const fetchQuery = useFetchQuery();
  useEffect(() => {
    if (isStaffRole(role)) {
      // A failure needs no message: the effect runs again on reconnect.
      fetchQuery(getPointsScale, {}).catch(() => {});
    }
  }, [fetchQuery, role]);
  return null;
}
