import { listNextLessons } from '@sis/contract/assignments';
import { addDays } from '@sis/rules/dates';
import type { LocalTime } from '@sis/rules/local-time';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../../i18n/format.ts';
import { useToday } from '../../../shell/school-time.ts';
import { useQuery } from '../../../sync/use-query.ts';
import { Button } from '../../../ui/button.tsx';
import { DateField, TimeField } from '../../../ui/date-field.tsx';
import { FieldFrame } from '../../../ui/field.tsx';
import type { Form } from '../../../ui/form.tsx';
import { Row, Stack } from '../../../ui/layout.tsx';
import type { AssignmentFormValues } from './form-values.ts';
import { useStaffTexts } from './texts.ts';

/** The default for a course that has no lesson in the timetable. */
const FALLBACK_DUE_TIME = '08:00';

export function DueFields({ form }: { form: Form<AssignmentFormValues> }): ReactNode {
  const t = useStaffTexts();
  const today = useToday();
  const { formatDate } = useFormatters();
  const { courseId, dueDate, dueTime, isDueChosen } = form.values;
  const lessons = useQuery(listNextLessons, courseId ? { courseId } : null).data?.lessons ?? [];
  const defaultDue = lessons[0] ?? { date: addDays(today, 1), time: FALLBACK_DUE_TIME };

  function setDue({ date, time }: LocalTime): void {
    form.setValue('dueDate', date);
    form.setValue('dueTime', time);
  }

  function chooseDue(due: LocalTime): void {
    form.setValue('isDueChosen', true);
    setDue(due);
  }

  const applyDefaultDue = useEffectEvent(setDue);
  useEffect(() => {
    if (!isDueChosen) {
      applyDefaultDue({ date: defaultDue.date, time: defaultDue.time });
    }
  }, [isDueChosen, defaultDue.date, defaultDue.time]);

  return (
    <>
      <Row align="flex-start">
        <Stack flex={8}>
          <DateField
            {...form.bindField('dueDate')}
            label={t('dueDate')}
            onChange={(date) => chooseDue({ date, time: dueTime })}
          />
        </Stack>
        <Stack flex={7}>
          <TimeField
            {...form.bindField('dueTime')}
            label={t('dueTime')}
            onChange={(time) => chooseDue({ date: dueDate, time })}
          />
        </Stack>
      </Row>
      {lessons.length > 0 && (
        <FieldFrame label={t('nextLessons')}>
          <Row wrap role="radiogroup" aria-label={t('nextLessons')}>
            {lessons.map((lesson) => {
              const isSelected = lesson.date === dueDate && lesson.time === dueTime;
              return (
                <Button
                  key={lesson.date}
                  role="radio"
                  aria-checked={isSelected}
                  variant={isSelected ? 'solid' : 'soft'}
                  label={formatDate(lesson.date, 'shortWeekdayDate')}
                  style={styles.lesson}
                  onPress={() => chooseDue(lesson)}
                />
              );
            })}
          </Row>
        </FieldFrame>
      )}
    </>
  );
}

const styles = StyleSheet.create({ lesson: { flexGrow: 1, paddingHorizontal: 8 } });
