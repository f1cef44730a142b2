import { getLessonId } from '@sis/contract/lessons';
import { announceTest, type TestLessons } from '@sis/contract/planned-tests';
import type { Input } from '@sis/contract/route';
import { ASSESSMENT_TYPES, MAX_WEIGHT } from '@sis/rules/grades';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { Screen } from '../../shell/screen.tsx';
import { useDraft } from '../../sync/use-draft.ts';
import { Card } from '../../ui/card.tsx';
import { useForm } from '../../ui/form.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { SelectField } from '../../ui/select.tsx';
import { SubmitFooter } from '../../ui/submit-footer.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { showToast } from '../../ui/toast.tsx';
import { useEntryTexts } from '../grades/entry/texts.ts';
import { useGradeTexts } from '../grades/texts.ts';
import { useTimetableLabels } from '../timetable/labels.ts';
import { TestLoadSection } from './test-load.tsx';
import { usePlannedTestTexts } from './texts.ts';

const WEIGHT_OPTIONS = Array.from({ length: MAX_WEIGHT }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

type TestValues = Input<typeof announceTest>;

interface TestFormProps {
  courseId: string;
  course: TestLessons;
  /** Undefined for a new test. */
  testId?: string;
  initialValues: TestValues;
  onSave: (values: TestValues) => Promise<unknown>;
}

export function TestForm({
  courseId,
  course,
  testId,
  initialValues,
  onSave,
}: TestFormProps): ReactNode {
  const t = usePlannedTestTexts();
  const common = useCommonTexts();
  const gradeTexts = useGradeTexts();
  const entryTexts = useEntryTexts();
  const { goBack } = useNavigator();
  const { formatSlot } = useTimetableLabels();
  const form = useForm({
    schema: announceTest.input,
    initialValues,
    draft: useDraft<TestValues>(`planned-test:${testId ?? getLessonId(initialValues)}`),
    async onSubmit(values) {
      await onSave(values);
      showToast(testId ? common('saved') : t('announced'));
      goBack();
    },
  });
  const lessonsById = new Map(course.lessons.map((lesson) => [getLessonId(lesson), lesson]));
  const selectedLessonId = getLessonId(form.values);

  function selectLesson(lessonId: string): void {
    const lesson = lessonsById.get(lessonId);
    if (lesson) {
      form.setValue('entryId', lesson.entryId);
      form.setValue('date', lesson.date);
    }
  }

  return (
    <Screen
      title={t(testId ? 'edit' : 'announce')}
      subtitle={joinParts(course.subjectName, course.audienceName)}
      footer={<SubmitFooter form={form} label={testId ? common('save') : t('announce')} />}
    >
      <Card>
        <TextField {...form.bindField('title')} label={t('title')} />
        <SelectField
          label={t('lesson')}
          value={selectedLessonId}
          options={[...lessonsById].map(([value, { date, periodLabel }]) => ({
            value,
            label: formatSlot(date, periodLabel),
          }))}
          onChange={selectLesson}
          error={form.bindField('date').error ?? form.bindField('entryId').error}
        />
        <Row gap={12} align="flex-start">
          <Stack flex={2}>
            <SelectField
              {...form.bindField('type')}
              label={entryTexts('type')}
              options={ASSESSMENT_TYPES.map((value) => ({ value, label: gradeTexts(value) }))}
            />
          </Stack>
          <Stack flex={1}>
            <SelectField
              {...form.bindField('weight')}
              label={entryTexts('weight')}
              options={WEIGHT_OPTIONS}
            />
          </Stack>
        </Row>
      </Card>
      {lessonsById.has(selectedLessonId) && (
        <TestLoadSection courseId={courseId} date={form.values.date} excludedTestId={testId} />
      )}
      <Card>
        <TextField
          {...form.bindField('description')}
          multiline
          label={t('description')}
          hint={t('descriptionHint')}
        />
      </Card>
    </Screen>
  );
}
