import { type Assignment, deleteAssignment } from '@sis/contract/assignments';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { useNavigator, useScreenParams } from '../../../shell/navigation.ts';
import { Screen } from '../../../shell/screen.tsx';
import { useMutation } from '../../../sync/use-mutation.ts';
import { IconButton } from '../../../ui/button.tsx';
import { useConfirm } from '../../../ui/confirm.tsx';
import { showErrorToast, showToast } from '../../../ui/toast.tsx';
import { AssignmentDetail } from '../assignment-detail.tsx';
import { useAssignmentTexts } from '../texts.ts';
import { Roster } from './roster.tsx';
import { useStaffTexts } from './texts.ts';

function ManageButtons({
  assignment,
  onDeleted,
}: {
  assignment: Assignment;
  onDeleted: () => void;
}): ReactNode {
  const { id: assignmentId, title } = assignment;
  const t = useStaffTexts();
  const common = useCommonTexts();
  const confirm = useConfirm();
  const { navigate } = useNavigator();
  const deletion = useMutation(deleteAssignment);

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deleteAssignment'),
      message: t('deleteMessage', { title }),
      confirmLabel: common('delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletion.mutate({ assignmentId });
      showToast(t('deleted'));
      onDeleted();
    }
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        label={t('editAssignment')}
        onPress={() => navigate('EditAssignment', { assignmentId })}
      />
      <IconButton
        icon={Trash}
        tone="danger"
        label={t('deleteAssignment')}
        disabled={deletion.isPending}
        onPress={() => confirmAndDelete().catch(showErrorToast)}
      />
    </>
  );
}

export function StaffDetail({
  assignmentId,
  onDeleted,
}: {
  assignmentId: string;
  onDeleted: () => void;
}): ReactNode {
  return (
    <AssignmentDetail
      assignmentId={assignmentId}
      renderActions={(assignment) =>
        assignment.canManage && <ManageButtons assignment={assignment} onDeleted={onDeleted} />
      }
    >
      {(assignment) => <Roster assignment={assignment} />}
    </AssignmentDetail>
  );
}

export function StaffAssignmentScreen(): ReactNode {
  const t = useAssignmentTexts();
  const { goBack } = useNavigator();
  const [{ assignmentId }] = useScreenParams<'Assignment'>();
  return (
    <Screen title={t('assignment')}>
      <StaffDetail assignmentId={assignmentId} onDeleted={goBack} />
    </Screen>
  );
}
