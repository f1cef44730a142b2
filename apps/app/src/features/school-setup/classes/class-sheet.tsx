import { createClass, deleteClass, updateClass } from '@sis/contract/school-classes';
import {
  classSchema,
  type SchoolStructure,
  type StructureClass,
} from '@sis/contract/school-structure';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../shell/navigation.ts';
import { useMutation } from '../../../sync/use-mutation.ts';
import { FormSheet, useSheetForm } from '../../../ui/form-sheet.tsx';
import { NumberField, TextField } from '../../../ui/text-field.tsx';
import { DeleteButton } from '../delete-button.tsx';
import { useSetupTexts } from '../texts.ts';
import { ClassTeacherField } from './class-teacher-field.tsx';
import { useClassTexts } from './texts.ts';

interface ClassSheetProps {
  structure: SchoolStructure;
  /** Undefined adds a class. */
  schoolClass?: StructureClass;
  onClose: () => void;
}

export function ClassSheet({ structure, schoolClass, onClose }: ClassSheetProps): ReactNode {
  const t = useClassTexts();
  const setup = useSetupTexts();
  const { goBack } = useNavigator();
  const creation = useMutation(createClass);
  const update = useMutation(updateClass);
  const form = useSheetForm({
    schema: classSchema,
    initialValues: schoolClass ?? { name: '', yearLevel: null, classTeacherId: null },
    save: (values) =>
      schoolClass
        ? update.mutate({ ...values, id: schoolClass.id })
        : creation.mutate({ ...values, schoolYearId: structure.year.id }),
    onClose,
  });
  return (
    <FormSheet title={t(schoolClass ? 'editClass' : 'addClass')} form={form} onClose={onClose}>
      <TextField
        label={setup('name')}
        placeholder="1.A"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.bindField('name')}
      />
      <ClassTeacherField structure={structure} {...form.bindField('classTeacherId')} />
      <NumberField
        label={setup('yearLevel')}
        inputMode="numeric"
        hint={schoolClass ? undefined : t('yearLevelHint')}
        {...form.bindField('yearLevel')}
      />
      {schoolClass && <DeleteButton route={deleteClass} item={schoolClass} onDeleted={goBack} />}
    </FormSheet>
  );
}
