import type { Directory } from '@sis/contract/directory';
import {
  addLesson,
  createEntry,
  type TimetableOwner,
  type WeekCycle,
} from '@sis/contract/timetable';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useMutation } from '../../../sync/use-mutation.ts';
import { usePreference } from '../../../sync/use-preference.ts';
import type { Option } from '../../../ui/option-sheet.tsx';
import { SegmentedControl } from '../../../ui/segmented-control.tsx';
import { SelectField } from '../../../ui/select.tsx';
import { showToast } from '../../../ui/toast.tsx';
import type { Slot } from '../day-row.tsx';
import { keepListedIds } from '../directory-options.ts';
import { useTimetableTexts } from '../texts.ts';
import { EditorSheet } from './editor-sheet.tsx';
import { PlacementFields } from './placement-fields.tsx';
import { useEditorTexts } from './texts.ts';
import { createOneDayRecurrence } from './use-clash-check.ts';
import { usePlacementForm } from './use-placement-form.ts';

/** A class is offered its own courses, and a teacher theirs before all others. */
function listCourseOptions({ courses }: Directory, { view, id }: TimetableOwner): Option<string>[] {
  return courses
    .filter(({ classIds }) => view !== 'class' || classIds.includes(id))
    .sort(
      (left, right) => Number(right.teacherIds.includes(id)) - Number(left.teacherIds.includes(id)),
    )
    .map((course) => ({
      value: course.id,
      label: joinParts(course.subjectName, course.audienceName),
    }));
}

interface AddLessonSheetProps {
  slot: Slot;
  owner: TimetableOwner;
  directory: Directory;
  cycle: WeekCycle | null;
  onClose: () => void;
}

/** Adds a lesson for one day, or places a new permanent one. */
export function AddLessonSheet({
  slot: { date, period },
  owner,
  directory,
  cycle,
  onClose,
}: AddLessonSheetProps): ReactNode {
  const t = useEditorTexts();
  const common = useCommonTexts();
  const timetableTexts = useTimetableTexts();
  const addLessonMutation = useMutation(addLesson);
  const createEntryMutation = useMutation(createEntry);
  // A timetable is built from many permanent lessons in a row.
  const [duration = 'oneDay', setDuration] = usePreference('addedLessonDuration');
  const isPermanent = duration === 'permanent';

  const { form, clashCheck } = usePlacementForm({
    draftKey: `add/${owner.id}/${date}/${period.id}`,
    directory,
    isPermanent,
    initialValues: {
      ...createOneDayRecurrence(date),
      date,
      periodId: period.id,
      courseId: '',
      teacherIds: owner.view === 'teacher' ? [owner.id] : [],
      roomIds: owner.view === 'room' ? [owner.id] : [],
      note: '',
    },
    async onSubmit(values) {
      await (isPermanent ? createEntryMutation : addLessonMutation).mutate(values);
      showToast(common('saved'));
      onClose();
    },
  });

  function selectCourse(courseId: string): void {
    form.setValue('courseId', courseId);
    if (owner.view !== 'teacher') {
      const course = directory.courses.find(({ id }) => id === courseId);
      form.setValue('teacherIds', keepListedIds(course?.teacherIds ?? [], directory.teachers));
    }
  }

  return (
    <EditorSheet
      title={timetableTexts('addLesson')}
      form={form}
      clashCheck={clashCheck}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('duration')}
        options={[
          { value: 'oneDay', label: t('oneDay') },
          { value: 'permanent', label: t('permanent') },
        ]}
        value={duration}
        onChange={setDuration}
      />
      <SelectField
        label={t('course')}
        options={listCourseOptions(directory, owner)}
        {...form.bindField('courseId')}
        onChange={selectCourse}
      />
      <PlacementFields
        form={form}
        clashCheck={clashCheck}
        directory={directory}
        cycle={cycle}
        isPermanent={isPermanent}
      />
    </EditorSheet>
  );
}
