import { listClassStudents } from '@sis/contract/directory';
import { recordPaperExcuse } from '@sis/contract/excuses';
import { formatRosterName } from '@sis/rules/names';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { useNavigator, useScreenParams } from '../../../shell/navigation.ts';
import { useToday } from '../../../shell/school-time.ts';
import { Screen } from '../../../shell/screen.tsx';
import { QueryView } from '../../../sync/query-view.tsx';
import { useMutation } from '../../../sync/use-mutation.ts';
import { useQuery } from '../../../sync/use-query.ts';
import { Card } from '../../../ui/card.tsx';
import { ChoiceRow } from '../../../ui/choice-row.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import type { Option } from '../../../ui/option-sheet.tsx';
import { MultiSelectField, SelectPill } from '../../../ui/select.tsx';
import { SubmitFooter } from '../../../ui/submit-footer.tsx';
import { showToast } from '../../../ui/toast.tsx';
import { useExcuseTexts } from '../texts.ts';
import { useClassOptions } from '../use-class-options.ts';
import { DaysCard } from './days-card.tsx';
import { ReasonCard } from './reason-card.tsx';
import { useExcuseFormTexts } from './texts.ts';
import { useExcuseForm } from './use-excuse-form.ts';

interface PaperExcuseFormProps {
  classId: string;
  classOptions: Option<string>[];
}

function PaperExcuseForm({ classId, classOptions }: PaperExcuseFormProps): ReactNode {
  const t = useExcuseFormTexts();
  const excuseTexts = useExcuseTexts();
  const common = useCommonTexts();
  const { goBack } = useNavigator();
  const [{ studentId }, setParams] = useScreenParams<'PaperExcuse'>();
  const roster = useQuery(listClassStudents, { classId, date: useToday() });
  const { mutate } = useMutation(recordPaperExcuse);
  const form = useExcuseForm({
    draftKey: `paper-excuse:${studentId ?? classId}`,
    studentIds: studentId ? [studentId] : [],
    async onSubmit(input) {
      await mutate(input);
      showToast(common('saved'));
      goBack();
    },
  });
  return (
    <Screen
      title={t('paperExcuse')}
      headerRight={
        classOptions.length > 1 && (
          <SelectPill
            label={excuseTexts('class')}
            options={classOptions}
            value={classId}
            onChange={(newClassId) => setParams({ classId: newClassId, studentId: undefined })}
          />
        )
      }
      footer={<SubmitFooter form={form} label={t('record')} />}
    >
      <Card>
        <QueryView query={roster}>
          {({ students }) => (
            <MultiSelectField
              label={t('students')}
              options={students.map((student) => ({
                value: student.id,
                label: formatRosterName(student),
              }))}
              {...form.bindField('studentIds')}
            />
          )}
        </QueryView>
      </Card>
      <DaysCard form={form} />
      <ReasonCard form={form}>
        <ChoiceRow label={excuseTexts('paperDoctorNote')} {...form.bindField('hasDoctorNote')} />
      </ReasonCard>
    </Screen>
  );
}

export function PaperExcuseScreen(): ReactNode {
  const t = useExcuseFormTexts();
  const [params] = useScreenParams<'PaperExcuse'>();
  const query = useClassOptions();
  const classOptions = query.data ?? [];
  const classId = params.classId ?? classOptions[0]?.value;
  if (classId) {
    return <PaperExcuseForm key={classId} classId={classId} classOptions={classOptions} />;
  }
  return (
    <Screen title={t('paperExcuse')}>
      <QueryView query={query}>
        {() => <EmptyState icon={Users} title={t('noClassTitle')} message={t('noClassMessage')} />}
      </QueryView>
    </Screen>
  );
}
