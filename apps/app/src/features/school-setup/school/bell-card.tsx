import { MAX_PERIOD_COUNT, setBellSchedule, type YearCalendar } from '@sis/contract/school-setup';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../../i18n/format.ts';
import { useMutation } from '../../../sync/use-mutation.ts';
import { Button, IconButton } from '../../../ui/button.tsx';
import { TimeField } from '../../../ui/date-field.tsx';
import { FormSheet, useSheetForm } from '../../../ui/form-sheet.tsx';
import { Row, Stack } from '../../../ui/layout.tsx';
import { TOUCH_TARGET } from '../../../ui/theme.ts';
import { type BellPeriod, movePeriodStart, proposeAdjacentPeriod } from './bell-times.ts';
import { FactsCard } from './facts-card.tsx';
import { useSchoolTexts } from './texts.ts';

function BellSheet({
  calendar,
  onClose,
}: {
  calendar: YearCalendar;
  onClose: () => void;
}): ReactNode {
  const t = useSchoolTexts();
  const form = useSheetForm({
    schema: setBellSchedule.input,
    initialValues: { schoolYearId: calendar.year.id, periods: calendar.periods },
    save: useMutation(setBellSchedule).mutate,
    onClose,
  });
  const { periods } = form.values;
  const setPeriods = (newPeriods: BellPeriod[]): void => form.setValue('periods', newPeriods);

  function renderAddButton(neighbor: BellPeriod | undefined, direction: 1 | -1): ReactNode {
    const period = neighbor && proposeAdjacentPeriod(neighbor, direction);
    if (!period || period.number < 0 || periods.length >= MAX_PERIOD_COUNT) {
      return null;
    }
    return (
      <Button
        variant="soft"
        icon={Plus}
        label={t('addPeriod', period)}
        onPress={() => setPeriods(direction === 1 ? [...periods, period] : [period, ...periods])}
      />
    );
  }

  return (
    <FormSheet title={t('bells')} subtitle={calendar.year.name} form={form} onClose={onClose}>
      {renderAddButton(periods[0], -1)}
      {periods.map((period, index) => (
        <Row key={period.number} align="flex-start">
          <Stack flex={1}>
            <TimeField
              label={t('periodStart', period)}
              {...form.bindField(`periods.${index}.startTime`)}
              onChange={(time) =>
                setPeriods(
                  periods.map((other) =>
                    other === period ? movePeriodStart(period, time) : other,
                  ),
                )
              }
            />
          </Stack>
          <Stack flex={1}>
            <TimeField
              label={t('periodEnd', period)}
              {...form.bindField(`periods.${index}.endTime`)}
            />
          </Stack>
          <View style={styles.removeSlot}>
            {periods.length > 1 && (index === 0 || index === periods.length - 1) && (
              <IconButton
                icon={X}
                label={t('removePeriod', period)}
                onPress={() => setPeriods(periods.filter((other) => other !== period))}
              />
            )}
          </View>
        </Row>
      ))}
      {renderAddButton(periods.at(-1), 1)}
      <Button
        variant="plain"
        label={t('usualBells')}
        onPress={() => setPeriods(calendar.usualPeriods)}
      />
    </FormSheet>
  );
}

export function BellCard({ calendar }: { calendar: YearCalendar }): ReactNode {
  const t = useSchoolTexts();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <FactsCard
        title={t('bells')}
        onEdit={() => setIsEditing(true)}
        facts={calendar.periods.map((period) => [
          t('period', period),
          `${formatTime(period.startTime)} – ${formatTime(period.endTime)}`,
        ])}
      />
      {isEditing && <BellSheet calendar={calendar} onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ removeSlot: { width: TOUCH_TARGET, paddingTop: 24 } });
