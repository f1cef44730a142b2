import {
  createStudentGroup,
  deleteStudentGroup,
  groupSchema,
  renameStudentGroup,
} from '@sis/contract/school-classes';
import type { SchoolStructure, StructureGroup } from '@sis/contract/school-structure';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../shell/navigation.ts';
import { useMutation } from '../../../sync/use-mutation.ts';
import { FormSheet, useSheetForm } from '../../../ui/form-sheet.tsx';
import { SelectField } from '../../../ui/select.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { toNamedOption } from '../../timetable/directory-options.ts';
import { DeleteButton } from '../delete-button.tsx';
import { useSetupTexts } from '../texts.ts';
import { useClassTexts } from './texts.ts';

interface GroupSheetProps {
  structure: SchoolStructure;
  /** Undefined adds a group and then opens it, to choose its members. */
  group?: StructureGroup;
  /** The class that is proposed for a new group. */
  classId?: string;
  onClose: () => void;
}

export function GroupSheet({ structure, group, classId, onClose }: GroupSheetProps): ReactNode {
  const t = useClassTexts();
  const setup = useSetupTexts();
  const { navigate, goBack } = useNavigator();
  const creation = useMutation(createStudentGroup);
  const renaming = useMutation(renameStudentGroup);
  const schoolYearId = structure.year.id;
  const form = useSheetForm({
    schema: groupSchema,
    initialValues: group ?? { name: '', classId: classId ?? structure.classes[0]?.id ?? null },
    async save(values) {
      if (group) {
        await renaming.mutate({ id: group.id, name: values.name });
      } else {
        const { id } = await creation.mutate({ ...values, schoolYearId });
        navigate('GroupSetup', { schoolYearId, groupId: id });
      }
    },
    onClose,
  });
  return (
    <FormSheet title={t(group ? 'editGroup' : 'addGroup')} form={form} onClose={onClose}>
      <TextField
        label={setup('name')}
        placeholder="AJ1"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.bindField('name')}
      />
      {group ? (
        <DeleteButton route={deleteStudentGroup} item={group} onDeleted={goBack} />
      ) : (
        <SelectField
          label={setup('class')}
          options={[
            { value: '', label: t('severalClasses') },
            ...structure.classes.map(toNamedOption),
          ]}
          error={form.bindField('classId').error}
          value={form.values.classId ?? ''}
          onChange={(value) => form.setValue('classId', value || null)}
        />
      )}
    </FormSheet>
  );
}
