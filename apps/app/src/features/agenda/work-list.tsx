import type { ReactNode } from 'react';
import { useNavigator } from '../../shell/navigation.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { ListCard, Section } from '../../ui/card.tsx';
import { AssignmentRow, type ListedAssignment } from '../assignments/assignment-row.tsx';
import { useAgendaTexts } from './texts.ts';

/** `childId` becomes the selected child, because a family's assignment screen shows their work. */
export function WorkRow({
  work,
  childId,
}: {
  work: ListedAssignment;
  childId?: string;
}): ReactNode {
  const { navigate } = useNavigator();
  const { selectStudent } = useProfile();

  function openAssignment(): void {
    if (childId) {
      selectStudent(childId);
    }
    navigate('Assignment', { assignmentId: work.id });
  }

  return <AssignmentRow isDated assignment={work} onPress={openAssignment} />;
}

/** Renders nothing without work. */
export function DueWorkList({
  work,
  childId,
}: {
  work: ListedAssignment[];
  childId?: string;
}): ReactNode {
  const t = useAgendaTexts();
  return (
    work.length > 0 && (
      <Section title={t('workDue')}>
        <ListCard>
          {work.map((item) => (
            <WorkRow key={item.id} work={item} childId={childId} />
          ))}
        </ListCard>
      </Section>
    )
  );
}
