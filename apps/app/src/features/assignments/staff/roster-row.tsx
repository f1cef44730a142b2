import { type Assignment, isMissingWork, type RosterEntry } from '@sis/contract/assignments';
import { downloadFile } from '@sis/contract/files';
import Download from 'lucide-react-native/icons/download';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { IconButton } from '../../../ui/button.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Row } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { ProgressBar } from '../../../ui/progress-bar.tsx';
import { Text } from '../../../ui/text.tsx';
import { showErrorToast } from '../../../ui/toast.tsx';
import { Touchable } from '../../../ui/touchable.tsx';
import { useFileTexts } from '../../files/texts.ts';
import { useTransfer } from '../../files/use-transfer.ts';
import { GradeChip } from '../../grades/grade-chip.tsx';
import { useGradeFormatters } from '../../grades/use-grade-formatters.ts';
import { getStatusTextKey, STATUS_STYLES } from '../status.ts';
import { useAssignmentTexts } from '../texts.ts';
import { useDueFormatters } from '../use-due-formatters.ts';
import { useStaffTexts } from './texts.ts';

interface RosterRowProps {
  assignment: Assignment;
  student: RosterEntry;
  onGrade: () => void;
}

function GradeButton({ assignment, student: { name, mark }, onGrade }: RosterRowProps): ReactNode {
  const t = useStaffTexts();
  const { formatResult } = useGradeFormatters();
  const label = t('gradeStudent', { name });
  if (!mark) {
    return (
      assignment.canManage && <IconButton icon={GraduationCap} label={label} onPress={onGrade} />
    );
  }
  const result = formatResult(mark, assignment.maxPoints);
  const chip = <GradeChip isLarge text={result} />;
  return assignment.canManage ? (
    <Touchable aria-label={`${label}, ${result}`} onPress={onGrade}>
      {chip}
    </Touchable>
  ) : (
    chip
  );
}

export function RosterRow(props: RosterRowProps): ReactNode {
  const { name, status, submittedAt, file } = props.student;
  const t = useAssignmentTexts();
  const fileTexts = useFileTexts();
  const { formatInstant } = useDueFormatters();
  const { download, progress } = useTransfer();
  const { tone, icon } = STATUS_STYLES[status];
  const isMissing = isMissingWork(status);

  const buttons = (
    <Row gap={4}>
      {file && (
        <IconButton
          icon={Download}
          tone="primary"
          label={fileTexts('download', { name: `${file.name}, ${name}` })}
          disabled={progress !== null}
          onPress={() => download(downloadFile, { fileId: file.id }).catch(showErrorToast)}
        />
      )}
      <GradeButton {...props} />
    </Row>
  );
  return (
    <ListRow title={name} trailing={buttons}>
      <Row gap={4} wrap>
        <Icon icon={icon} color={tone} size={14} />
        <Text variant="label" color={tone}>
          {t(isMissing ? 'missing' : getStatusTextKey(status, props.assignment.requiresFile))}
        </Text>
        {submittedAt !== null && !isMissing && (
          <Text variant="caption" color="muted">
            {formatInstant(submittedAt)}
          </Text>
        )}
      </Row>
      {file && (
        <Text variant="caption" color="muted" numberOfLines={1}>
          {file.name}
        </Text>
      )}
      {progress !== null && <ProgressBar label={fileTexts('downloading')} fraction={progress} />}
    </ListRow>
  );
}
