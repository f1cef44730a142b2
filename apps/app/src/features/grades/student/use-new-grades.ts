import { useFocusEffect } from '@react-navigation/native';
import type { Grade } from '@sis/contract/grades';
import { addDays } from '@sis/rules/dates';
import { useCallback, useState } from 'react';
import { useToday } from '../../../shell/school-time.ts';
import { usePreference } from '../../../sync/use-preference.ts';

/** On a device's first visit, grades of this many past days count as new. */
const FIRST_VISIT_DAY_COUNT = 2;

/** A timestamp alone would miss a grade that was made offline and reached the server later. */
function getVersionKey({ id, updatedAt }: Grade): string {
  return `${id}@${updatedAt}`;
}

/** Returns a test for grades that were added or changed since this device last showed `listKey`. */
export function useNewGrades(listKey: string, grades: Grade[]): (grade: Grade) => boolean {
  const firstVisitCutoff = addDays(useToday(), -FIRST_VISIT_DAY_COUNT);
  const [storedKeys, setStoredKeys] = usePreference(`grades-seen:${listKey}`);
  const [keysAtMount] = useState(() => storedKeys?.split(','));
  const currentKeys = grades.map(getVersionKey).join(',');

  useFocusEffect(
    useCallback(() => {
      if (currentKeys !== storedKeys) {
        setStoredKeys(currentKeys);
      }
    }, [currentKeys, setStoredKeys, storedKeys]),
  );

  return (grade) =>
    keysAtMount ? !keysAtMount.includes(getVersionKey(grade)) : grade.updatedAt > firstVisitCutoff;
}
