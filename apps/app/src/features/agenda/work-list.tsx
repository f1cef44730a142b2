import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { joinParts } from '../../i18n/join-parts.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { ListCard, Section } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { type ListedAssignment, useProgressLabel } from '../assignments/assignment-row.tsx';
import { useDueFormatters } from '../assignments/use-due-formatters.ts';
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
  const { formatInstant } = useDueFormatters();
  const progress = useProgressLabel(work);

  function openAssignment(): void {
    if (childId) {
      selectStudent(childId);
    }
    navigate('Assignment', { assignmentId: work.id });
  }

  return (
    <ListRow
      title={work.title}
      subtitle={joinParts(
        work.subjectName,
        !('status' in work) && work.audienceName,
        formatInstant(work.dueAt),
      )}
      leading={<IconTile icon={NotebookPen} tone="accent" />}
      onPress={openAssignment}
    >
      {progress && (
        <Text variant="label" color={progress.color}>
          {progress.text}
        </Text>
      )}
    </ListRow>
  );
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
