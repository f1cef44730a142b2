import type { Semester } from '@sis/contract/profile';
import { updateSchoolYear, type YearCalendar } from '@sis/contract/school-setup';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useState } from 'react';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { useFormatters } from '../../../i18n/format.ts';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useNavigator, useScreenParams } from '../../../shell/navigation.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { useMutation } from '../../../sync/use-mutation.ts';
import { DateField } from '../../../ui/date-field.tsx';
import { FormSheet, useSheetForm } from '../../../ui/form-sheet.tsx';
import { IconTile } from '../../../ui/icon.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { useSetupTexts } from '../texts.ts';
import { FactsCard } from './facts-card.tsx';
import { useSchoolTexts } from './texts.ts';

interface YearSheetProps {
  year: YearCalendar['year'];
  semesters: Semester[];
  onClose: () => void;
}

function YearSheet({ year, semesters: [first, second], onClose }: YearSheetProps): ReactNode {
  const t = useSchoolTexts();
  const setup = useSetupTexts();
  const form = useSheetForm({
    schema: updateSchoolYear.input,
    initialValues: {
      schoolYearId: year.id,
      name: year.name,
      startDate: first?.startDate ?? '',
      secondStartDate: second?.startDate ?? '',
      endDate: second?.endDate ?? '',
    },
    save: useMutation(updateSchoolYear).mutate,
    onClose,
  });
  const bounds = { minDate: year.startDate, maxDate: year.endDate };
  return (
    <FormSheet title={t('yearTitle', { name: year.name })} form={form} onClose={onClose}>
      <TextField label={setup('name')} {...form.bindField('name')} />
      <DateField label={t('startDate')} {...bounds} {...form.bindField('startDate')} />
      <DateField
        label={t('secondStartDate')}
        hint={t('secondStartHint')}
        {...bounds}
        {...form.bindField('secondStartDate')}
      />
      <DateField label={t('endDate')} {...bounds} {...form.bindField('endDate')} />
    </FormSheet>
  );
}

export function YearCard({ year }: Pick<YearCalendar, 'year'>): ReactNode {
  const t = useSchoolTexts();
  const common = useCommonTexts();
  const { formatDate } = useFormatters();
  const { navigate } = useNavigator();
  const [, setParams] = useScreenParams<'Admin'>();
  const [isEditing, setIsEditing] = useState(false);
  const semesters = useProfile().semesters.filter(({ schoolYearId }) => schoolYearId === year.id);
  return (
    <>
      <FactsCard
        title={t('yearTitle', { name: year.name })}
        onEdit={() => setIsEditing(true)}
        facts={semesters.map(({ number, state, startDate, endDate }) => [
          joinParts(common('semesterNumber', { number }), state === 'closed' ? t('closed') : ''),
          `${formatDate(startDate)} – ${formatDate(endDate)}`,
        ])}
      >
        <ListRow
          leading={<IconTile icon={ListChecks} />}
          title={t('checklist')}
          subtitle={t('checklistHint')}
          onPress={() => setParams({ section: 'setup' })}
        />
        <ListRow
          leading={<IconTile icon={CalendarPlus} />}
          title={t('rollover')}
          subtitle={t('rolloverHint')}
          onPress={() => navigate('Rollover', { schoolYearId: year.id })}
        />
      </FactsCard>
      {isEditing && (
        <YearSheet year={year} semesters={semesters} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
