import { submitExcuse } from '@sis/contract/excuses';
import { getAbsenceNotices } from '@sis/contract/excuses-absence';
import { getAbsenceRules } from '@sis/rules/absence-rules';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { ChildSwitcher, SelectedStudentView } from '../../../shell/child-switcher.tsx';
import { useNavigator, useScreenParams } from '../../../shell/navigation.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { useCurrentSemester } from '../../../shell/school-time.ts';
import { Screen } from '../../../shell/screen.tsx';
import { useMutation } from '../../../sync/use-mutation.ts';
import { useQuery } from '../../../sync/use-query.ts';
import { Banner } from '../../../ui/banner.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { showToast } from '../../../ui/toast.tsx';
import { useCanSubmitExcuse } from '../permissions.ts';
import { useExcuseTexts } from '../texts.ts';
import { DaysCard, ReasonCard, SubmitFooter } from './excuse-fields.tsx';
import { useExcuseFormTexts } from './texts.ts';
import { useExcuseForm } from './use-excuse-form.ts';

function NewExcuseForm({ studentId }: { studentId: string }): ReactNode {
  const t = useExcuseFormTexts();
  const excuseTexts = useExcuseTexts();
  const { navigate } = useNavigator();
  const [{ fromDate, toDate }] = useScreenParams<'NewExcuse'>();
  const { excuseDeadlineDays } = getAbsenceRules(useProfile().school.country);
  const notices = useQuery(getAbsenceNotices, { studentId, semesterId: useCurrentSemester().id });
  const { mutate } = useMutation(submitExcuse);
  const form = useExcuseForm({
    draftKey: `excuse:${studentId}`,
    studentIds: [studentId],
    fromDate,
    toDate,
    async onSubmit(input) {
      await mutate(input);
      showToast(t('sent'));
      navigate('Attendance', { view: 'excuses' });
    },
  });
  return (
    <Screen
      title={excuseTexts('excuse')}
      headerRight={<ChildSwitcher />}
      footer={<SubmitFooter form={form} label={t('send')} />}
    >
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
  const { selectedStudent } = useProfile();
  const canSubmit = useCanSubmitExcuse();
  if (canSubmit && selectedStudent) {
    return <NewExcuseForm key={selectedStudent.id} studentId={selectedStudent.id} />;
  }
  return (
    <Screen title={excuseTexts('excuse')}>
      <SelectedStudentView>
        {() => <EmptyState icon={Users} title={t('minorTitle')} message={t('minorMessage')} />}
      </SelectedStudentView>
    </Screen>
  );
}
