import { type Assignment, getAssignment } from '@sis/contract/assignments';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/format.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { Card, Divider } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { LinkedText } from '../../ui/linked-text.tsx';
import { Text } from '../../ui/text.tsx';
import { FileRow } from '../files/file-row.tsx';
import { useAssignmentTexts } from './texts.ts';
import { useDueFormatters } from './use-due-formatters.ts';

function InstructionsCard({
  assignment,
  actions,
}: {
  assignment: Assignment;
  actions: ReactNode;
}): ReactNode {
  const t = useAssignmentTexts();
  const { formatDate } = useFormatters();
  const { formatInstant } = useDueFormatters();
  const dueColor = assignment.isPastDue ? 'muted' : 'primary';
  return (
    <Card>
      <Stack gap={2}>
        <Row gap={4}>
          <Stack flex={1}>
            <Text variant="label" color="muted">
              {joinParts(assignment.subjectName, assignment.audienceName)}
            </Text>
          </Stack>
          {actions}
        </Row>
        <Text role="heading" aria-level={2} variant="heading">
          {assignment.title}
        </Text>
      </Stack>
      <Row>
        <Icon icon={CalendarClock} color={dueColor} />
        <Text variant="strong" color={dueColor}>
          {t('dueAt', { time: formatInstant(assignment.dueAt) })}
        </Text>
      </Row>
      {assignment.description !== '' && <LinkedText body={assignment.description} />}
      <Text variant="caption" color="muted">
        {joinParts(
          t('assignedOn', { date: formatDate(assignment.assignedDate) }),
          assignment.teacherName,
        )}
      </Text>
      {assignment.attachment && (
        <>
          <Divider />
          <FileRow file={assignment.attachment} />
        </>
      )}
    </Card>
  );
}

interface AssignmentDetailProps {
  assignmentId: string;
  /** Buttons beside the title. */
  renderActions?: (assignment: Assignment) => ReactNode;
  children: (assignment: Assignment) => ReactNode;
}

/** Loads an assignment and shows its instructions above `children`. */
export function AssignmentDetail({
  assignmentId,
  renderActions,
  children,
}: AssignmentDetailProps): ReactNode {
  const t = useAssignmentTexts();
  const query = useQuery(getAssignment, { assignmentId });
  if (query.error?.code === 'not_found') {
    return (
      <EmptyState
        icon={ClipboardX}
        tone="neutral"
        title={t('unavailableTitle')}
        message={t('unavailableMessage')}
      />
    );
  }
  return (
    <QueryView query={query}>
      {(assignment) => (
        <>
          <InstructionsCard assignment={assignment} actions={renderActions?.(assignment)} />
          {children(assignment)}
        </>
      )}
    </QueryView>
  );
}
