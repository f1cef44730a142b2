import type { Output } from '@sis/contract/route';
import { type getSchool, updateSchool } from '@sis/contract/school-setup';
import { COUNTRIES, type Country } from '@sis/rules/country';
import { getCountryRules } from '@sis/rules/country-rules';
import { SCHOOL_TYPES } from '@sis/rules/school-calendar';
import { type ReactNode, useState } from 'react';
import { LANGUAGE_OPTIONS } from '../../../i18n/language-options.ts';
import { useMutation } from '../../../sync/use-mutation.ts';
import { SwitchRow } from '../../../ui/choice-row.tsx';
import { FieldFrame } from '../../../ui/field.tsx';
import { FormSheet, useSheetForm } from '../../../ui/form-sheet.tsx';
import { SelectField } from '../../../ui/select.tsx';
import { NumberField, TextField } from '../../../ui/text-field.tsx';
import { Text } from '../../../ui/text.tsx';
import { useSetupTexts } from '../texts.ts';
import { FactsCard } from './facts-card.tsx';
import { useSchoolTexts } from './texts.ts';

type SchoolProfile = Output<typeof getSchool>;

function ProfileSheet({
  profile,
  onClose,
}: {
  profile: SchoolProfile;
  onClose: () => void;
}): ReactNode {
  const t = useSchoolTexts();
  const setup = useSetupTexts();
  const form = useSheetForm({
    schema: updateSchool.input,
    initialValues: profile.school,
    save: useMutation(updateSchool).mutate,
    onClose,
  });
  const { country } = form.values;
  const regionOptions = profile.regions
    .filter((region) => region.country === country)
    .map(({ name }) => ({ value: name, label: name }));

  function changeCountry(newCountry: Country): void {
    if (newCountry === country) {
      return;
    }
    const rules = getCountryRules(newCountry);
    form.setValue('country', newCountry);
    form.setValue('region', null);
    form.setValue('defaultLanguage', rules.language);
    form.setValue('unexcusedThresholdHours', rules.defaultUnexcusedThresholdHours);
  }

  return (
    <FormSheet title={t('profile')} form={form} onClose={onClose}>
      <TextField label={setup('name')} {...form.bindField('name')} />
      <SelectField
        label={t('type')}
        options={SCHOOL_TYPES.map((value) => ({ value, label: t(value) }))}
        {...form.bindField('type')}
      />
      {profile.isCountryLocked ? (
        <FieldFrame label={t('country')} hint={t('countryHint')}>
          <Text>{t(country)}</Text>
        </FieldFrame>
      ) : (
        <SelectField
          label={t('country')}
          hint={t('countryHint')}
          options={COUNTRIES.map((value) => ({ value, label: t(value) }))}
          value={country}
          onChange={changeCountry}
        />
      )}
      <SelectField<string>
        label={t(`region${country}`)}
        hint={t('regionHint')}
        options={regionOptions}
        {...form.bindField('region')}
      />
      <SelectField
        label={t('language')}
        options={LANGUAGE_OPTIONS}
        {...form.bindField('defaultLanguage')}
      />
      <NumberField
        label={t('threshold')}
        hint={t('thresholdHint')}
        inputMode="numeric"
        {...form.bindField('unexcusedThresholdHours')}
        // An emptied field holds null until the schema refuses it.
        onChange={(hours) => form.setValue('unexcusedThresholdHours', hours as number)}
      />
      <SwitchRow
        label={t('minusMarks')}
        hint={t('minusMarksHint')}
        {...form.bindField('allowsMinusMarks')}
      />
    </FormSheet>
  );
}

export function ProfileCard({ profile }: { profile: SchoolProfile }): ReactNode {
  const t = useSchoolTexts();
  const setup = useSetupTexts();
  const [isEditing, setIsEditing] = useState(false);
  const { school } = profile;
  const language = LANGUAGE_OPTIONS.find(({ value }) => value === school.defaultLanguage);
  return (
    <>
      <FactsCard
        title={t('profile')}
        onEdit={() => setIsEditing(true)}
        facts={[
          [setup('name'), school.name],
          [t('type'), t(school.type)],
          [t('country'), t(school.country)],
          [t(`region${school.country}`), school.region ?? t('notChosen')],
          [t('language'), language?.label ?? school.defaultLanguage],
          [t('threshold'), String(school.unexcusedThresholdHours)],
          [t('minusMarks'), t(school.allowsMinusMarks ? 'yes' : 'no')],
        ]}
      />
      {isEditing && <ProfileSheet profile={profile} onClose={() => setIsEditing(false)} />}
    </>
  );
}
