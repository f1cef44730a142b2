import {
  type ConductRecord,
  MAX_MEASURE_COUNT,
  MAX_MEASURE_REASON_LENGTH,
} from '@sis/contract/report-cards-schemas';
import { MEASURE_KINDS } from '@sis/rules/results';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { Button, IconButton } from '../../../ui/button.tsx';
import { Section } from '../../../ui/card.tsx';
import type { FieldProps } from '../../../ui/field.tsx';
import { OptionSheet } from '../../../ui/option-sheet.tsx';
import { SelectField } from '../../../ui/select.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { useReportCardTexts } from '../texts.ts';
import { useTerms } from '../use-terms.ts';
import { useStaffTexts } from './texts.ts';

/** The option that stands for a null conduct. */
const NOT_ASSESSED = 0;

export function ConductField({
  value,
  onChange,
  error,
}: Omit<FieldProps<number | null>, 'label'>): ReactNode {
  const t = useReportCardTexts();
  const { rules, describeTerm } = useTerms();
  const gradeOptions = rules.conductTerms.map((term, index) => ({
    value: index + 1,
    label: `${index + 1} – ${describeTerm(term)}`,
  }));
  return (
    <SelectField
      label={t('conduct')}
      options={[...gradeOptions, { value: NOT_ASSESSED, label: t('conductNotAssessed') }]}
      value={value ?? NOT_ASSESSED}
      error={error}
      onChange={(conduct) => onChange(conduct === NOT_ASSESSED ? null : conduct)}
    />
  );
}

export function MeasuresField({
  value: measures,
  onChange,
}: Omit<FieldProps<ConductRecord['measures']>, 'label'>): ReactNode {
  const t = useStaffTexts();
  const common = useCommonTexts();
  const { rules, describeTerm } = useTerms();
  const [isChoosingKind, setIsChoosingKind] = useState(false);

  function setReason(changedIndex: number, reason: string): void {
    onChange(
      measures.map((measure, index) => (index === changedIndex ? { ...measure, reason } : measure)),
    );
  }

  function removeMeasure(removedIndex: number): void {
    onChange(measures.filter((_measure, index) => index !== removedIndex));
  }

  return (
    <Section title={t('measures')}>
      {measures.map(({ kind, reason }, index) => {
        const label = describeTerm(rules.measureTerms[kind]);
        return (
          <TextField
            key={index}
            label={label}
            placeholder={t('measureReason')}
            maxLength={MAX_MEASURE_REASON_LENGTH}
            value={reason}
            onChange={(text) => setReason(index, text)}
            trailing={
              <IconButton
                variant="plain"
                tone="neutral"
                icon={X}
                label={`${common('delete')}: ${label}`}
                onPress={() => removeMeasure(index)}
              />
            }
          />
        );
      })}
      {measures.length < MAX_MEASURE_COUNT && (
        <Button
          variant="soft"
          icon={Plus}
          label={t('addMeasure')}
          onPress={() => setIsChoosingKind(true)}
        />
      )}
      {isChoosingKind && (
        <OptionSheet
          title={t('addMeasure')}
          options={MEASURE_KINDS.map((kind) => ({
            value: kind,
            label: describeTerm(rules.measureTerms[kind]),
          }))}
          selectedValues={[]}
          onSelect={(kind) => {
            setIsChoosingKind(false);
            onChange([...measures, { kind, reason: '' }]);
          }}
          onClose={() => setIsChoosingKind(false)}
        />
      )}
    </Section>
  );
}
