import type { ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { useScreenParams } from '../../shell/navigation.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { Row } from '../../ui/layout.tsx';
import { SelectPill } from '../../ui/select.tsx';
import { useSchoolYearId } from '../admin/use-school-year-id.ts';

/** Renders nothing while the school has a single year. */
export function SchoolYearPill(): ReactNode {
  const common = useCommonTexts();
  const [, setParams] = useScreenParams<'Admin'>();
  const selectedId = useSchoolYearId();
  const options = useProfile()
    .semesters.filter(({ number }) => number === 1)
    .map(({ schoolYearId, schoolYearName }) => ({ value: schoolYearId, label: schoolYearName }));
  if (options.length < 2) {
    return null;
  }
  return (
    <Row>
      <SelectPill
        label={common('schoolYear')}
        options={options}
        value={selectedId}
        onChange={(schoolYearId) => setParams({ schoolYearId })}
      />
    </Row>
  );
}
