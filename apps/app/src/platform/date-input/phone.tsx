import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { toIsoDate, toLocalMidnight } from '@sis/rules/dates';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { useLanguage } from '../../i18n/i18n.ts';
import { Button } from '../../ui/button.tsx';
import { PickerButton } from '../../ui/picker-button.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import type { DateInputProps } from './types.ts';

function parseValue(mode: DateInputProps['mode'], value: string): Date {
  if (!value) {
    return new Date();
  }
  return mode === 'date' ? toLocalMidnight(value) : new Date(`2000-01-01T${value}:00`);
}

function formatValue(mode: DateInputProps['mode'], date: Date): string {
  return mode === 'date' ? toIsoDate(date) : date.toTimeString().slice(0, 'HH:MM'.length);
}

export function PhoneDateInput({
  mode,
  label,
  value,
  displayValue,
  onChange,
  minDate,
  maxDate,
  isInvalid,
}: DateInputProps): ReactNode {
  const t = useCommonTexts();
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const pickerProps = {
    mode,
    value: parseValue(mode, value),
    minimumDate: minDate ? toLocalMidnight(minDate) : undefined,
    maximumDate: maxDate ? toLocalMidnight(maxDate) : undefined,
    onValueChange: (_event: unknown, date: Date): void => onChange(formatValue(mode, date)),
  };

  function openPicker(): void {
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true });
    } else {
      setIsSheetOpen(true);
    }
  }

  function confirmValue(): void {
    onChange(formatValue(mode, pickerProps.value));
    setIsSheetOpen(false);
  }

  return (
    <>
      <PickerButton
        label={label}
        text={displayValue}
        icon={mode === 'date' ? Calendar : Clock}
        isInvalid={isInvalid}
        onPress={openPicker}
      />
      {isSheetOpen && (
        <Sheet
          title={label}
          onClose={() => setIsSheetOpen(false)}
          footer={<Button label={t('done')} onPress={confirmValue} />}
        >
          <DateTimePicker
            {...pickerProps}
            locale={language}
            display={mode === 'date' ? 'inline' : 'spinner'}
          />
        </Sheet>
      )}
    </>
  );
}
