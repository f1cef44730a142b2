import { listClassAbsenceWarnings } from '@sis/contract/excuses-absence';
import type { Input } from '@sis/contract/route';
import { formatRosterName } from '@sis/rules/names';
import type { ReactNode } from 'react';
import { useQuery } from '../../../sync/use-query.ts';
import { Banner } from '../../../ui/banner.tsx';
import { useWarningTexts } from './texts.ts';
import { useWarningFormatter, WARNING_GROUPS } from './warning-groups.ts';

export function ClassWarnings(input: Input<typeof listClassAbsenceWarnings>): ReactNode {
  const t = useWarningTexts();
  const formatWarnings = useWarningFormatter();
  const students = useQuery(listClassAbsenceWarnings, input).data?.students ?? [];
  return WARNING_GROUPS.map((group) => {
    const lines = students.flatMap((student) =>
      formatWarnings(student.warnings, group).map(
        (sentence) => `${formatRosterName(student)} · ${sentence}`,
      ),
    );
    return (
      lines.length > 0 && (
        <Banner
          key={group.name}
          tone={group.tone}
          title={t(`${group.name}Title`)}
          message={lines.join('\n')}
        />
      )
    );
  });
}
