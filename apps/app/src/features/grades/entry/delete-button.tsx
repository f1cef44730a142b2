import type { CourseStudent, GradedCourse } from '@sis/contract/grades';
import { EMPTY_MARK } from '@sis/rules/grades';
import { formatRosterName } from '@sis/rules/names';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { useNavigator } from '../../../shell/navigation.ts';
import type { SubmitOutcome } from '../../../sync/submit-command.ts';
import { IconButton } from '../../../ui/button.tsx';
import { showErrorToast, showToast } from '../../../ui/toast.tsx';
import { useConfirmedAction } from '../../../ui/use-confirmed-action.ts';
import type { Column } from '../columns.ts';
import { useGradeTexts } from '../texts.ts';
import { useGradeCommands } from '../use-grade-commands.ts';
import { useGradeFormatters } from '../use-grade-formatters.ts';
import { useEntryTexts } from './texts.ts';

interface DeleteButtonProps {
  course: GradedCourse;
  column: Column;
  /** Whose grade is deleted. Without a student, the whole column is. */
  student: CourseStudent | undefined;
  onDeleted: () => void;
}

export function DeleteButton({ course, column, student, onDeleted }: DeleteButtonProps): ReactNode {
  const t = useEntryTexts();
  const gradeTexts = useGradeTexts();
  const common = useCommonTexts();
  const runConfirmedAction = useConfirmedAction();
  const { goBack } = useNavigator();
  const { formatName } = useGradeFormatters();
  const commands = useGradeCommands(course);
  const [isDeleting, setIsDeleting] = useState(false);
  const seenGrade = student && column.gradesByStudent.get(student.id);

  async function awaitDeletion(deletion: Promise<SubmitOutcome>): Promise<void> {
    setIsDeleting(true);
    try {
      const status = await deletion;
      showToast(
        status === 'sent' ? gradeTexts('deleted') : common('pending'),
        status === 'sent' ? 'success' : 'info',
      );
      onDeleted();
      goBack();
    } catch (error) {
      showErrorToast(error);
      setIsDeleting(false);
    }
  }

  function deleteColumn(): Promise<void> {
    return runConfirmedAction({
      label: common('delete'),
      title: t('deleteColumnTitle'),
      message: t('deleteColumnMessage', {
        name: formatName(column),
        grades: gradeTexts('gradeCount', { count: column.gradesByStudent.size }),
      }),
      isDestructive: true,
      run: () => awaitDeletion(commands.deleteColumn(column)),
    });
  }

  if (!student) {
    return (
      <IconButton
        icon={Trash}
        tone="danger"
        label={t('deleteColumn')}
        disabled={isDeleting}
        onPress={deleteColumn}
      />
    );
  }
  if (!seenGrade) {
    return null;
  }

  const changes = [
    { studentId: student.id, studentName: formatRosterName(student), seenGrade, mark: EMPTY_MARK },
  ];
  async function deleteGrade(): Promise<void> {
    if (await commands.confirmDeletions(changes)) {
      await awaitDeletion(commands.updateColumn(column, changes));
    }
  }
  return (
    <IconButton
      icon={Trash}
      tone="danger"
      label={t('deleteGrade')}
      disabled={isDeleting}
      onPress={deleteGrade}
    />
  );
}
