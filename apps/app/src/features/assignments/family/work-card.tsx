import {
  type Assignment,
  isMissingWork,
  type RosterEntry,
  submitWork,
  untickWork,
} from '@sis/contract/assignments';
import { MAX_FILE_MEGABYTES, type StoredFile } from '@sis/contract/files';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useProfile } from '../../../shell/profile-context.ts';
import { useMutation } from '../../../sync/use-mutation.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { Card, Divider, Section } from '../../../ui/card.tsx';
import { IconTile } from '../../../ui/icon.tsx';
import { Row, Stack } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { showErrorToast, showToast } from '../../../ui/toast.tsx';
import { FileRow } from '../../files/file-row.tsx';
import { FileUploader } from '../../files/file-uploader.tsx';
import { GradeChip } from '../../grades/grade-chip.tsx';
import { useGradeFormatters } from '../../grades/use-grade-formatters.ts';
import { getStatusTextKey, STATUS_STYLES } from '../status.ts';
import { useAssignmentTexts } from '../texts.ts';
import { useDueFormatters } from '../use-due-formatters.ts';
import { useFamilyTexts } from './texts.ts';

interface WorkProps {
  assignment: Assignment;
  work: RosterEntry;
}

function FactRow({
  leading,
  title,
  detail,
}: {
  leading: ReactNode;
  title: string;
  detail: string;
}): ReactNode {
  return (
    <Row gap={12}>
      {leading}
      <Stack flex={1} gap={2}>
        <Text variant="strong">{title}</Text>
        {detail !== '' && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

function StatusRow({
  assignment: { requiresFile },
  work: { status, submittedAt },
  canSubmit,
}: WorkProps & { canSubmit: boolean }): ReactNode {
  const t = useFamilyTexts();
  const assignmentTexts = useAssignmentTexts();
  const { formatInstant } = useDueFormatters();
  const titles = {
    due: t(requiresFile ? 'notSubmitted' : 'notDone'),
    overdue: assignmentTexts('overdue'),
    submitted: assignmentTexts(getStatusTextKey('submitted', requiresFile)),
    late: t('submittedLate'),
  };
  const fileHint = canSubmit
    ? t('fileHint', { megabytes: MAX_FILE_MEGABYTES })
    : t('studentSubmits');
  const hint = requiresFile ? fileHint : t('noFileHint');
  return (
    <FactRow
      leading={<IconTile {...STATUS_STYLES[status]} />}
      title={titles[status]}
      detail={submittedAt && !isMissingWork(status) ? formatInstant(submittedAt) : hint}
    />
  );
}

function FileSubmission({ assignment, work }: WorkProps): ReactNode {
  const t = useFamilyTexts();
  const assignmentTexts = useAssignmentTexts();
  const submission = useMutation(submitWork);
  const wouldBecomeLate = assignment.isPastDue && work.status === 'submitted';

  async function submitFile(file: StoredFile): Promise<void> {
    await submission.mutate({ assignmentId: assignment.id, studentId: work.id, fileId: file.id });
    showToast(assignmentTexts('submitted'));
  }

  return (
    <>
      {wouldBecomeLate && <Banner tone="warning" message={t('replaceLateWarning')} />}
      <FileUploader variant={work.file ? 'soft' : 'solid'} onUploaded={submitFile} />
      {work.file && !wouldBecomeLate && (
        <Text variant="caption" color="muted" align="center">
          {t('replaceHint')}
        </Text>
      )}
    </>
  );
}

function TickButton({ assignment: { id: assignmentId }, work }: WorkProps): ReactNode {
  const t = useFamilyTexts();
  const tick = useMutation(submitWork);
  const untick = useMutation(untickWork);
  const workKey = { assignmentId, studentId: work.id };
  if (isMissingWork(work.status)) {
    return (
      <Button
        icon={Check}
        label={t('markDone')}
        isBusy={tick.isPending}
        onPress={() => tick.mutate({ ...workKey, fileId: null }).catch(showErrorToast)}
      />
    );
  }
  return (
    <Button
      variant="soft"
      label={t('markNotDone')}
      isBusy={untick.isPending}
      onPress={() => untick.mutate(workKey).catch(showErrorToast)}
    />
  );
}

/** One student's work on an assignment. A parent can change it only for a child without an account. */
export function WorkCard(props: WorkProps): ReactNode {
  const { assignment, work } = props;
  const t = useFamilyTexts();
  const { formatResult } = useGradeFormatters();
  const isOwnWork = useProfile().user.id === work.id;
  const canSubmit = assignment.representedStudentIds.includes(work.id);
  return (
    <Section title={isOwnWork ? t('ownWork') : work.name}>
      <Card>
        <StatusRow {...props} canSubmit={canSubmit} />
        {work.file && <FileRow file={work.file} />}
        {canSubmit && assignment.requiresFile && <FileSubmission {...props} />}
        {canSubmit && !assignment.requiresFile && !work.file && <TickButton {...props} />}
        {work.mark && (
          <>
            <Divider />
            <FactRow
              leading={
                <GradeChip
                  isLarge
                  isHighlighted
                  text={formatResult(work.mark, assignment.maxPoints)}
                />
              }
              title={t('grade')}
              detail={work.mark.note}
            />
          </>
        )}
      </Card>
    </Section>
  );
}
