import type { listAssignments, StudentWork } from '@sis/contract/assignments';
import type { Output } from '@sis/contract/route';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { formatTime } from '../../i18n/format.ts';
import { Badge } from '../../ui/badge.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { joinParts } from '../grades/use-grade-formatters.ts';
import { getStatusTextKey, STATUS_STYLES } from './status.ts';
import { useAssignmentTexts } from './texts.ts';
import { useDueFormatters } from './use-due-formatters.ts';

export type ListedAssignment = StudentWork | Output<typeof listAssignments>['assignments'][number];

interface AssignmentRowProps {
  assignment: ListedAssignment;
  isSelected: boolean;
  onPress: () => void;
}

export function AssignmentRow({ assignment, ...rowProps }: AssignmentRowProps): ReactNode {
  const t = useAssignmentTexts();
  const { toSchoolTime } = useDueFormatters();
  const { title, subjectName, audienceName, requiresFile } = assignment;
  const dueText = t('dueBy', { time: formatTime(toSchoolTime(assignment.dueAt).time) });
  const kindTile = <IconTile icon={requiresFile ? Upload : NotebookPen} />;

  if ('status' in assignment) {
    const { status } = assignment;
    const isDue = status === 'due';
    return (
      <ListRow
        {...rowProps}
        title={title}
        subtitle={joinParts(subjectName, dueText)}
        leading={isDue ? kindTile : <IconTile {...STATUS_STYLES[status]} />}
      >
        {isDue && requiresFile && (
          <Text variant="label" color="primary">
            {t('dueFile')}
          </Text>
        )}
        {!isDue && (
          <Text variant="label" color={STATUS_STYLES[status].tone}>
            {t(getStatusTextKey(status, requiresFile))}
          </Text>
        )}
      </ListRow>
    );
  }
  const { submissionCount, studentCount } = assignment;
  return (
    <ListRow
      {...rowProps}
      title={title}
      subtitle={joinParts(subjectName, audienceName, dueText)}
      leading={kindTile}
      trailing={
        <Badge
          icon={STATUS_STYLES.submitted.icon}
          tone={submissionCount === studentCount ? 'success' : 'neutral'}
          label={`${submissionCount}/${studentCount}`}
        />
      }
    />
  );
}
