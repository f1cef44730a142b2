import { createCourses, deleteCourse, endCourse, updateCourse } from '@sis/contract/school-courses';
import type { SchoolStructure, StructureCourse } from '@sis/contract/school-structure';
import { type ReactNode, useState } from 'react';
import { useMutation } from '../../../sync/use-mutation.ts';
import { Button } from '../../../ui/button.tsx';
import { ChoiceRow } from '../../../ui/choice-row.tsx';
import { DateField } from '../../../ui/date-field.tsx';
import { FormSheet, useSheetForm } from '../../../ui/form-sheet.tsx';
import { MultiSelectField } from '../../../ui/select.tsx';
import { toNamedOption } from '../../timetable/directory-options.ts';
import { DeleteButton } from '../delete-button.tsx';
import { listTeacherOptions, useValidityFormatter } from '../labels.ts';
import { useSetupTexts } from '../texts.ts';
import { AudienceField } from './audience-field.tsx';
import { useSubjectTexts } from './texts.ts';

interface CourseSheetProps {
  structure: SchoolStructure;
  course: StructureCourse;
  onClose: () => void;
}

export function listCurrentTeachers(
  { date }: SchoolStructure,
  { teachers }: StructureCourse,
): StructureCourse['teachers'] {
  return teachers.filter(
    ({ validFrom, validTo }) => validFrom <= date && date <= (validTo ?? date),
  );
}

export function NewCourseSheet({
  structure,
  classId,
  onClose,
}: Omit<CourseSheetProps, 'course'> & { classId?: string }): ReactNode {
  const t = useSubjectTexts();
  const form = useSheetForm({
    schema: createCourses.input,
    initialValues: {
      schoolYearId: structure.year.id,
      subjectIds: [],
      audiences: classId ? [{ classId, groupId: null }] : [],
      teacherIds: [],
    },
    save: useMutation(createCourses).mutate,
    onClose,
  });
  const subjectOptions = structure.subjects
    .filter(({ isArchived }) => !isArchived)
    .map(toNamedOption);
  return (
    <FormSheet title={t('addCourse')} form={form} onClose={onClose}>
      <AudienceField structure={structure} {...form.bindField('audiences')} />
      <MultiSelectField
        label={t('subjects')}
        hint={t('subjectsHint')}
        options={subjectOptions}
        {...form.bindField('subjectIds')}
      />
      <MultiSelectField
        label={t('teachers')}
        options={listTeacherOptions(structure, [])}
        {...form.bindField('teacherIds')}
      />
    </FormSheet>
  );
}

function EndCourseSheet({
  structure,
  course,
  onClose,
  onEnded,
}: CourseSheetProps & { onEnded: () => void }): ReactNode {
  const t = useSubjectTexts();
  const form = useSheetForm({
    schema: endCourse.input,
    initialValues: { id: course.id, date: structure.date },
    save: useMutation(endCourse).mutate,
    onClose: onEnded,
  });
  return (
    <FormSheet title={t('endCourse')} submitLabel={t('endCourse')} form={form} onClose={onClose}>
      <DateField label={t('endDate')} hint={t('endDateHint')} {...form.bindField('date')} />
    </FormSheet>
  );
}

export function CourseSheet({ structure, course, onClose }: CourseSheetProps): ReactNode {
  const t = useSubjectTexts();
  const setup = useSetupTexts();
  const formatValidity = useValidityFormatter(structure.year);
  const { mutate } = useMutation(updateCourse);
  const [isEnding, setIsEnding] = useState(false);
  const [isTeacherChanging, setIsTeacherChanging] = useState(course.hasRemovedTeacher);
  const teacherIds = listCurrentTeachers(structure, course).map(({ id }) => id);
  const form = useSheetForm({
    schema: updateCourse.input,
    initialValues: {
      id: course.id,
      date: structure.date,
      audiences: course.audiences,
      teacherIds,
      allowsClashes: false,
    },
    save: mutate,
    onClose,
  });
  const teacherHistory = course.teachers
    .filter(formatValidity)
    .map((teacher) => `${teacher.name} ${formatValidity(teacher)}`);

  function changeTeachers(ids: string[]): void {
    form.setValue('teacherIds', ids);
    setIsTeacherChanging(true);
  }

  return (
    <FormSheet
      title={course.subjectName}
      subtitle={course.audienceName}
      form={form}
      onClose={onClose}
    >
      <AudienceField structure={structure} {...form.bindField('audiences')} />
      <MultiSelectField
        label={t('teachers')}
        hint={teacherHistory.join(', ')}
        options={listTeacherOptions(structure, teacherIds)}
        {...form.bindField('teacherIds')}
        onChange={changeTeachers}
      />
      {isTeacherChanging && (
        <DateField
          label={setup('changeDate')}
          hint={t('teacherChangeHint')}
          {...form.bindField('date')}
        />
      )}
      {isTeacherChanging && course.isTimetabled && (
        <ChoiceRow label={t('allowsClashes')} {...form.bindField('allowsClashes')} />
      )}
      {course.isTimetabled && (
        <Button
          variant="soft"
          tone="neutral"
          label={t('endCourse')}
          onPress={() => setIsEnding(true)}
        />
      )}
      {!course.hasRecords && (
        <DeleteButton
          route={deleteCourse}
          item={{ id: course.id, name: course.subjectName }}
          message={t('deleteCourseMessage')}
          onDeleted={onClose}
        />
      )}
      {isEnding && (
        <EndCourseSheet
          structure={structure}
          course={course}
          onClose={() => setIsEnding(false)}
          onEnded={onClose}
        />
      )}
    </FormSheet>
  );
}
