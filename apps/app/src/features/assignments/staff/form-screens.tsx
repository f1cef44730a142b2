import { createAssignment, editAssignment, getAssignment } from '@sis/contract/assignments';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useNavigator, useScreenParams } from '../../../shell/navigation.ts';
import { PendingScreen } from '../../../shell/pending-screen.tsx';
import { useMutation } from '../../../sync/use-mutation.ts';
import { useQuery } from '../../../sync/use-query.ts';
import { useIsWideLayout } from '../../../ui/theme.ts';
import { showToast } from '../../../ui/toast.tsx';
import { useDueFormatters } from '../use-due-formatters.ts';
import { AssignmentForm } from './assignment-form.tsx';
import { type AssignmentFormValues, toAssignmentDetails } from './form-values.ts';
import { useStaffTexts } from './texts.ts';
import { useCourseOptions } from './use-course-options.ts';

export function NewAssignmentScreen(): ReactNode {
  const t = useStaffTexts();
  const isWideLayout = useIsWideLayout();
  const { navigate, replace } = useNavigator();
  const [params] = useScreenParams<'NewAssignment'>();
  const query = useCourseOptions();
  const creation = useMutation(createAssignment);

  async function saveAssignment(values: AssignmentFormValues): Promise<void> {
    const { assignmentId } = await creation.mutate({
      ...toAssignmentDetails(values),
      courseId: values.courseId,
    });
    showToast(t('created'));
    if (isWideLayout) {
      navigate('Assignments', { assignmentId, filter: 'upcoming' });
    } else {
      replace('Assignment', { assignmentId });
    }
  }

  if (!query.data) {
    return <PendingScreen title={t('newAssignment')} query={query} />;
  }
  const { assignable } = query.data;
  const defaultCourse =
    assignable.length === 1
      ? assignable[0]
      : assignable.find(({ value }) => value === params.courseId);
  return (
    <AssignmentForm
      title={t('newAssignment')}
      submitLabel={t('create')}
      draftKey={`new-assignment:${defaultCourse?.value ?? ''}`}
      courseOptions={assignable}
      initialValues={{
        courseId: defaultCourse?.value ?? '',
        title: '',
        description: '',
        dueDate: '',
        dueTime: '',
        isDueChosen: false,
        requiresFile: true,
        attachment: null,
      }}
      onSubmit={saveAssignment}
    />
  );
}

export function EditAssignmentScreen(): ReactNode {
  const t = useStaffTexts();
  const common = useCommonTexts();
  const { goBack } = useNavigator();
  const { toSchoolTime } = useDueFormatters();
  const [{ assignmentId }] = useScreenParams<'EditAssignment'>();
  const query = useQuery(getAssignment, { assignmentId });
  const edit = useMutation(editAssignment);

  async function saveAssignment(values: AssignmentFormValues): Promise<void> {
    await edit.mutate({ ...toAssignmentDetails(values), assignmentId });
    showToast(common('saved'));
    goBack();
  }

  if (!query.data) {
    return <PendingScreen title={t('editAssignment')} query={query} />;
  }
  const { courseId, title, description, requiresFile, attachment, dueAt } = query.data;
  const { date: dueDate, time: dueTime } = toSchoolTime(dueAt);
  return (
    <AssignmentForm
      // Replaces cached initial values when a fresh response differs from them.
      key={JSON.stringify([title, description, dueAt, requiresFile, attachment?.id])}
      title={t('editAssignment')}
      subtitle={joinParts(query.data.subjectName, query.data.audienceName)}
      submitLabel={common('save')}
      draftKey={`edit-assignment:${assignmentId}`}
      initialValues={{
        courseId,
        title,
        description,
        dueDate,
        dueTime,
        isDueChosen: true,
        requiresFile,
        attachment,
      }}
      onSubmit={saveAssignment}
    />
  );
}
