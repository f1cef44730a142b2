import {
  createPerson,
  type Person,
  type PersonDetails,
  personDetailsSchema,
  updatePerson,
} from '@sis/contract/people';
import type { Role } from '@sis/contract/route';
import type { ReactNode } from 'react';
import { useCommonTexts, useRoleTexts } from '../../i18n/common-texts.ts';
import { useToday } from '../../shell/school-time.ts';
import { useMutation } from '../../sync/use-mutation.ts';
import { DateField } from '../../ui/date-field.tsx';
import { FormSheet } from '../../ui/form-sheet.tsx';
import { type Form, useForm } from '../../ui/form.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { SelectField } from '../../ui/select.tsx';
import { showToast } from '../../ui/toast.tsx';
import { PersonFields } from './person-fields.tsx';
import { usePeopleTexts } from './texts.ts';
import { useDatedMutation } from './use-dated-mutation.ts';
import { useEnrollableClasses } from './use-enrollable-classes.ts';

const ROLE_ORDER: Role[] = ['student', 'parent', 'teacher', 'admin'];
const EMPTY_DETAILS = {
  givenName: '',
  familyName: '',
  email: null,
  shortCode: null,
  birthDate: null,
  sex: null,
};

interface NewPersonSheetProps {
  role?: Role;
  classId?: string;
  /** Makes the new person a parent of this student. */
  childId?: string;
  onCreated?: (userId: string) => void;
  onClose: () => void;
}

export function NewPersonSheet({
  role = 'student',
  classId,
  childId,
  onCreated,
  onClose,
}: NewPersonSheetProps): ReactNode {
  const t = usePeopleTexts();
  const roleTexts = useRoleTexts();
  const today = useToday();
  const classes = useEnrollableClasses();
  const mutate = useDatedMutation(createPerson);
  const form = useForm({
    schema: createPerson.input,
    initialValues: {
      ...EMPTY_DETAILS,
      role: childId ? 'parent' : role,
      classId,
      childId,
      startDate: classId && classes.clampToClassYear(classId, today),
    },
    async onSubmit(values) {
      const { userId } = await mutate(values);
      onClose();
      onCreated?.(userId);
    },
  });
  const isStudent = form.values.role === 'student';

  function selectClass(selectedId: string): void {
    form.setValue('classId', selectedId);
    form.setValue('startDate', classes.clampToClassYear(selectedId, today));
  }

  return (
    <FormSheet title={t(childId ? 'newParent' : 'addPerson')} form={form} onClose={onClose}>
      {!childId && (
        <SegmentedControl
          label={t('role')}
          options={ROLE_ORDER.map((value) => ({ value, label: roleTexts(value) }))}
          {...form.bindField('role')}
        />
      )}
      <PersonFields
        bindField={form.bindField as Form<PersonDetails>['bindField']}
        role={form.values.role}
      />
      {isStudent && classes.options.length > 0 && (
        <SelectField
          label={t('class')}
          options={classes.options}
          {...form.bindField('classId')}
          onChange={selectClass}
        />
      )}
      {isStudent && form.values.classId !== undefined && (
        <DateField
          label={t('startDate')}
          {...form.bindField('startDate')}
          value={form.values.startDate ?? ''}
        />
      )}
    </FormSheet>
  );
}

export interface PersonSheetProps {
  person: Person;
  onClose: () => void;
}

export function EditPersonSheet({ person, onClose }: PersonSheetProps): ReactNode {
  const t = usePeopleTexts();
  const common = useCommonTexts();
  const { mutate } = useMutation(updatePerson);
  const { givenName, familyName, email, shortCode, birthDate, sex } = person;
  const form = useForm({
    schema: personDetailsSchema,
    initialValues: { givenName, familyName, email, shortCode, birthDate, sex },
    async onSubmit(values) {
      await mutate({ ...values, userId: person.id });
      showToast(common('saved'));
      onClose();
    },
  });
  return (
    <FormSheet title={t('editPerson')} form={form} onClose={onClose}>
      <PersonFields
        bindField={form.bindField}
        role={person.role}
        signInEmail={person.signInEmail}
      />
    </FormSheet>
  );
}
