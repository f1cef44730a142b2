import { attendsCourse } from '@sis/contract/grades';
import type { IsoDate } from '@sis/rules/dates';
import { hasResult } from '@sis/rules/grades';
import { formatRosterName } from '@sis/rules/names';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { getErrorMessage } from '../../../i18n/error-texts.ts';
import { useFormatters } from '../../../i18n/format.ts';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useScreenParams } from '../../../shell/navigation.ts';
import { Screen } from '../../../shell/screen.tsx';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { Card } from '../../../ui/card.tsx';
import { DraftBanner } from '../../../ui/draft-banner.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { FormError } from '../../../ui/form.tsx';
import { Stack } from '../../../ui/layout.tsx';
import { SegmentedControl } from '../../../ui/segmented-control.tsx';
import { NumberField } from '../../../ui/text-field.tsx';
import { Text } from '../../../ui/text.tsx';
import { ConversionControls } from '../../grade-insights/points/conversion-controls.tsx';
import { usePointsConversion } from '../../grade-insights/points/use-points-conversion.ts';
import { useGradeTexts } from '../texts.ts';
import { DeleteButton } from './delete-button.tsx';
import { DetailsCard } from './details-card.tsx';
import { MarkFields } from './mark-fields.tsx';
import { Roster } from './roster.tsx';
import { useEntryTexts } from './texts.ts';
import { type EntryOptions, useEntryForm } from './use-entry-form.ts';

interface EntryFormProps extends EntryOptions {
  /** Differs from `defaultDate` if it is outside every open semester. */
  requestedDate: IsoDate;
  /** Must remount the form. */
  onDiscard: () => void;
}

export function EntryForm({ requestedDate, onDiscard, ...options }: EntryFormProps): ReactNode {
  const { course, column, defaultDate } = options;
  const t = useEntryTexts();
  const gradeTexts = useGradeTexts();
  const common = useCommonTexts();
  const { formatDate } = useFormatters();
  const [{ studentId }] = useScreenParams<'GradeEntry'>();
  const baseEntry = useEntryForm(options);
  // With `studentId`, no classmate's value may be converted unseen.
  const editableStudents = options.students.filter(({ id }) => !studentId || id === studentId);
  const conversion = usePointsConversion(baseEntry, editableStudents);
  const entry = { ...baseEntry, setMark: conversion.setMark };
  const { form } = entry;
  const maxPointsField = form.bindField('maxPoints');
  const [isDraftRestored] = useState(entry.draft.value !== undefined);
  const [inputMode, setInputMode] = useState(maxPointsField.value === null ? 'values' : 'points');
  const hasPoints = inputMode === 'points' || maxPointsField.value !== null;

  // A student with a mark stays listed when the date changes, so that no mark is saved unseen.
  const students = editableStudents.filter(
    (student) =>
      attendsCourse(student, form.values.date) ||
      column?.gradesByStudent.has(student.id) ||
      hasResult(entry.getMark(student.id)) ||
      entry.getMarkError(student.id),
  );
  const singleStudent = studentId ? students[0] : undefined;

  function discardDraft(): void {
    entry.draft.discard();
    onDiscard();
  }

  return (
    <Screen
      title={
        column
          ? t(studentId ? 'editGrade' : 'editGrades')
          : gradeTexts(studentId ? 'newGrade' : 'newGrades')
      }
      subtitle={joinParts(
        course.subjectName,
        course.audienceName,
        column?.isPending && common('pending'),
      )}
      headerRight={
        column && (
          <DeleteButton
            course={course}
            column={column}
            student={singleStudent}
            onDeleted={entry.draft.discard}
          />
        )
      }
      footer={
        <Stack flex={1} gap={8}>
          <FormError
            message={maxPointsField.error ? getErrorMessage({ code: 'invalid_input' }) : form.error}
          />
          <Button
            label={
              column || !entry.canSave
                ? common('save')
                : t('saveCount', { count: entry.effectiveChanges.length })
            }
            disabled={!entry.canSave}
            isBusy={form.isSubmitting}
            onPress={entry.save}
          />
        </Stack>
      }
    >
      {isDraftRestored && <DraftBanner onDiscard={discardDraft} />}
      {requestedDate !== defaultDate && form.values.date === defaultDate && (
        <Banner
          tone="warning"
          message={t('dateMoved', {
            requestedDate: formatDate(requestedDate),
            date: formatDate(defaultDate),
          })}
        />
      )}
      <DetailsCard
        course={course}
        form={form}
        hint={singleStudent && column ? t('sharedDetails') : undefined}
      />
      <SegmentedControl
        label={t('inputMode')}
        options={[
          { value: 'values', label: gradeTexts('grades') },
          { value: 'points', label: gradeTexts('points') },
        ]}
        value={inputMode}
        onChange={setInputMode}
      />
      {hasPoints && (
        <Card>
          <NumberField
            {...maxPointsField}
            label={t('maxPoints')}
            hint={conversion.steps ? undefined : t('pointsHint')}
            onChange={conversion.setMaxPoints}
          />
          <ConversionControls conversion={conversion} maxPoints={maxPointsField.value} />
        </Card>
      )}
      {students.length === 0 && <EmptyState icon={Users} tone="neutral" title={t('noStudents')} />}
      {singleStudent && (
        <Card>
          <Text variant="heading">{formatRosterName(singleStudent)}</Text>
          <MarkFields entry={entry} student={singleStudent} hasPoints={hasPoints} />
        </Card>
      )}
      {!singleStudent && students.length > 0 && (
        <Roster entry={entry} students={students} isPointsMode={inputMode === 'points'} />
      )}
    </Screen>
  );
}
