import type { listAssignments, StudentWork } from '@sis/contract/assignments';
import type { Output } from '@sis/contract/route';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { formatTime } from '../../i18n/format.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text, type TextColor } from '../../ui/text.tsx';
import { getStatusTextKey, STATUS_STYLES } from './status.ts';
import { useAssignmentTexts } from './texts.ts';
import { useDueFormatters } from './use-due-formatters.ts';

export type ListedAssignment = StudentWork | Output<typeof listAssignments>['assignments'][number];

interface AssignmentRowProps {
  assignment: ListedAssignment;
  isSelected?: boolean;
  /** Names the due date too, for a list that is not grouped by it. */
  isDated?: boolean;
  onPress: () => void;
}

/** A student's status, or for staff how many students are done. */
function useProgressLabel(assignment: ListedAssignment): { text: string; color: TextColor } | null {
  const t = useAssignmentTexts();
  const { requiresFile } = assignment;
  if (!('status' in assignment)) {
    const { submissionCount, studentCount } = assignment;
    const status = t(getStatusTextKey('submitted', requiresFile));
    return {
      text: t('progress', { status, submissionCount, studentCount }),
      color: submissionCount === studentCount ? 'success' : 'neutral',
    };
  }
  const { status } = assignment;
  if (status === 'due') {
    return requiresFile ? { text: t('dueFile'), color: 'primary' } : null;
  }
  return { text: t(getStatusTextKey(status, requiresFile)), color: STATUS_STYLES[status].tone };
}

export function AssignmentRow({
  assignment,
  isDated = false,
  ...rowProps
}: AssignmentRowProps): ReactNode {
  const t = useAssignmentTexts();
  const { formatInstant, toSchoolTime } = useDueFormatters();
  const progressLabel = useProgressLabel(assignment);
  const { title, subjectName, audienceName, requiresFile } = assignment;
  const status = 'status' in assignment ? assignment.status : undefined;
  const dueText = isDated
    ? formatInstant(assignment.dueAt)
    : t('dueBy', { time: formatTime(toSchoolTime(assignment.dueAt).time) });
  const kindIcon = requiresFile ? Upload : NotebookPen;
  const tileProps = status && status !== 'due' ? STATUS_STYLES[status] : { icon: kindIcon };

  return (
    <ListRow
      {...rowProps}
      title={title}
      subtitle={joinParts(subjectName, !status && audienceName, dueText)}
      leading={<IconTile {...tileProps} />}
    >
      {progressLabel && (
        <Text variant="label" color={progressLabel.color}>
          {progressLabel.text}
        </Text>
      )}
    </ListRow>
  );
}
