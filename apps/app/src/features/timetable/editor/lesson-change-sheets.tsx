import type { ResolvedLesson } from '@sis/contract/lessons';
import type { Input } from '@sis/contract/route';
import { changeLesson } from '@sis/contract/timetable';
import type { ReactNode } from 'react';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useDraft } from '../../../sync/use-draft.ts';
import { useMutation } from '../../../sync/use-mutation.ts';
import { type Form, useForm } from '../../../ui/form.tsx';
import type { Option } from '../../../ui/option-sheet.tsx';
import type { FieldProps } from '../../../ui/field.tsx';
import { SelectField } from '../../../ui/select.tsx';
import { joinNames } from '../labels.ts';
import { useTimetableTexts } from '../texts.ts';
import { EditorSheet, type LessonSheetProps } from './editor-sheet.tsx';
import { NoteField } from './note-field.tsx';
import { useEditorTexts } from './texts.ts';
import { createOneDayRecurrence, useClashCheck } from './use-clash-check.ts';

const UNCHANGED = 'unchanged';

function useLessonChangeForm(
  lesson: ResolvedLesson,
  kind: 'cancellation' | 'substitution',
  onSaved: () => void,
): Form<Input<typeof changeLesson>> {
  const { mutate } = useMutation(changeLesson);
  const { entryId, date } = lesson;
  return useForm({
    schema: changeLesson.input,
    draft: useDraft<Input<typeof changeLesson>>(`timetable/${kind}/${entryId}/${date}`),
    initialValues: {
      entryId,
      date,
      isCancelled: kind === 'cancellation',
      substituteTeacherId: lesson.hasSubstitute ? (lesson.teachers[0]?.id ?? null) : null,
      roomId: lesson.hasRoomChange ? (lesson.rooms[0]?.id ?? null) : null,
      note: lesson.changeNote,
    },
    async onSubmit(input) {
      await mutate(input);
      onSaved();
    },
  });
}

interface ReplacementFieldProps extends FieldProps<string | null> {
  options: Option<string>[];
  /** The regular teachers or rooms, for which the value is null. */
  regular: { id: string; name: string }[];
}

function ReplacementField({
  options,
  regular,
  value,
  onChange,
  ...props
}: ReplacementFieldProps): ReactNode {
  const t = useEditorTexts();
  const soleRegularId = regular.length === 1 ? regular[0]?.id : undefined;
  return (
    <SelectField
      {...props}
      options={[
        { value: UNCHANGED, label: joinParts(t('unchanged'), joinNames(regular)) },
        ...options.filter((option) => option.value !== soleRegularId),
      ]}
      value={value ?? UNCHANGED}
      onChange={(id) => onChange(id === UNCHANGED ? null : id)}
    />
  );
}

export function SubstitutionSheet({
  detail: { lesson },
  directory,
  onClose,
  onSaved,
}: LessonSheetProps): ReactNode {
  const t = useEditorTexts();
  const timetableTexts = useTimetableTexts();
  const form = useLessonChangeForm(lesson, 'substitution', onSaved);
  const { substituteTeacherId, roomId } = form.values;
  const clashCheck = useClashCheck(
    directory,
    {
      ...createOneDayRecurrence(lesson.date),
      courseId: lesson.courseId,
      periodId: lesson.period.id,
      ignoredEntryId: lesson.entryId,
    },
    {
      teacherIds: substituteTeacherId
        ? [substituteTeacherId]
        : lesson.regularTeachers.map(({ id }) => id),
      roomIds: roomId ? [roomId] : lesson.regularRooms.map(({ id }) => id),
    },
  );
  return (
    <EditorSheet
      title={t('substituteOrRoom')}
      lesson={lesson}
      form={form}
      clashCheck={clashCheck}
      onClose={onClose}
    >
      <ReplacementField
        label={t('substituteTeacher')}
        options={clashCheck.teacherOptions}
        regular={lesson.regularTeachers}
        {...form.bindField('substituteTeacherId')}
      />
      <ReplacementField
        label={timetableTexts('room')}
        options={clashCheck.roomOptions}
        regular={lesson.regularRooms}
        {...form.bindField('roomId')}
      />
      <NoteField {...form.bindField('note')} />
    </EditorSheet>
  );
}

export function CancellationSheet({
  detail: { lesson },
  onClose,
  onSaved,
}: LessonSheetProps): ReactNode {
  const t = useEditorTexts();
  const form = useLessonChangeForm(lesson, 'cancellation', onSaved);
  return (
    <EditorSheet title={t('cancelLesson')} lesson={lesson} form={form} onClose={onClose}>
      <NoteField {...form.bindField('note')} />
    </EditorSheet>
  );
}
