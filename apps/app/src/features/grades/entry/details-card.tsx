import { type GradedCourse, MAX_TITLE_LENGTH } from '@sis/contract/grades';
import { isIsoDate, type IsoDate } from '@sis/rules/dates';
import { WEIGHTS } from '@sis/rules/grade-insights';
import { ASSESSMENT_TYPES } from '@sis/rules/grades';
import { findSemesterOn } from '@sis/rules/semesters';
import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { getErrorMessage } from '../../../i18n/error-texts.ts';
import { Button } from '../../../ui/button.tsx';
import { Card } from '../../../ui/card.tsx';
import { DateField } from '../../../ui/date-field.tsx';
import { useControlStyles } from '../../../ui/field.tsx';
import type { Form } from '../../../ui/form.tsx';
import { Row } from '../../../ui/layout.tsx';
import { PickerButton } from '../../../ui/picker-button.tsx';
import { SelectPill } from '../../../ui/select.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { Text } from '../../../ui/text.tsx';
import { RADIUS, TOUCH_TARGET, useTheme } from '../../../ui/theme.ts';
import { useGradeTexts } from '../texts.ts';
import { useGradeFormatters } from '../use-grade-formatters.ts';
import { useOpenSemesters } from './open-semesters.ts';
import { useEntryTexts } from './texts.ts';
import type { EntryValues } from './use-entry-form.ts';

interface DatePillProps {
  course: GradedCourse;
  value: IsoDate;
  onChange: (date: IsoDate) => void;
}

/** Reports only dates inside an open semester of the course's school year. */
function DatePill({ course, value, onChange }: DatePillProps): ReactNode {
  const t = useEntryTexts();
  const common = useCommonTexts();
  const { formatDay } = useGradeFormatters();
  const semesters = useOpenSemesters(course);
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const isValid =
    pickedDate !== null &&
    isIsoDate(pickedDate) &&
    findSemesterOn(semesters, pickedDate) !== undefined;

  function confirmDate(date: IsoDate): void {
    onChange(date);
    setPickedDate(null);
  }

  return (
    <>
      <PickerButton
        shape="pill"
        label={t('date')}
        text={formatDay(value)}
        onPress={() => setPickedDate(value)}
      />
      {pickedDate !== null && (
        <Sheet
          title={t('date')}
          onClose={() => setPickedDate(null)}
          footer={
            <Button
              label={common('done')}
              disabled={!isValid}
              onPress={() => confirmDate(pickedDate)}
            />
          }
        >
          <DateField
            label={t('date')}
            value={pickedDate}
            onChange={setPickedDate}
            minDate={semesters[0]?.startDate}
            maxDate={semesters.at(-1)?.endDate}
            error={isValid ? undefined : getErrorMessage({ code: 'date_outside_semester' })}
          />
        </Sheet>
      )}
    </>
  );
}

interface DetailsCardProps {
  course: GradedCourse;
  form: Form<EntryValues>;
  hint: string | undefined;
}

export function DetailsCard({ course, form, hint }: DetailsCardProps): ReactNode {
  const t = useEntryTexts();
  const gradeTexts = useGradeTexts();
  const controlStyles = useControlStyles();
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <Row gap={4}>
        <TextInput
          aria-label={t('title')}
          placeholder={t('titlePlaceholder')}
          placeholderTextColor={colors.mutedText}
          maxLength={MAX_TITLE_LENGTH}
          enterKeyHint="done"
          value={form.values.title}
          onChangeText={(title) => form.setValue('title', title)}
          style={[controlStyles.inputText, styles.title]}
        />
        <DatePill {...form.bindField('date')} course={course} />
      </Row>
      <Row wrap>
        <SelectPill
          {...form.bindField('type')}
          label={t('type')}
          options={ASSESSMENT_TYPES.map((type) => ({ value: type, label: gradeTexts(type) }))}
        />
        <SelectPill
          {...form.bindField('weight')}
          label={t('weight')}
          options={WEIGHTS.map((weight) => ({
            value: weight,
            label: t('weightNumber', { weight }),
          }))}
        />
      </Row>
      {Boolean(hint) && (
        <Text variant="caption" color="muted" style={styles.hint}>
          {hint}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 8, gap: 4 },
  title: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 8,
    borderRadius: RADIUS.small,
    fontWeight: '600',
  },
  hint: { paddingHorizontal: 8, paddingTop: 4 },
});
