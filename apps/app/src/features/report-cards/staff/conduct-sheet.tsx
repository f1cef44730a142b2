import { type ClassResults, saveConduct } from '@sis/contract/report-cards';
import { type ConductRecord, conductSchema } from '@sis/contract/report-cards-schemas';
import { formatRosterName } from '@sis/rules/names';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { useMutation } from '../../../sync/use-mutation.ts';
import { Button } from '../../../ui/button.tsx';
import { useConfirm } from '../../../ui/confirm.tsx';
import { FormError, useForm } from '../../../ui/form.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { ResultSummary } from '../report-card-view.tsx';
import { ConductField, MeasuresField } from './conduct-fields.tsx';
import { useStaffTexts } from './texts.ts';

interface ConductSheetProps {
  semesterId: string;
  student: ClassResults['students'][number];
  onClose: () => void;
}

export function ConductSheet({ semesterId, student, onClose }: ConductSheetProps): ReactNode {
  const t = useStaffTexts();
  const common = useCommonTexts();
  const confirm = useConfirm();
  const { mutate } = useMutation(saveConduct);
  const initialValues: ConductRecord = {
    conduct: student.conduct,
    measures: student.measures.map(({ kind, reason }) => ({ kind, reason })),
  };
  const form = useForm({
    schema: conductSchema,
    initialValues,
    async onSubmit(values) {
      await mutate({ semesterId, studentId: student.id, ...values });
      onClose();
    },
  });

  async function requestClose(): Promise<void> {
    const question = {
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      isDestructive: true,
    };
    if (!form.isDirty || (await confirm(question))) {
      onClose();
    }
  }

  return (
    <Sheet
      title={formatRosterName(student)}
      subtitle={t('hiddenFromFamilies')}
      onClose={requestClose}
      footer={<Button label={common('save')} isBusy={form.isSubmitting} onPress={form.submit} />}
    >
      <FormError message={form.error} />
      <ResultSummary content={student} />
      <ConductField {...form.bindField('conduct')} />
      <MeasuresField {...form.bindField('measures')} />
    </Sheet>
  );
}
