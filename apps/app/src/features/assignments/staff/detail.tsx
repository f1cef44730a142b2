import { type Assignment, deleteAssignment } from '@sis/contract/assignments';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { useNavigator, useScreenParams } from '../../../shell/navigation.ts';
import { Screen } from '../../../shell/screen.tsx';
import { useMutation } from '../../../sync/use-mutation.ts';
import { IconButton } from '../../../ui/button.tsx';
import { useConfirmedAction } from '../../../ui/use-confirmed-action.ts';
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
  const runConfirmedAction = useConfirmedAction();
  const { navigate } = useNavigator();
  const deletion = useMutation(deleteAssignment);

  function confirmAndDelete(): Promise<void> {
    return runConfirmedAction({
      label: common('delete'),
      title: t('deleteAssignment'),
      message: t('deleteMessage', { title }),
      isDestructive: true,
      successMessage: t('deleted'),
      run: () => deletion.mutate({ assignmentId }).then(onDeleted),
    });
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
        onPress={confirmAndDelete}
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
