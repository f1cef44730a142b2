import { type Decision, decisionSchema } from '@sis/contract/report-cards-schemas';
import { isFinalGrade, proposeResult, type SubjectResult } from '@sis/rules/results';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { useFormatters } from '../../../i18n/format.ts';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useDraft } from '../../../sync/use-draft.ts';
import { Button } from '../../../ui/button.tsx';
import { ChoiceRow } from '../../../ui/choice-row.tsx';
import { FormError, useForm } from '../../../ui/form.tsx';
import { Row, Stack } from '../../../ui/layout.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { useTerms } from '../use-terms.ts';
import { GradePicker } from './result-chip.tsx';
import { useStaffTexts } from './texts.ts';

/** "Průměr 2,40 · návrh 2" */
export function useAverageText(averageHundredths: number | null): string {
  const t = useStaffTexts();
  const { formatAverage } = useFormatters();
  const proposal = proposeResult(averageHundredths);
  return proposal === null
    ? t('noAverage')
    : joinParts(
        t('average', { average: formatAverage(averageHundredths) }),
        t('proposal', { proposal }),
      );
}

interface ResultSheetProps {
  title: string;
  subjectName: string;
  /** Keeps unsaved verbal text when the sheet closes. */
  draftKey: string;
  current: Decision & { averageHundredths: number | null };
  allowedResults: readonly SubjectResult[];
  onSave: (decision: { result: SubjectResult; verbalText: string }) => unknown;
  onClose: () => void;
  secondaryAction?: ReactNode;
  children?: ReactNode;
}

export function ResultSheet({
  title,
  subjectName,
  draftKey,
  current,
  allowedResults,
  onSave,
  onClose,
  secondaryAction,
  children,
}: ResultSheetProps): ReactNode {
  const t = useStaffTexts();
  const common = useCommonTexts();
  const { describeResult } = useTerms();
  const averageText = useAverageText(current.averageHundredths);
  const proposal = proposeResult(current.averageHundredths);
  const textDraft = useDraft<string>(draftKey);
  const form = useForm({
    schema: decisionSchema,
    initialValues: {
      result: current.result ?? proposal,
      verbalText: textDraft.value ?? current.verbalText,
    },
    async onSubmit({ result, verbalText }) {
      if (result) {
        await onSave({ result, verbalText });
        textDraft.discard();
        onClose();
      }
    },
  });
  const selectedResult = form.values.result;

  return (
    <Sheet
      title={title}
      subtitle={joinParts(subjectName, averageText)}
      onClose={onClose}
      footer={
        <Row>
          {secondaryAction}
          <Button
            flex={1}
            label={common('save')}
            disabled={!selectedResult}
            isBusy={form.isSubmitting}
            onPress={form.submit}
          />
        </Row>
      }
    >
      <FormError message={form.error ?? form.bindField('result').error} />
      <GradePicker
        label={t('result')}
        value={selectedResult}
        proposal={proposal}
        onChange={(grade) => form.setValue('result', grade)}
      />
      <Stack gap={0}>
        {allowedResults
          .filter((result) => !isFinalGrade(result))
          .map((result) => (
            <ChoiceRow
              key={result}
              role="radio"
              label={describeResult(result)}
              value={result === selectedResult}
              onChange={() => form.setValue('result', result)}
            />
          ))}
      </Stack>
      <TextField
        {...form.bindField('verbalText')}
        multiline
        label={t('verbalText')}
        onChange={(text) => {
          form.setValue('verbalText', text);
          textDraft.save(text);
        }}
      />
      {children}
    </Sheet>
  );
}
