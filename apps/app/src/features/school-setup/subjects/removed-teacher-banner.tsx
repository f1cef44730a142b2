import { getSetupProgress } from '@sis/contract/school-setup';
import type { ReactNode } from 'react';
import { useScreenParams } from '../../../shell/navigation.ts';
import { useQuery } from '../../../sync/use-query.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { useSchoolYearId } from '../../admin/use-school-year-id.ts';
import { useSubjectTexts } from './texts.ts';

/** Points out, in any Admin section, the courses that still name a removed teacher. */
export function RemovedTeacherBanner(): ReactNode {
  const t = useSubjectTexts();
  const [{ section, list }, setParams] = useScreenParams<'Admin'>();
  const progress = useQuery(getSetupProgress, { schoolYearId: useSchoolYearId() });
  const count = progress.data?.removedTeacherCourseCount ?? 0;
  const isCourseListOpen = section === 'subjects' && list === 'courses';
  if (count === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={t('removedTeacherTitle')}
      message={t('removedTeacherHint', { total: count })}
      action={
        isCourseListOpen ? undefined : (
          <Button
            variant="card"
            tone="warning"
            label={t('reassign')}
            onPress={() => setParams({ section: 'subjects', list: 'courses' })}
          />
        )
      }
    />
  );
}
