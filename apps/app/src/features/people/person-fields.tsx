import type { PersonDetails } from '@sis/contract/people';
import { isStaffRole, type Role } from '@sis/contract/route';
import type { ReactNode } from 'react';
import { useToday } from '../../shell/school-time.ts';
import { DateField } from '../../ui/date-field.tsx';
import type { FieldProps } from '../../ui/field.tsx';
import type { Form } from '../../ui/form.tsx';
import { SelectField } from '../../ui/select.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { usePeopleTexts } from './texts.ts';

type Binding<Value> = Omit<FieldProps<Value>, 'label'>;

interface PersonFieldsProps {
  bindField: Form<PersonDetails>['bindField'];
  role: Role;
  signInEmail?: string | null;
}

/** Shows null as an empty field, and stores an empty field as null. */
function bindNullableText({ value, onChange, error }: Binding<string | null>): Binding<string> {
  return {
    value: value ?? '',
    onChange: (text) => onChange(text.trim() === '' ? null : text),
    error,
  };
}

export function PersonFields({ bindField, role, signInEmail }: PersonFieldsProps): ReactNode {
  const t = usePeopleTexts();
  const today = useToday();
  const newEmailHint = t(role === 'student' ? 'studentEmailHint' : 'emailHint');
  return (
    <>
      <TextField
        label={t('givenName')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        {...bindField('givenName')}
      />
      <TextField
        label={t('familyName')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        {...bindField('familyName')}
      />
      <TextField
        label={t('email')}
        hint={signInEmail ? t('activeEmailHint', { email: signInEmail }) : newEmailHint}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        {...bindNullableText(bindField('email'))}
      />
      {isStaffRole(role) && (
        <TextField
          label={t('shortCode')}
          autoCorrect={false}
          {...bindNullableText(bindField('shortCode'))}
        />
      )}
      {role === 'student' && (
        <>
          <DateField
            label={t('birthDate')}
            maxDate={today}
            {...bindNullableText(bindField('birthDate'))}
          />
          <SelectField
            label={t('sex')}
            options={(['female', 'male'] as const).map((sex) => ({ value: sex, label: t(sex) }))}
            {...bindField('sex')}
          />
        </>
      )}
    </>
  );
}
