import { submitExcuse } from '@sis/contract/excuses';
import type { ReactNode } from 'react';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useNavigator, useScreenParams } from '../../../shell/navigation.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { Screen } from '../../../shell/screen.tsx';
import { useMutation } from '../../../sync/use-mutation.ts';
import { Card } from '../../../ui/card.tsx';
import { ChoiceRow } from '../../../ui/choice-row.tsx';
import { FieldFrame } from '../../../ui/field.tsx';
import { showToast } from '../../../ui/toast.tsx';
import { DaysCard, ReasonCard, SubmitFooter } from '../../excuses/form/excuse-fields.tsx';
import { useExcuseFormTexts } from '../../excuses/form/texts.ts';
import { useExcuseForm } from '../../excuses/form/use-excuse-form.ts';
import { useAgendaTexts } from '../texts.ts';

export function ExcuseChildrenScreen(): ReactNode {
  const t = useAgendaTexts();
  const formTexts = useExcuseFormTexts();
  const { goBack } = useNavigator();
  const { students, selectedStudent } = useProfile();
  const [params] = useScreenParams<'ExcuseChildren'>();
  const { mutate } = useMutation(submitExcuse);
  const childIds = students.map(({ id }) => id);
  const requestedIds = params.studentIds?.split(',') ?? [selectedStudent?.id];
  const form = useExcuseForm({
    ...params,
    draftKey: 'excuse:children',
    studentIds: childIds.filter((id) => requestedIds.includes(id)),
    async onSubmit(input) {
      await mutate(input);
      showToast(formTexts('sent'));
      goBack();
    },
  });
  const { value: selectedIds, onChange, error } = form.bindField('studentIds');

  function setChildSelected(childId: string, isSelected: boolean): void {
    onChange(childIds.filter((id) => (id === childId ? isSelected : selectedIds.includes(id))));
  }

  return (
    <Screen
      title={t('excuseAbsence')}
      footer={<SubmitFooter form={form} label={formTexts('send')} />}
    >
      <Card>
        <FieldFrame label={t('whoToExcuse')} error={error}>
          {students.map(({ id, givenName, className }) => (
            <ChoiceRow
              key={id}
              label={joinParts(givenName, className)}
              value={selectedIds.includes(id)}
              onChange={(isSelected) => setChildSelected(id, isSelected)}
            />
          ))}
        </FieldFrame>
      </Card>
      <DaysCard form={form} />
      <ReasonCard form={form} />
    </Screen>
  );
}
