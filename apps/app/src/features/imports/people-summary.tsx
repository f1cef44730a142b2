import type { PeopleSummary } from '@sis/contract/imports';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner.tsx';
import { Row } from '../../ui/layout.tsx';
import { StatTile } from '../../ui/stat-tile.tsx';
import { type SummaryList, SummaryLists } from './expandable-row.tsx';
import { useFieldTexts, useImportTexts } from './texts.ts';
import { useNoticeFormatter } from './use-notice-formatter.ts';

export function PeopleSummaryView({ summary }: { summary: PeopleSummary }): ReactNode {
  const t = useImportTexts();
  const fieldTexts = useFieldTexts();
  const formatNotice = useNoticeFormatter();
  const { added } = summary;

  function formatChange({ name, field, from, to }: PeopleSummary['changed'][number]): string {
    const formatValue = (value: string | null): string =>
      field === 'sex' && value ? fieldTexts(value as 'female' | 'male') : (value ?? '—');
    return `${name} · ${fieldTexts(field)}: ${formatValue(from)} → ${formatValue(to)}`;
  }

  const changeLists: SummaryList[] = [
    { title: t('newStudents'), tone: 'success', lines: added.students },
    { title: t('newParents'), tone: 'success', lines: added.parents },
    { title: t('newTeachers'), tone: 'success', lines: added.teachers },
    { title: t('newClasses'), tone: 'success', lines: added.classes },
    { title: t('newGroups'), tone: 'success', lines: added.groups },
    { title: t('changes'), tone: 'primary', lines: summary.changed.map(formatChange) },
  ];
  return (
    <>
      <Row align="stretch">
        <StatTile label={t('newStudents')} value={added.students.length} />
        <StatTile label={t('newParents')} value={added.parents.length} />
        <StatTile label={t('newTeachers')} value={added.teachers.length} />
      </Row>
      {changeLists.every(({ lines }) => lines.length === 0) && <Banner message={t('noChanges')} />}
      <SummaryLists
        lists={[
          { title: t('warnings'), tone: 'warning', lines: summary.warnings.map(formatNotice) },
          ...changeLists,
          { title: t('leftOut'), tone: 'neutral', lines: summary.leftOut.map(formatNotice) },
        ]}
      />
    </>
  );
}
