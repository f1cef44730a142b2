import { endEntry } from '@sis/contract/timetable';
import type { ReactNode } from 'react';
import { useMutation } from '../../../sync/use-mutation.ts';
import { DateField } from '../../../ui/date-field.tsx';
import { useForm } from '../../../ui/form.tsx';
import { EditorSheet, type LessonSheetProps } from './editor-sheet.tsx';
import { useEditorTexts } from './texts.ts';
import { useDefaultChangeDate } from './use-default-change-date.ts';

export function EndEntrySheet({ detail, onClose, onSaved }: LessonSheetProps): ReactNode {
  const t = useEditorTexts();
  const { mutate } = useMutation(endEntry);
  const form = useForm({
    schema: endEntry.input,
    initialValues: { entryId: detail.lesson.entryId, date: useDefaultChangeDate(detail) },
    async onSubmit(input) {
      await mutate(input);
      onSaved();
    },
  });
  return (
    <EditorSheet
      title={t('endEntry')}
      lesson={detail.lesson}
      form={form}
      destructiveLabel={t('remove')}
      onClose={onClose}
    >
      <DateField label={t('validFrom')} hint={t('endEntryHint')} {...form.bindField('date')} />
    </EditorSheet>
  );
}
