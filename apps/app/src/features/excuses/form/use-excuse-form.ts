import { recordPaperExcuse } from '@sis/contract/excuses';
import type { InferType } from '@sis/contract/fields';
import { storedFileSchema } from '@sis/contract/files';
import type { Input } from '@sis/contract/route';
import { useToday } from '../../../shell/school-time.ts';
import { useDraft } from '../../../sync/use-draft.ts';
import { type Form, useForm } from '../../../ui/form.tsx';

const formSchema = recordPaperExcuse.input
  .omit(['fileId'])
  .shape({ file: storedFileSchema.nullable() });

type ExcuseValues = InferType<typeof formSchema>;

export type ExcuseForm = Form<ExcuseValues>;

interface ExcuseDraft {
  values: ExcuseValues;
  /** The JSON of the values that the form opened with. */
  initialValuesKey: string;
}

interface ExcuseFormOptions {
  draftKey: string;
  studentIds: string[];
  fromDate?: string;
  toDate?: string;
  fromPeriod?: string;
  toPeriod?: string;
  onSubmit: (input: Input<typeof recordPaperExcuse>) => Promise<void>;
}

function parsePeriodNumber(text = ''): number | null {
  return /^\d+$/.test(text) ? Number(text) : null;
}

/** A draft from another day gives only its reason, so that old dates are not sent by oversight. */
function restoreDraft(
  { values, initialValuesKey }: ExcuseDraft,
  initialValues: ExcuseValues,
): ExcuseValues {
  return initialValuesKey === JSON.stringify(initialValues)
    ? values
    : { ...initialValues, reason: values.reason };
}

export function useExcuseForm({
  draftKey,
  studentIds,
  fromDate,
  toDate,
  fromPeriod,
  toPeriod,
  onSubmit,
}: ExcuseFormOptions): ExcuseForm {
  const today = useToday();
  const draft = useDraft<ExcuseDraft>(draftKey);
  const initialValues: ExcuseValues = {
    studentIds,
    fromDate: fromDate ?? today,
    toDate: toDate ?? today,
    fromPeriod: parsePeriodNumber(fromPeriod),
    toPeriod: parsePeriodNumber(toPeriod),
    reason: '',
    file: null,
    hasDoctorNote: false,
  };
  return useForm({
    schema: formSchema,
    initialValues,
    draft: {
      value: draft.value && restoreDraft(draft.value, initialValues),
      save: (values) => draft.save({ values, initialValuesKey: JSON.stringify(initialValues) }),
      discard: draft.discard,
    },
    onSubmit: ({ file, ...values }) => onSubmit({ ...values, fileId: file?.id ?? null }),
  });
}
