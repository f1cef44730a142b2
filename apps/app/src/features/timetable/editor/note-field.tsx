import type { ReactNode } from 'react';
import type { FieldProps } from '../../../ui/field.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { useTimetableTexts } from '../texts.ts';
import { useEditorTexts } from './texts.ts';

export function NoteField(props: Omit<FieldProps<string>, 'label'>): ReactNode {
  const t = useEditorTexts();
  const timetableTexts = useTimetableTexts();
  return <TextField {...props} label={timetableTexts('note')} hint={t('noteHint')} />;
}
