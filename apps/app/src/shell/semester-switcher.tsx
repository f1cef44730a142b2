import type { Semester } from '@sis/contract/profile';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { Row, Stack } from '../ui/layout.tsx';
import { SegmentedControl } from '../ui/segmented-control.tsx';
import { SelectPill } from '../ui/select.tsx';
import { useIsWideLayout } from '../ui/theme.ts';
import { useProfile } from './profile-context.ts';
import { useCurrentSemester } from './school-time.ts';

const WIDE_LAYOUT_MAX_WIDTH = 340;

/** Resolves a screen's `semesterId` parameter. A missing or unknown one means the current semester. */
export function useSemester(semesterId: string | undefined): Semester {
  const currentSemester = useCurrentSemester();
  return useProfile().semesters.find(({ id }) => id === semesterId) ?? currentSemester;
}

interface SemesterSwitcherProps {
  semester: Semester;
  onChange: (semesterId: string) => void;
}

/** Switches between the two semesters of a year and, once the school has several, between years. */
export function SemesterSwitcher({ semester, onChange }: SemesterSwitcherProps): ReactNode {
  const t = useCommonTexts();
  const isWideLayout = useIsWideLayout();
  const { semesters } = useProfile();
  const semesterOptions = semesters
    .filter(({ schoolYearId }) => schoolYearId === semester.schoolYearId)
    .map(({ id, number }) => ({ value: id, label: t('semesterNumber', { number }) }));
  const yearOptions = semesters
    .filter(({ number }) => number === semester.number)
    .map(({ id, schoolYearName }) => ({ value: id, label: schoolYearName }));

  return (
    <Row>
      <Stack flex={1} style={isWideLayout && { maxWidth: WIDE_LAYOUT_MAX_WIDTH }}>
        <SegmentedControl
          label={t('semester')}
          options={semesterOptions}
          value={semester.id}
          onChange={onChange}
        />
      </Stack>
      {yearOptions.length > 1 && (
        <SelectPill
          label={t('schoolYear')}
          options={yearOptions}
          value={semester.id}
          onChange={onChange}
        />
      )}
    </Row>
  );
}
