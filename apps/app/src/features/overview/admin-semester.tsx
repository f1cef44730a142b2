import type { Semester } from '@sis/contract/profile';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { useScreenParams } from '../../shell/navigation.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { SemesterSwitcher, useSemester } from '../../shell/semester-switcher.tsx';
import { SelectPill } from '../../ui/select.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';

/** Returns the semester in the Admin tab's address and a function that selects another. */
export function useAdminSemester(): [Semester, (semesterId: string) => void] {
  const [params, setParams] = useScreenParams<'Admin'>();
  return [useSemester(params.semesterId), (semesterId) => setParams({ semesterId })];
}

export function SemesterPill(): ReactNode {
  const t = useCommonTexts();
  const [semester, selectSemester] = useAdminSemester();
  const options = useProfile().semesters.map(({ id, number, schoolYearName }) => ({
    value: id,
    label: joinParts(schoolYearName, t('semesterNumber', { number })),
  }));
  return (
    <SelectPill
      label={t('semester')}
      options={options}
      value={semester.id}
      onChange={selectSemester}
    />
  );
}

/** Replaces `SemesterPill` on a phone, whose header has no room for it. */
export function PhoneSemesterSwitcher(): ReactNode {
  const [semester, selectSemester] = useAdminSemester();
  return !useIsWideLayout() && <SemesterSwitcher semester={semester} onChange={selectSemester} />;
}
