import { type ClassResults, saveConduct } from '@sis/contract/report-cards';
import { type ConductRecord, conductSchema } from '@sis/contract/report-cards-schemas';
import { formatRosterName } from '@sis/rules/names';
import type { ReactNode } from 'react';
import { useMutation } from '../../../sync/use-mutation.ts';
import { FormSheet } from '../../../ui/form-sheet.tsx';
import { useForm } from '../../../ui/form.tsx';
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

  return (
    <FormSheet
      title={formatRosterName(student)}
      subtitle={t('hiddenFromFamilies')}
      form={form}
      onClose={onClose}
    >
      <ResultSummary content={student} />
      <ConductField {...form.bindField('conduct')} />
      <MeasuresField {...form.bindField('measures')} />
    </FormSheet>
  );
}
