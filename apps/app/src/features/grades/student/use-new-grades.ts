import { useIsFocused } from '@react-navigation/native';
import type { Grade } from '@sis/contract/grades';
import { addDays } from '@sis/rules/dates';
import { useEffect, useState } from 'react';
import { useToday } from '../../../shell/school-time.ts';
import { usePreference } from '../../../sync/use-preference.ts';

/** On a device's first visit, grades of this many past days count as new. */
const FIRST_VISIT_DAY_COUNT = 2;

/** Returns a test for grades that were saved or changed since this device last showed `listKey`. */
export function useNewGrades(
  listKey: string,
  latestUpdatedAt: string | undefined,
): (grade: Grade) => boolean {
  const today = useToday();
  const isFocused = useIsFocused();
  const [seenUntil, setSeenUntil] = usePreference(`grades-seen:${listKey}`);
  const [seenUntilAtMount] = useState(seenUntil ?? addDays(today, -FIRST_VISIT_DAY_COUNT));

  useEffect(() => {
    if (isFocused && latestUpdatedAt && latestUpdatedAt > (seenUntil ?? '')) {
      setSeenUntil(latestUpdatedAt);
    }
  }, [isFocused, latestUpdatedAt, seenUntil, setSeenUntil]);

  return ({ updatedAt }) => updatedAt > seenUntilAtMount;
}
