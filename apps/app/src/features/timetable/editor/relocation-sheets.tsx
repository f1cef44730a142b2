import type { Directory } from '@sis/contract/directory';
import { getLessonId, type ResolvedLesson } from '@sis/contract/lessons';
import { type LessonDetail, moveLesson, replaceEntry } from '@sis/contract/timetable';
import type { ReactNode } from 'react';
import { useFormatters } from '../../../i18n/format.ts';
import { useMutation } from '../../../sync/use-mutation.ts';
import { keepListedIds } from '../directory-options.ts';
import { EditorSheet, type LessonSheetProps } from './editor-sheet.tsx';
import { PlacementFields } from './placement-fields.tsx';
import { useEditorTexts } from './texts.ts';
import { useDefaultChangeDate } from './use-default-change-date.ts';
import { type PlacementValues, usePlacementForm } from './use-placement-form.ts';

function getInitialValues(
  { lesson, entry }: LessonDetail,
  { teachers, rooms }: Pick<ResolvedLesson, 'teachers' | 'rooms'>,
  directory: Directory,
): PlacementValues {
  const teacherIds = teachers.map(({ id }) => id);
  const roomIds = rooms.map(({ id }) => id);
  return {
    ...entry,
    courseId: lesson.courseId,
    date: lesson.date,
    periodId: lesson.period.id,
    teacherIds: keepListedIds(teacherIds, directory.teachers),
    roomIds: keepListedIds(roomIds, directory.rooms),
    note: lesson.changeNote,
  };
}

export function MoveLessonSheet({
  detail,
  directory,
  onClose,
  onSaved,
}: LessonSheetProps): ReactNode {
  const t = useEditorTexts();
  const { mutate } = useMutation(moveLesson);
  const { lesson, cycle } = detail;
  const placement = usePlacementForm({
    draftKey: `move/${getLessonId(lesson)}`,
    directory,
    isPermanent: false,
    original: detail,
    initialValues: getInitialValues(detail, lesson, directory),
    async onSubmit(values) {
      await mutate({ ...values, entryId: lesson.entryId, originalDate: lesson.date });
      onSaved();
    },
  });
  return (
    <EditorSheet {...placement} title={t('moveLesson')} lesson={lesson} onClose={onClose}>
      <PlacementFields {...placement} directory={directory} cycle={cycle} isPermanent={false} />
    </EditorSheet>
  );
}

export function ReplaceEntrySheet({
  detail,
  directory,
  onClose,
  onSaved,
}: LessonSheetProps): ReactNode {
  const t = useEditorTexts();
  const { formatDate } = useFormatters();
  const { mutate } = useMutation(replaceEntry);
  const { lesson, cycle } = detail;
  const regular = { teachers: lesson.regularTeachers, rooms: lesson.regularRooms };
  const placement = usePlacementForm({
    draftKey: `replace/${getLessonId(lesson)}`,
    directory,
    isPermanent: true,
    original: detail,
    initialValues: {
      ...getInitialValues(detail, regular, directory),
      date: useDefaultChangeDate(detail),
    },
    async onSubmit(values) {
      const { droppedChangeDates } = await mutate({ ...values, entryId: lesson.entryId });
      const dates = droppedChangeDates.map((date) => formatDate(date, 'dayMonth')).join(', ');
      onSaved(dates ? t('droppedChanges', { dates }) : undefined);
    },
  });
  return (
    <EditorSheet {...placement} title={t('replaceEntry')} lesson={lesson} onClose={onClose}>
      <PlacementFields
        {...placement}
        directory={directory}
        cycle={cycle}
        isPermanent
        dateHint={t('carryHint')}
      />
    </EditorSheet>
  );
}
