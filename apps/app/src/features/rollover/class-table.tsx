import type { SchoolStructure } from '@sis/contract/school-structure';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { joinParts } from '../../i18n/join-parts.ts';
import { Badge } from '../../ui/badge.tsx';
import { DataTable } from '../../ui/data-table.tsx';
import { findTeacherName } from '../school-setup/labels.ts';
import { useSetupTexts } from '../school-setup/texts.ts';
import { type DecidedClass, OUTCOMES } from './class-decisions.ts';
import { useRolloverTexts } from './texts.ts';

interface ClassTableProps {
  structure: SchoolStructure;
  classes: DecidedClass[];
  onClassPress: (decidedClass: DecidedClass) => void;
}

export function ClassTable({ structure, classes, onClassPress }: ClassTableProps): ReactNode {
  const t = useRolloverTexts();
  const setup = useSetupTexts();

  function renderSuccessor({ plan }: DecidedClass): ReactNode {
    return plan.isFinal ? (
      <Badge tone="accent" label={t('finalClass')} />
    ) : (
      <Badge tone="primary" icon={ArrowRight} label={plan.name} />
    );
  }

  function getTeacherText({ plan }: DecidedClass): string {
    return plan.isFinal
      ? '—'
      : (findTeacherName(structure, plan.classTeacherId) ?? setup('noClassTeacher'));
  }

  return (
    <DataTable<DecidedClass>
      title={setup('classes')}
      items={classes}
      getKey={({ plan }) => plan.classId}
      columns={[
        { title: t('thisYear'), renderCell: ({ name }) => name },
        { title: t('nextYear'), flex: 1.5, renderCell: renderSuccessor },
        { title: setup('classTeacher'), flex: 2, renderCell: getTeacherText },
        ...OUTCOMES.map((outcome) => ({
          title: t(outcome),
          renderCell: ({ counts }: DecidedClass) => counts[outcome] || '—',
        })),
      ]}
      getPhoneRow={(row) => ({
        title: row.name,
        subtitle: joinParts(
          ...OUTCOMES.filter((outcome) => row.counts[outcome] > 0).map(
            (outcome) => `${t(outcome)}: ${row.counts[outcome]}`,
          ),
        ),
        trailing: renderSuccessor(row),
      })}
      onItemPress={onClassPress}
    />
  );
}
