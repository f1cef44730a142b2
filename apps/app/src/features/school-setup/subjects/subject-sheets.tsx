import { createSubjects, deleteSubject, updateSubject } from '@sis/contract/school-courses';
import type { SchoolStructure } from '@sis/contract/school-structure';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { useMutation } from '../../../sync/use-mutation.ts';
import { ChoiceRow, SwitchRow } from '../../../ui/choice-row.tsx';
import { FormSheet, useSheetForm } from '../../../ui/form-sheet.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { DeleteButton } from '../delete-button.tsx';
import { useSetupTexts } from '../texts.ts';
import { useSubjectTexts } from './texts.ts';

const formSchema = updateSubject.input.omit(['id']);

export type Subject = SchoolStructure['subjects'][number];

/** Edits `subject`, or without one adds a subject. */
export function SubjectSheet({
  subject,
  onClose,
}: {
  subject?: Subject;
  onClose: () => void;
}): ReactNode {
  const t = useSubjectTexts();
  const setup = useSetupTexts();
  const creation = useMutation(createSubjects);
  const update = useMutation(updateSubject);
  const form = useSheetForm({
    schema: formSchema,
    initialValues: subject ?? { name: '', shortCode: '', isCompulsory: true, isArchived: false },
    save: (values) =>
      subject
        ? update.mutate({ ...values, id: subject.id })
        : creation.mutate({ subjects: [values] }),
    onClose,
  });
  return (
    <FormSheet title={subject?.name ?? t('addSubject')} form={form} onClose={onClose}>
      <TextField label={setup('name')} {...form.bindField('name')} />
      <TextField
        label={t('shortCode')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.bindField('shortCode')}
      />
      <SwitchRow
        label={t('compulsory')}
        hint={t('compulsoryHint')}
        {...form.bindField('isCompulsory')}
      />
      {subject && (
        <SwitchRow
          label={t('archived')}
          hint={t('archiveHint')}
          {...form.bindField('isArchived')}
        />
      )}
      {subject && !subject.isInUse && (
        <DeleteButton route={deleteSubject} item={subject} onDeleted={onClose} />
      )}
    </FormSheet>
  );
}

export function UsualSubjectsSheet({
  structure,
  onClose,
}: {
  structure: SchoolStructure;
  onClose: () => void;
}): ReactNode {
  const t = useSubjectTexts();
  const common = useCommonTexts();
  const suggestions = structure.suggestedSubjects.map((subject) => ({
    ...subject,
    isCompulsory: true,
  }));
  const form = useSheetForm({
    schema: createSubjects.input,
    initialValues: { subjects: suggestions },
    save: useMutation(createSubjects).mutate,
    onClose,
  });
  const { value: subjects, onChange, error } = form.bindField('subjects');
  return (
    <FormSheet
      title={t('usualSubjects')}
      submitLabel={common('add')}
      form={{ ...form, error: error ?? form.error }}
      onClose={onClose}
    >
      <View>
        {suggestions.map((subject) => (
          <ChoiceRow
            key={subject.name}
            label={`${subject.name} (${subject.shortCode})`}
            value={subjects.some(({ name }) => name === subject.name)}
            onChange={(isChosen) =>
              onChange(
                isChosen
                  ? [...subjects, subject]
                  : subjects.filter(({ name }) => name !== subject.name),
              )
            }
          />
        ))}
      </View>
    </FormSheet>
  );
}
