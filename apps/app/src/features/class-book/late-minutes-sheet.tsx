import { lateMinutesField } from '@sis/contract/class-book';
import { type ReactNode, useState } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { getValidationMessage } from '../../i18n/validation-texts.ts';
import { Button } from '../../ui/button.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { NumberField } from '../../ui/text-field.tsx';
import { useClassBookTexts } from './texts.ts';

const COMMON_MINUTES = [5, 10, 15, 20];

interface LateMinutesSheetProps {
  studentName: string;
  initialMinutes: number | null;
  onChange: (minutes: number | null) => void;
  onClose: () => void;
}

export function LateMinutesSheet({
  studentName,
  initialMinutes,
  onChange,
  onClose,
}: LateMinutesSheetProps): ReactNode {
  const t = useClassBookTexts();
  const common = useCommonTexts();
  const [typedMinutes, setTypedMinutes] = useState(initialMinutes);
  const [error, setError] = useState<string>();

  function submitMinutes(minutes: number | null): void {
    try {
      lateMinutesField.validateSync(minutes);
    } catch (validationError) {
      setError(getValidationMessage((validationError as Error).message));
      return;
    }
    onChange(minutes);
    onClose();
  }

  return (
    <Sheet
      title={t('lateArrival')}
      subtitle={studentName}
      onClose={onClose}
      footer={<Button label={common('done')} onPress={() => submitMinutes(typedMinutes)} />}
    >
      <SegmentedControl
        label={t('lateArrival')}
        options={COMMON_MINUTES.map((minutes) => ({
          value: minutes,
          label: t('minutes', { minutes }),
        }))}
        value={typedMinutes ?? 0}
        onChange={submitMinutes}
      />
      <NumberField
        label={t('minuteCount')}
        inputMode="numeric"
        value={typedMinutes}
        error={error}
        onChange={setTypedMinutes}
        onSubmitEditing={() => submitMinutes(typedMinutes)}
      />
    </Sheet>
  );
}
