import { createListField } from '@sis/contract/fields';
import { classPlanSchema, studentExceptionSchema } from '@sis/contract/rollover';
import type { SchoolStructure } from '@sis/contract/school-structure';
import { formatRosterName } from '@sis/rules/names';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { Section } from '../../ui/card.tsx';
import { SwitchRow } from '../../ui/choice-row.tsx';
import { FormSheet } from '../../ui/form-sheet.tsx';
import { useForm } from '../../ui/form.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { SelectPill } from '../../ui/select.tsx';
import { NumberField, TextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { ClassTeacherField } from '../school-setup/classes/class-teacher-field.tsx';
import { useSetupTexts } from '../school-setup/texts.ts';
import type { ClassDecision, DecidedClass } from './class-decisions.ts';
import { useRolloverTexts } from './texts.ts';

const formSchema = classPlanSchema.shape({ exceptions: createListField(studentExceptionSchema) });

interface Outcome {
  label: string;
  /** As in `StudentException`; undefined follows the class. */
  className: string | null | undefined;
}

interface ClassDecisionSheetProps {
  structure: SchoolStructure;
  source: DecidedClass;
  /** The other classes that the new year will have. */
  otherClassNames: string[];
  onDecide: (decision: ClassDecision) => void;
  onClose: () => void;
}

export function ClassDecisionSheet({
  structure,
  source,
  otherClassNames,
  onDecide,
  onClose,
}: ClassDecisionSheetProps): ReactNode {
  const t = useRolloverTexts();
  const setup = useSetupTexts();
  const common = useCommonTexts();
  const form = useForm({
    schema: formSchema,
    initialValues: { ...source.plan, exceptions: source.exceptions },
    async onSubmit({ exceptions, ...plan }) {
      onDecide({ plan, exceptions });
      onClose();
    },
  });
  const { isFinal, exceptions } = form.values;
  const outcomes: Outcome[] = [
    { label: t(isFinal ? 'complete' : 'promote'), className: undefined },
    { label: t('repeat'), className: source.name },
    { label: t('leave'), className: null },
    ...otherClassNames.map((name) => ({ label: t('moveTo', { name }), className: name })),
  ];

  function getOutcomeIndex(studentId: string): number {
    const exception = exceptions.find((candidate) => candidate.studentId === studentId);
    return outcomes.findIndex(({ className }) => className === exception?.className);
  }

  function setOutcome(studentId: string, outcomeIndex: number): void {
    const className = outcomes[outcomeIndex]?.className;
    const others = exceptions.filter((exception) => exception.studentId !== studentId);
    form.setValue(
      'exceptions',
      className === undefined ? others : [...others, { studentId, className }],
    );
  }

  /** Restores the proposal, since a hidden field must not hold an invalid value. */
  function setFinal(value: boolean): void {
    form.setValue('isFinal', value);
    form.setValue('name', source.proposal.name);
    form.setValue('yearLevel', source.proposal.yearLevel);
  }

  return (
    <FormSheet
      title={source.name}
      subtitle={setup('studentCount', { count: source.students.length })}
      submitLabel={common('done')}
      form={form}
      onClose={onClose}
    >
      <SwitchRow
        label={t('finalClass')}
        hint={t('finalClassHint')}
        value={isFinal}
        onChange={setFinal}
      />
      {!isFinal && (
        <>
          <Row align="flex-start">
            <Stack flex={2}>
              <TextField label={t('nextName')} autoCorrect={false} {...form.bindField('name')} />
            </Stack>
            <Stack flex={1}>
              <NumberField
                label={setup('yearLevel')}
                inputMode="numeric"
                {...form.bindField('yearLevel')}
              />
            </Stack>
          </Row>
          <ClassTeacherField structure={structure} {...form.bindField('classTeacherId')} />
        </>
      )}
      <Section title={setup('students')}>
        {source.students.map((student) => (
          <Row key={student.id} justify="space-between">
            <Stack flex={1} gap={0}>
              <Text variant={getOutcomeIndex(student.id) === 0 ? 'body' : 'strong'}>
                {formatRosterName(student)}
              </Text>
              {student.hasFailed && (
                <Text variant="caption" color="danger">
                  {t('failed')}
                </Text>
              )}
            </Stack>
            <SelectPill
              label={formatRosterName(student)}
              options={outcomes.map(({ label }, value) => ({ label, value }))}
              value={getOutcomeIndex(student.id)}
              onChange={(outcomeIndex) => setOutcome(student.id, outcomeIndex)}
            />
          </Row>
        ))}
      </Section>
    </FormSheet>
  );
}
