import { type Assignment, isMissingWork } from '@sis/contract/assignments';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { ListCard, Section } from '../../../ui/card.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { SegmentedControl } from '../../../ui/segmented-control.tsx';
import { getStatusTextKey } from '../status.ts';
import { useAssignmentTexts } from '../texts.ts';
import { RosterRow } from './roster-row.tsx';
import { useStaffTexts } from './texts.ts';

const FILTERS = ['everyone', 'submitted', 'missing'] as const;

interface StudentListProps {
  assignment: Assignment;
  onGrade: (studentId: string) => void;
}

export function StudentList({ assignment, onGrade }: StudentListProps): ReactNode {
  const t = useStaffTexts();
  const assignmentTexts = useAssignmentTexts();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('everyone');
  const labels = {
    everyone: t('everyone'),
    submitted: assignmentTexts(getStatusTextKey('submitted', assignment.requiresFile)),
    missing: assignmentTexts('missing'),
  };
  const students = assignment.students.filter(
    ({ status }) =>
      filter === 'everyone' || filter === (isMissingWork(status) ? 'missing' : 'submitted'),
  );

  return (
    <Section title={t('students')}>
      <SegmentedControl
        label={t('students')}
        options={FILTERS.map((value) => ({ value, label: labels[value] }))}
        value={filter}
        onChange={setFilter}
      />
      <ListCard>
        {students.map((student) => (
          <RosterRow
            key={student.id}
            assignment={assignment}
            student={student}
            onGrade={() => onGrade(student.id)}
          />
        ))}
        {students.length === 0 && <EmptyState icon={Users} tone="neutral" title={t('nobody')} />}
      </ListCard>
    </Section>
  );
}
