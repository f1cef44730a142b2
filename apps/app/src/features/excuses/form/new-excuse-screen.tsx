import { submitExcuse } from '@sis/contract/excuses';
import { getAbsenceNotices } from '@sis/contract/excuses-absence';
import { getAbsenceRules } from '@sis/rules/absence-rules';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { ChildSwitcher, NoChildState } from '../../../shell/child-switcher.tsx';
import { useNavigator, useScreenParams } from '../../../shell/navigation.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { useCurrentSemester } from '../../../shell/school-time.ts';
import { Screen } from '../../../shell/screen.tsx';
import { useMutation } from '../../../sync/use-mutation.ts';
import { useQuery } from '../../../sync/use-query.ts';
import { Banner } from '../../../ui/banner.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { SubmitFooter } from '../../../ui/submit-footer.tsx';
import { showToast } from '../../../ui/toast.tsx';
import { useCanSubmitExcuse } from '../permissions.ts';
import { useExcuseTexts } from '../texts.ts';
import { ChildrenCard } from './children-card.tsx';
import { DaysCard } from './days-card.tsx';
import { ReasonCard } from './reason-card.tsx';
import { useExcuseFormTexts } from './texts.ts';
import { useExcuseForm } from './use-excuse-form.ts';

function NewExcuseForm({ studentIds }: { studentIds: string[] }): ReactNode {
  const t = useExcuseFormTexts();
  const excuseTexts = useExcuseTexts();
  const { navigate } = useNavigator();
  const [params] = useScreenParams<'NewExcuse'>();
  const { school, students, selectStudent } = useProfile();
  const { id: semesterId } = useCurrentSemester();
  const { excuseDeadlineDays } = getAbsenceRules(school.country);
  const { mutate } = useMutation(submitExcuse);
  const form = useExcuseForm({
    ...params,
    draftKey: `excuse:${studentIds.join(',')}`,
    studentIds,
    async onSubmit(input) {
      await mutate(input);
      showToast(t('sent'));
      openExcuseList();
    },
  });
  const [studentId] = form.values.studentIds;
  const notices = useQuery(getAbsenceNotices, studentId ? { studentId, semesterId } : null);
  const hasSeveralChildren = students.length > 1;

  function openExcuseList(): void {
    if (studentId) {
      selectStudent(studentId);
    }
    navigate('Attendance', { view: 'excuses' });
  }

  return (
    <Screen
      title={excuseTexts('excuse')}
      headerRight={!hasSeveralChildren && <ChildSwitcher />}
      footer={<SubmitFooter form={form} label={t('send')} />}
    >
      {hasSeveralChildren && <ChildrenCard form={form} />}
      <DaysCard form={form} suggestedRange={notices.data?.absenceToExcuse} />
      <ReasonCard form={form} />
      {excuseDeadlineDays !== null && (
        <Banner message={t('deadline', { days: excuseDeadlineDays })} />
      )}
    </Screen>
  );
}

export function NewExcuseScreen(): ReactNode {
  const t = useExcuseFormTexts();
  const excuseTexts = useExcuseTexts();
  const { students, selectedStudent } = useProfile();
  const [params] = useScreenParams<'NewExcuse'>();
  const canSubmit = useCanSubmitExcuse();
  const requestedIds = students.map(({ id }) => id).filter((id) => params.studentIds?.includes(id));
  if (canSubmit && selectedStudent) {
    const studentIds = requestedIds.length > 0 ? requestedIds : [selectedStudent.id];
    return <NewExcuseForm key={studentIds.join(',')} studentIds={studentIds} />;
  }
  return (
    <Screen title={excuseTexts('excuse')}>
      {selectedStudent ? (
        <EmptyState icon={Users} title={t('minorTitle')} message={t('minorMessage')} />
      ) : (
        <NoChildState />
      )}
    </Screen>
  );
}
