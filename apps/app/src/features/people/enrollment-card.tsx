import { endEnrollment, enrollStudent, type Person } from '@sis/contract/people';
import { addDays, type IsoDate } from '@sis/rules/dates';
import { isValidOn } from '@sis/rules/occurrence';
import { type ReactNode, useState } from 'react';
import { useFormatters } from '../../i18n/format.ts';
import { useToday } from '../../shell/school-time.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { DateField } from '../../ui/date-field.tsx';
import { FormSheet } from '../../ui/form-sheet.tsx';
import { useForm } from '../../ui/form.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { SelectField } from '../../ui/select.tsx';
import { CardActions, CardNote, PersonCard } from './person-card.tsx';
import type { PersonSheetProps } from './person-sheets.tsx';
import { usePeopleTexts } from './texts.ts';
import { useDatedMutation } from './use-dated-mutation.ts';
import { useEnrollableClasses } from './use-enrollable-classes.ts';

export function isEnrolledAfter({ enrollments }: Person, date: IsoDate): boolean {
  return enrollments.some(({ validTo }) => validTo === null || validTo > date);
}

function TransferSheet({ person, onClose }: PersonSheetProps): ReactNode {
  const t = usePeopleTexts();
  const today = useToday();
  const classes = useEnrollableClasses();
  const mutate = useDatedMutation(enrollStudent);
  const isTransfer = isEnrolledAfter(person, today);
  // Today's lessons of the old class may be waiting in a phone's queue.
  const defaultDate = isTransfer ? addDays(today, 1) : today;
  const form = useForm({
    schema: enrollStudent.input,
    initialValues: { userId: person.id, classId: '', startDate: defaultDate },
    onSubmit: (values) => mutate(values).then(onClose),
  });

  function selectClass(classId: string): void {
    form.setValue('classId', classId);
    form.setValue('startDate', classes.clampToClassYear(classId, form.values.startDate));
  }

  return (
    <FormSheet
      title={t(isTransfer ? 'transfer' : 'enroll')}
      subtitle={person.displayName}
      form={form}
      onClose={onClose}
    >
      <SelectField
        label={t('class')}
        options={classes.options}
        {...form.bindField('classId')}
        onChange={selectClass}
      />
      <DateField
        label={t('startDate')}
        hint={isTransfer ? t('transferHint') : undefined}
        {...form.bindField('startDate')}
      />
    </FormSheet>
  );
}

function DepartureSheet({ person, onClose }: PersonSheetProps): ReactNode {
  const t = usePeopleTexts();
  const mutate = useDatedMutation(endEnrollment);
  const form = useForm({
    schema: endEnrollment.input,
    initialValues: { userId: person.id, lastDate: useToday() },
    onSubmit: (values) => mutate(values).then(onClose),
  });
  return (
    <FormSheet title={t('leave')} subtitle={person.displayName} form={form} onClose={onClose}>
      <DateField label={t('lastDate')} hint={t('leaveHint')} {...form.bindField('lastDate')} />
    </FormSheet>
  );
}

function EnrollmentRow({ enrollment }: { enrollment: Person['enrollments'][number] }): ReactNode {
  const t = usePeopleTexts();
  const today = useToday();
  const { formatDate } = useFormatters();
  const { className, schoolYearName, validFrom, validTo } = enrollment;
  return (
    <ListRow
      title={`${className} · ${schoolYearName}`}
      subtitle={
        validTo
          ? `${formatDate(validFrom)} – ${formatDate(validTo)}`
          : t('since', { date: formatDate(validFrom) })
      }
      trailing={
        <>
          {isValidOn(enrollment, today) && <Badge tone="success" label={t('current')} />}
          {validFrom > today && <Badge tone="primary" label={t('planned')} />}
        </>
      }
    />
  );
}

export function EnrollmentCard({ person }: { person: Person }): ReactNode {
  const t = usePeopleTexts();
  const isEnrolled = isEnrolledAfter(person, useToday());
  const [openSheet, setOpenSheet] = useState<'transfer' | 'departure' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <PersonCard title={t('class')}>
        {person.enrollments.map((enrollment) => (
          <EnrollmentRow key={enrollment.id} enrollment={enrollment} />
        ))}
        {person.enrollments.length === 0 && <CardNote text={t('noEnrollment')} />}
        {!person.isRemoved && (
          <CardActions>
            <Button
              variant="soft"
              label={t(isEnrolled ? 'transfer' : 'enroll')}
              onPress={() => setOpenSheet('transfer')}
            />
            {isEnrolled && (
              <Button
                variant="plain"
                tone="danger"
                label={t('leave')}
                onPress={() => setOpenSheet('departure')}
              />
            )}
          </CardActions>
        )}
      </PersonCard>
      {openSheet === 'transfer' && <TransferSheet person={person} onClose={closeSheet} />}
      {openSheet === 'departure' && <DepartureSheet person={person} onClose={closeSheet} />}
    </>
  );
}
