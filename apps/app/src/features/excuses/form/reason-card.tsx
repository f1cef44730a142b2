import { MAX_REASON_LENGTH } from '@sis/contract/excuses';
import type { ReactNode } from 'react';
import { Card } from '../../../ui/card.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { FileField } from '../../files/file-uploader.tsx';
import { ShortcutChips } from './shortcut-chips.tsx';
import { useExcuseFormTexts } from './texts.ts';
import type { ExcuseForm } from './use-excuse-form.ts';

const COMMON_REASONS = ['illness', 'appointment', 'competition', 'family', 'transport'] as const;

/** The length of the reason is shown from this many characters. */
const COUNTER_MIN_LENGTH = MAX_REASON_LENGTH * 0.8;

export function ReasonCard({
  form,
  children,
}: {
  form: ExcuseForm;
  children?: ReactNode;
}): ReactNode {
  const t = useExcuseFormTexts();
  const { reason } = form.values;
  const commonReasons = COMMON_REASONS.map((key) => t(key));
  const selectedReason = commonReasons.find(
    (text) => reason === text || reason.startsWith(`${text},`),
  );

  /** Replaces the selected common reason and keeps what the user has typed. */
  function selectReason(text: string): void {
    const newReason = selectedReason
      ? text + reason.slice(selectedReason.length)
      : [text, reason.trim()].filter(Boolean).join(', ');
    form.setValue('reason', newReason);
  }

  return (
    <Card>
      <ShortcutChips
        label={t('why')}
        shortcuts={commonReasons.map((text) => ({
          label: text,
          isSelected: text === selectedReason,
          onPress: () => selectReason(text),
        }))}
      />
      <TextField
        multiline
        label={t('reason')}
        hint={
          reason.length < COUNTER_MIN_LENGTH
            ? t('reasonHint')
            : `${reason.length} / ${MAX_REASON_LENGTH}`
        }
        {...form.bindField('reason')}
      />
      {children}
      <FileField label={t('doctorNote')} {...form.bindField('file')} />
    </Card>
  );
}
