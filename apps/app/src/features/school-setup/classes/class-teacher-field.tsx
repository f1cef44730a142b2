import type { SchoolStructure } from '@sis/contract/school-structure';
import type { ReactNode } from 'react';
import type { FieldProps } from '../../../ui/field.tsx';
import { SelectField } from '../../../ui/select.tsx';
import { listTeacherOptions } from '../labels.ts';
import { useSetupTexts } from '../texts.ts';

interface ClassTeacherFieldProps extends Omit<FieldProps<string | null>, 'label'> {
  structure: SchoolStructure;
  label?: string;
}

export function ClassTeacherField({
  structure,
  label,
  value,
  onChange,
  error,
}: ClassTeacherFieldProps): ReactNode {
  const t = useSetupTexts();
  return (
    <SelectField
      label={label ?? t('classTeacher')}
      options={[
        { value: '', label: t('noClassTeacher') },
        ...listTeacherOptions(structure, [value]),
      ]}
      value={value ?? ''}
      onChange={(teacherId) => onChange(teacherId || null)}
      error={error}
    />
  );
}
