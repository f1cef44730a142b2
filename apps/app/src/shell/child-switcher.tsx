import type { ProfileStudent } from '@sis/contract/profile';
import Users from 'lucide-react-native/icons/users';
import { Fragment, type ReactNode } from 'react';
import { EmptyState } from '../ui/empty-state.tsx';
import { SelectPill } from '../ui/select.tsx';
import { Text } from '../ui/text.tsx';
import { useProfile } from './profile-context.ts';
import { useShellTexts } from './texts.ts';

function formatStudentLabel({ givenName, className }: ProfileStudent): string {
  return className ? `${givenName} · ${className}` : givenName;
}

/** For the header of a family's screen: names the student, and switches between several children. */
export function ChildSwitcher(): ReactNode {
  const t = useShellTexts();
  const { students, selectedStudent, selectStudent } = useProfile();
  if (!selectedStudent) {
    return null;
  }
  if (students.length === 1) {
    return (
      <Text variant="strong" color="muted" numberOfLines={1}>
        {formatStudentLabel(selectedStudent)}
      </Text>
    );
  }
  const options = students.map((student) => ({
    value: student.id,
    label: formatStudentLabel(student),
  }));
  return (
    <SelectPill
      label={t('child')}
      options={options}
      value={selectedStudent.id}
      onChange={selectStudent}
    />
  );
}

export function NoChildState(): ReactNode {
  const t = useShellTexts();
  return <EmptyState icon={Users} title={t('noChildTitle')} message={t('noChildMessage')} />;
}

/** Renders content for the selected student. Switching the child remounts it, which resets its state. */
export function SelectedStudentView({
  children,
}: {
  children: (student: ProfileStudent) => ReactNode;
}): ReactNode {
  const { selectedStudent } = useProfile();
  if (!selectedStudent) {
    return <NoChildState />;
  }
  return <Fragment key={selectedStudent.id}>{children(selectedStudent)}</Fragment>;
}
